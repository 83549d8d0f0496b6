import { groupBy, type Activity, type ActivityMember, type Student } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Page from '@/app/shell/page';
import CardGrid from '@/components/layout/CardGrid';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import StatTile from '@/components/ui/StatTile';
import { useClassActivityMembers, useSchoolActivities } from '@/hooks/use-activities';
import { useClasses, useStudents } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import { combineQueries } from '@/src/utils/queryState';
import ClassMemberForm from './class-member-form';
import MemberSection from './member-section';

type ClassData = { students: Student[]; activities: Activity[]; members: ActivityMember[] };

function ClassMemberships({ students, activities, members }: ClassData): ReactNode {
    const { t } = useI18n();
    const entries = students.flatMap(({ id, fullName, className }) =>
        members
            .filter(({ studentId, status }) => studentId === id && status === 'active')
            .map((member) => ({ ...member, fullName, className: className ?? '' })),
    );
    if (entries.length === 0) {
        return (
            <EmptyState
                icon="drama-masks"
                title={t('activities.noMembers')}
                message={t('activities.noMembersHint')}
            />
        );
    }

    const entriesByActivityId = groupBy(entries, ({ activityId }) => activityId);
    const memberCount = new Set(entries.map(({ studentId }) => studentId)).size;
    return (
        <>
            <Row wrap fill>
                <StatTile label={t('activities.inActivities')} value={memberCount} tone="success" />
                <StatTile
                    label={t('activities.withoutActivities')}
                    value={students.length - memberCount}
                />
            </Row>
            <CardGrid initialCardCount={3}>
                {activities
                    .filter(({ id }) => entriesByActivityId.has(id))
                    .map((activity) => (
                        <MemberSection
                            key={activity.id}
                            title={activity.name}
                            activity={activity}
                            members={entriesByActivityId.get(activity.id) ?? []}
                        />
                    ))}
            </CardGrid>
        </>
    );
}

export default function ClassActivitiesScreen(): ReactNode {
    const { t } = useI18n();
    const { classId } = useScreenParams<'ClassActivities'>();
    const className = useClasses().data?.find(({ id }) => id === classId)?.name;
    const [isFormOpen, setIsFormOpen] = useState(false);
    const query = combineQueries({
        students: useStudents({ classId }),
        activities: useSchoolActivities(),
        members: useClassActivityMembers(classId),
    });
    return (
        <Page
            wide
            title={t('activities.title')}
            eyebrow={className}
            footer={
                <Button
                    icon="account-plus-outline"
                    label={t('activities.addMember')}
                    disabled={!query.data}
                    onPress={() => setIsFormOpen(true)}
                />
            }
        >
            <QueryView query={query}>{(data) => <ClassMemberships {...data} />}</QueryView>
            {isFormOpen && query.data ? (
                <ClassMemberForm {...query.data} onClose={() => setIsFormOpen(false)} />
            ) : null}
        </Page>
    );
}
