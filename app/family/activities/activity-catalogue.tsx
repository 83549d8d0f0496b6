import {
    findMeetingClashes,
    getActivityStatus,
    matchesSearch,
    type StudentActivity,
    type Timetable,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import ActivityCard from '@/components/activities/ActivityCard';
import MemberStatusPill from '@/components/activities/MemberStatusPill';
import SearchBox from '@/components/forms/SearchBox';
import EmptyState from '@/components/ui/EmptyState';
import NoResultsState from '@/components/ui/NoResultsState';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';

type Props = { activities: StudentActivity[]; timetable: Timetable };

export default function ActivityCatalogue({ activities, timetable }: Props): ReactNode {
    const { t } = useI18n();
    const [search, setSearch] = useState('');
    const catalogue = activities.filter(
        (activity) => !activity.archived && getActivityStatus(activity) !== 'active',
    );
    if (catalogue.length === 0) {
        return (
            <EmptyState
                icon="drama-masks"
                title={t('activities.emptyCatalogue')}
                message={t('activities.emptyCatalogueHint')}
            />
        );
    }

    function renderPill(activity: StudentActivity): ReactNode {
        if (getActivityStatus(activity) === 'requested')
            return <MemberStatusPill status="requested" />;
        if (!activity.acceptsRequests)
            return <Pill tone="neutral" label={t('activities.requestsClosed')} />;
        const hasClash = findMeetingClashes(activity.meetings, timetable).length > 0;
        return hasClash ? (
            <Pill tone="caution" icon="alert-outline" label={t('activities.clash')} />
        ) : null;
    }

    const matches = catalogue.filter(({ name, leaderName, category }) =>
        matchesSearch(
            joinDetails(name, leaderName, t(`activities.categories.${category}`)),
            search,
        ),
    );
    return (
        <>
            <SearchBox value={search} onChange={setSearch} />
            {matches.map((activity) => (
                <ActivityCard
                    key={activity.id}
                    activity={activity}
                    pills={renderPill(activity)}
                    onPress={() => openScreen('ActivityDetail', { activityId: activity.id })}
                />
            ))}
            {matches.length === 0 ? <NoResultsState /> : null}
        </>
    );
}
