import { groupBy, type ActivitySummary } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Page from '@/app/shell/page';
import { ACTIVITY_STYLES } from '@/components/activities/activityStyles';
import { useActivityFormat } from '@/components/activities/useActivityFormat';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import Section from '@/components/ui/Section';
import { useSchoolActivities } from '@/hooks/use-activities';
import { useActiveStaff } from '@/hooks/use-session';
import { openScreen } from '@/src/navigation/navigate';
import { spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import ActivityForm from './activity-form';

const GROUP_NAMES = ['led', 'other', 'archived'] as const;

function ActivityRow({ activity }: { activity: ActivitySummary }): ReactNode {
    const { t } = useTranslation();
    const { formatSchedule } = useActivityFormat();
    const { id, name, category, leaderName, memberCount, requestCount } = activity;
    return (
        <ListRow
            leading={<IconWell {...ACTIVITY_STYLES[category]} />}
            title={name}
            subtitle={joinDetails(
                leaderName ?? t('activities.noLeader'),
                memberCount !== null && t('activities.memberCount', { count: memberCount }),
            )}
            onPress={() => openScreen('ManageActivity', { activityId: id })}
        >
            <AppText variant="captionStrong" color="accent">
                {formatSchedule(activity)}
            </AppText>
            {requestCount ? (
                <Row style={styles.pillRow}>
                    <Pill
                        tone="warning"
                        icon="timer-sand"
                        label={t('activities.requestCount', { count: requestCount })}
                    />
                </Row>
            ) : null}
        </ListRow>
    );
}

export default function ManageActivitiesScreen(): ReactNode {
    const { t } = useTranslation();
    const { staffId } = useActiveStaff();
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
                <ListCard>
                    {groups.get(name)?.map((activity) => (
                        <ActivityRow key={activity.id} activity={activity} />
                    ))}
                </ListCard>
            </Section>
        ));
    }

    return (
        <Page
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
