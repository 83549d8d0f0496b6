import {
    addMissingGuardian,
    type InviteeFilter,
    type InviteInput,
    type PersonInvitees,
} from '@zvono/contract';
import { useI18n } from '@/src/i18n/context';
import { downloadInviteSlips, fetchInvitees } from '@/src/services/invitesApi';
import { mapQuery, type QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useSave, type SaveFunction } from './use-save';

const inviteesQuery = defineQuery('invitees', fetchInvitees, [
    'invite-codes',
    'guardian-contacts',
    'staff-contacts',
    'guardianships',
    'students',
    'staff',
]);

export function useInvitees(filter: InviteeFilter): QueryState<PersonInvitees[]> {
    return mapQuery(useApiQuery(inviteesQuery, filter), (people) => people.map(addMissingGuardian));
}

/** `groupName` names the class or the person in the file name. */
export function usePrintSlips(groupName: string): SaveFunction<InviteInput[], void> {
    const { t } = useI18n();
    const fileName = `${t('invites.title')} ${groupName}.pdf`;
    return useSave((invites) => downloadInviteSlips(invites, fileName), ['invite-codes']);
}
