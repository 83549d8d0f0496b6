import type { ActivitySummary } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Page from '@/app/shell/page';
import ActivityOverview from '@/components/activities/ActivityOverview';
import ConfirmButton from '@/components/forms/ConfirmButton';
import QueryView from '@/components/layout/QueryView';
import SplitColumns from '@/components/layout/SplitColumns';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import RoundButton from '@/components/ui/RoundButton';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useActivityNotes, useActivityRoster, useSchoolActivities } from '@/hooks/use-activities';
import { useSave } from '@/hooks/use-save';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import { activitiesApi } from '@/src/services/activitiesApi';
import { combineQueries } from '@/src/utils/queryState';
import ActivityForm from './activity-form';
import ActivityNotes, { AddNoteButton } from './activity-notes';
import ActivityRoster, { AddMembersButton } from './activity-roster';

function ArchiveButton({ activity: { id, archived } }: { activity: ActivitySummary }): ReactNode {
    const { t } = useI18n();
    const updateActivity = useSave(activitiesApi.update, ['activities']);
    return archived ? (
        <Button
            icon="restart"
            label={t('activities.restore')}
            onPress={() => updateActivity({ id, archived: false })}
        />
    ) : (
        <ConfirmButton
            variant="text"
            icon="archive-outline"
            label={t('activities.archive')}
            title={t('activities.archiveTitle')}
            message={t('activities.archiveMessage')}
            onConfirm={() => updateActivity({ id, archived: true })}
        />
    );
}

export default function ManageActivityScreen(): ReactNode {
    const { t } = useI18n();
    const { role, staffId } = useActiveStaff();
    const { activityId } = useScreenParams<'ManageActivity'>();
    const [tab, setTab] = useState<'members' | 'notes'>('members');
    const [isFormOpen, setIsFormOpen] = useState(false);
    const query = combineQueries({
        activities: useSchoolActivities(),
        roster: useActivityRoster(activityId),
        notes: useActivityNotes(activityId),
    });
    const activity = query.data?.activities.find(({ id }) => id === activityId);
    const canManage = activity !== undefined && (role === 'admin' || activity.leaderId === staffId);

    function renderContent({ roster, notes }: NonNullable<typeof query.data>): ReactNode {
        if (!activity) return <EmptyState icon="drama-masks" title={t('activities.unavailable')} />;
        if (!canManage) return <ActivityOverview activity={activity} />;
        const details = (
            <>
                <SegmentedControl
                    value={tab}
                    onChange={setTab}
                    options={[
                        { value: 'members', label: t('activities.members') },
                        { value: 'notes', label: t('activities.notes.title') },
                    ]}
                />
                {tab === 'members' ? (
                    <ActivityRoster activity={activity} roster={roster} />
                ) : (
                    <ActivityNotes activityId={activityId} notes={notes} />
                )}
                <ArchiveButton activity={activity} />
            </>
        );
        return <SplitColumns first={<ActivityOverview activity={activity} />} second={details} />;
    }

    function renderFooter(): ReactNode {
        if (!query.data || !canManage) return null;
        if (tab === 'notes') return <AddNoteButton activityId={activityId} />;
        return activity.archived ? null : (
            <AddMembersButton activity={activity} roster={query.data.roster} />
        );
    }

    return (
        <Page
            wide
            footer={renderFooter()}
            title={t('activities.activity')}
            action={
                canManage ? (
                    <RoundButton
                        icon="pencil-outline"
                        label={t('activities.edit')}
                        onPress={() => setIsFormOpen(true)}
                    />
                ) : null
            }
        >
            <QueryView query={query}>{renderContent}</QueryView>
            {isFormOpen && activity ? (
                <ActivityForm activity={activity} onClose={() => setIsFormOpen(false)} />
            ) : null}
        </Page>
    );
}
