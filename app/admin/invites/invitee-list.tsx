import { getSchoolClock, type Invitee, type PersonInvitees } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import InviteStatusPill from '@/components/invites/InviteStatusPill';
import ConfirmDialog from '@/components/layout/ConfirmDialog';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import RoundButton from '@/components/ui/RoundButton';
import { useSave } from '@/hooks/use-save';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { unlinkLogin } from '@/src/services/invitesApi';
import { spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import GuardianForm from './guardian-form';
import InviteSheet from './invite-sheet';

type RowProps = { invitee: Invitee; onInvite: () => void; onUnlink: () => void };

function InviteeRow({ invitee, onInvite, onUnlink }: RowProps): ReactNode {
    const { t, formatDate } = useI18n();
    const { timeZone } = useActiveStaff();
    const { fullName, email, role, status, expiresAt } = invitee;
    const title = fullName ?? t('invites.guardian');
    const isJoined = status === 'joined';
    return (
        <ListRow
            title={title}
            subtitle={joinDetails(fullName && t(`common.roles.${role}`), email)}
            onPress={isJoined ? undefined : onInvite}
            action={
                isJoined ? (
                    <RoundButton
                        variant="well"
                        icon="link-variant-off"
                        label={`${t('invites.unlink')}: ${title}`}
                        onPress={onUnlink}
                    />
                ) : null
            }
        >
            <Row wrap style={{ marginTop: spacing.xxs }}>
                <InviteStatusPill status={status} />
                {expiresAt && status === 'pending' ? (
                    <AppText variant="caption" color="muted">
                        {t('invites.validUntil', {
                            date: formatDate(getSchoolClock(timeZone, expiresAt).date),
                        })}
                    </AppText>
                ) : null}
            </Row>
        </ListRow>
    );
}

type Props = { person: PersonInvitees };

export default function InviteeList({ person }: Props): ReactNode {
    const { t } = useI18n();
    const [inviteTarget, setInviteTarget] = useState<Invitee | null>(null);
    const [unlinkTarget, setUnlinkTarget] = useState<Invitee | null>(null);
    const [isGuardianFormOpen, setIsGuardianFormOpen] = useState(false);
    const unlinkInvitee = useSave(unlinkLogin, ['guardianships', 'students', 'staff']);

    return (
        <>
            <ListCard initialRowCount={7}>
                {person.invitees.map((invitee) => (
                    <InviteeRow
                        key={invitee.id}
                        invitee={invitee}
                        onInvite={() => setInviteTarget(invitee)}
                        onUnlink={() => setUnlinkTarget(invitee)}
                    />
                ))}
            </ListCard>
            {person.kind === 'student' ? (
                <Button
                    compact
                    variant="secondary"
                    icon="account-plus-outline"
                    label={t('invites.addGuardian')}
                    onPress={() => setIsGuardianFormOpen(true)}
                />
            ) : null}
            {isGuardianFormOpen ? (
                <GuardianForm person={person} onClose={() => setIsGuardianFormOpen(false)} />
            ) : null}
            {inviteTarget ? (
                <InviteSheet
                    person={person}
                    invitee={inviteTarget}
                    onClose={() => setInviteTarget(null)}
                />
            ) : null}
            {unlinkTarget ? (
                <ConfirmDialog
                    title={t('invites.unlinkTitle')}
                    message={t('invites.unlinkMessage', {
                        login: joinDetails(unlinkTarget.fullName, unlinkTarget.email),
                    })}
                    confirmLabel={t('invites.unlink')}
                    onConfirm={() => unlinkInvitee(unlinkTarget)}
                    onClose={() => setUnlinkTarget(null)}
                />
            ) : null}
        </>
    );
}
