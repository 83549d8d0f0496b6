import type { InviteeFilter } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import NoStudentsState from '@/components/school/NoStudentsState';
import Button from '@/components/ui/Button';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useInvitees } from '@/hooks/use-invites';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import ManagedClassPage from '../../teacher/managed-class-page';
import BatchSheet from './batch-sheet';
import InviteRoster, { isLongGroup, selectGroupInvitees, type InviteGroup } from './invite-roster';

const GROUPS_BY_ROLE: Record<'admin' | 'teacher', InviteGroup[]> = {
    admin: ['parents', 'students', 'staff'],
    teacher: ['parents', 'students'],
};

type Props = {
    title: string;
    toolbar: ReactNode;
    group: InviteGroup;
    filter: InviteeFilter;
    className?: string;
};

function InvitesPage({ title, toolbar, group, filter, className }: Props): ReactNode {
    const { t } = useI18n();
    const isAdmin = useActiveStaff().role === 'admin';
    const query = useInvitees(filter);
    const [isBatchOpen, setIsBatchOpen] = useState(false);
    const groupPeople = (query.data ?? []).map((person) => selectGroupInvitees(person, group));
    const hasEveryoneJoined = groupPeople
        .flatMap(({ invitees }) => invitees)
        .every(({ status }) => status === 'joined');

    const inviteButton = (
        <Button
            icon="ticket-confirmation-outline"
            label={t('invites.inviteAll')}
            onPress={() => setIsBatchOpen(true)}
        />
    );
    return (
        <Page
            wide
            scroll={!isLongGroup(group)}
            title={title}
            eyebrow={className}
            toolbar={toolbar}
            footer={isAdmin && !hasEveryoneJoined ? inviteButton : null}
        >
            <QueryView query={query} empty={<NoStudentsState />}>
                {(people) => <InviteRoster group={group} people={people} />}
            </QueryView>
            {isBatchOpen ? (
                <BatchSheet
                    groupName={joinDetails(className, t(`invites.groups.${group}`))}
                    people={groupPeople}
                    onClose={() => setIsBatchOpen(false)}
                />
            ) : null}
        </Page>
    );
}

export default function ClassInvitesScreen(): ReactNode {
    const { t } = useI18n();
    const { role, schoolId } = useActiveStaff();
    const params = useScreenParams<'ClassInvites'>();
    const setParams = useSetScreenParams<'ClassInvites'>();
    const group = GROUPS_BY_ROLE[role].find((name) => name === params.group) ?? 'parents';
    const title = t(role === 'admin' ? 'invites.title' : 'invites.families');
    const options = GROUPS_BY_ROLE[role].map((value) => ({
        value,
        label: t(`invites.groups.${value}`),
    }));
    const groupControl = (
        <SegmentedControl
            options={options}
            value={group}
            onChange={(value) => setParams({ group: value })}
        />
    );

    if (group === 'staff') {
        return (
            <InvitesPage title={title} toolbar={groupControl} group={group} filter={{ schoolId }} />
        );
    }
    return (
        <ManagedClassPage title={title} toolbar={groupControl}>
            {({ classId, schoolClass, classPicker }) => (
                <InvitesPage
                    title={title}
                    toolbar={
                        <>
                            {groupControl}
                            {classPicker ? <Row>{classPicker}</Row> : null}
                        </>
                    }
                    group={group}
                    filter={{ classId }}
                    className={schoolClass?.name}
                />
            )}
        </ManagedClassPage>
    );
}
