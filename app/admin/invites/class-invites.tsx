import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import EmptyState from '@/components/ui/EmptyState';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useInvitees } from '@/hooks/use-invites';
import { useActiveStaff } from '@/hooks/use-session';
import Page from '../../shell/page';
import ManagedClassPage, { type ManagedClassProps } from '../../teacher/managed-class-page';
import InviteRoster, { type InviteGroup } from './invite-roster';

const GROUPS_BY_ROLE: Record<'admin' | 'teacher', InviteGroup[]> = {
    admin: ['parents', 'students', 'staff'],
    teacher: ['parents', 'students'],
};

type Props = ManagedClassProps & { title: string };

function ClassInvitesPage({ title, schoolClass, classPicker }: Props): ReactNode {
    const { t } = useTranslation();
    const { role, schoolId } = useActiveStaff();
    const [group, setGroup] = useState<InviteGroup>('parents');
    const isStaff = group === 'staff';
    const className = isStaff ? undefined : schoolClass.name;
    const query = useInvitees(isStaff ? { schoolId } : { classId: schoolClass.id });

    const options = GROUPS_BY_ROLE[role].map((value) => ({
        value,
        label: t(`invites.groups.${value}`),
    }));
    const toolbar = (
        <>
            <SegmentedControl options={options} value={group} onChange={setGroup} />
            {classPicker && !isStaff ? <Row>{classPicker}</Row> : null}
        </>
    );
    return (
        <Page title={title} eyebrow={className} toolbar={toolbar} scroll={false}>
            <QueryView
                query={query}
                empty={
                    <EmptyState
                        icon="account-group-outline"
                        title={t('invites.noStudents')}
                        message={t('invites.noStudentsHint')}
                    />
                }
            >
                {(people) => <InviteRoster group={group} className={className} people={people} />}
            </QueryView>
        </Page>
    );
}

export default function ClassInvitesScreen(): ReactNode {
    const { t } = useTranslation();
    const title = t(useActiveStaff().role === 'admin' ? 'invites.title' : 'invites.families');
    return (
        <ManagedClassPage title={title}>
            {(props) => <ClassInvitesPage {...props} title={title} />}
        </ManagedClassPage>
    );
}
