import { groupBy, type ActivitySummary } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Page from '@/app/shell/page';
import { ACTIVITY_STYLES } from '@/components/activities/activityStyles';
import { useActivityFormat } from '@/components/activities/useActivityFormat';
import QueryView from '@/components/layout/QueryView';
import RecordCard from '@/components/layout/RecordCard';
import type { RecordView } from '@/components/layout/RecordRow';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import Pill from '@/components/ui/Pill';
import Section from '@/components/ui/Section';
import { useSchoolActivities } from '@/hooks/use-activities';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import ActivityForm from './activity-form';

const GROUP_NAMES = ['led', 'other', 'archived'] as const;

function useActivityView(): RecordView<ActivitySummary> {
    const { t } = useI18n();
    const { formatSchedule } = useActivityFormat();

    function renderRequestPill({ requestCount }: ActivitySummary): ReactNode {
        if (!requestCount) return null;
        return (
            <Pill
                tone="warning"
                icon="timer-sand"
                label={t('activities.requestCount', { count: requestCount })}
            />
        );
    }

    return {
        columns: [
            {
                title: t('activities.activity'),
                flex: 1.4,
                renderCell: ({ name, category }) => (
                    <>
                        <IconWell {...ACTIVITY_STYLES[category]} />
                        <AppText variant="strong">{name}</AppText>
                    </>
                ),
            },
            {
                title: t('activities.leader'),
                renderCell: ({ leaderName }) => leaderName ?? t('activities.noLeader'),
            },
            { title: t('activities.meetings'), flex: 1.5, renderCell: formatSchedule },
            {
                title: t('activities.members'),
                renderCell: (activity) => (
                    <>
                        <AppText>{activity.memberCount ?? '–'}</AppText>
                        {renderRequestPill(activity)}
                    </>
                ),
            },
        ],
        describeItem: (activity) => ({
            leading: <IconWell {...ACTIVITY_STYLES[activity.category]} />,
            title: activity.name,
            subtitle: joinDetails(
                activity.leaderName ?? t('activities.noLeader'),
                activity.memberCount !== null &&
                    t('activities.memberCount', { count: activity.memberCount }),
            ),
            children: (
                <>
                    <AppText variant="captionStrong" color="accent">
                        {formatSchedule(activity)}
                    </AppText>
                    {activity.requestCount ? (
                        <Row style={styles.pillRow}>{renderRequestPill(activity)}</Row>
                    ) : null}
                </>
            ),
        }),
        onPress: ({ id }) => openScreen('ManageActivity', { activityId: id }),
    };
}

export default function ManageActivitiesScreen(): ReactNode {
    const { t } = useI18n();
    const { staffId } = useActiveStaff();
    const view = useActivityView();
    const query = useSchoolActivities();
    const [isFormOpen, setIsFormOpen] = useState(false);

    function getGroupName({ archived, leaderId }: ActivitySummary): (typeof GROUP_NAMES)[number] {
        if (archived) return 'archived';
        return leaderId === staffId ? 'led' : 'other';
    }

    function renderGroups(activities: ActivitySummary[]): ReactNode {
        const groups = groupBy(activities, getGroupName);
        return GROUP_NAMES.filter((name) => groups.has(name)).map((name) => (
            <Section key={name} title={t(`activities.groups.${name}`)}>
                <RecordCard view={view} items={groups.get(name) ?? []} />
            </Section>
        ));
    }

    return (
        <Page
            wide
            title={t('activities.title')}
            footer={
                <Button
                    icon="plus"
                    label={t('activities.add')}
                    onPress={() => setIsFormOpen(true)}
                />
            }
        >
            <QueryView
                query={query}
                empty={
                    <EmptyState
                        icon="drama-masks"
                        title={t('activities.empty')}
                        message={t('activities.emptyStaffHint')}
                    />
                }
            >
                {renderGroups}
            </QueryView>
            {isFormOpen ? <ActivityForm onClose={() => setIsFormOpen(false)} /> : null}
        </Page>
    );
}

const styles = StyleSheet.create({
    pillRow: { marginTop: spacing.xxs },
});
