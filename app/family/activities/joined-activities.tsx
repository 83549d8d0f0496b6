import {
    findNextMeeting,
    getActivityStatus,
    groupBy,
    type StudentActivity,
    type Timetable,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import ActivityCard from '@/components/activities/ActivityCard';
import ActivityHero from '@/components/activities/ActivityHero';
import { ACTIVITY_STYLES } from '@/components/activities/activityStyles';
import MemberStatusPill from '@/components/activities/MemberStatusPill';
import { useActivityFormat } from '@/components/activities/useActivityFormat';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import Section from '@/components/ui/Section';
import { useSchoolClock } from '@/hooks/use-clock';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { formatRoom } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';

type Props = { activities: StudentActivity[]; timetable: Timetable; onOpenCatalogue: () => void };

function InactiveSection({
    title,
    activities,
}: {
    title: string;
    activities: StudentActivity[];
}): ReactNode {
    const { formatMemberDates } = useActivityFormat();
    if (activities.length === 0) return null;
    return (
        <Section title={title}>
            <ListCard>
                {activities.map(({ id, name, category, leaderName, memberships: [membership] }) => (
                    <ListRow
                        key={id}
                        leading={<IconWell {...ACTIVITY_STYLES[category]} />}
                        title={name}
                        subtitle={formatMemberDates(membership) || leaderName}
                        trailing={
                            membership.startDate ? null : (
                                <MemberStatusPill status={membership.status} />
                            )
                        }
                        onPress={() => openScreen('ActivityDetail', { activityId: id })}
                    />
                ))}
            </ListCard>
        </Section>
    );
}

export default function JoinedActivities({
    activities,
    timetable,
    onOpenCatalogue,
}: Props): ReactNode {
    const { t, formatDay } = useI18n();
    const { formatNextMeeting } = useActivityFormat();
    const clock = useSchoolClock();

    if (activities.every(({ memberships }) => memberships.length === 0)) {
        return (
            <EmptyState
                icon="drama-masks"
                title={t('activities.empty')}
                message={t('activities.emptyHint')}
                action={{ label: t('activities.openCatalogue'), onPress: onOpenCatalogue }}
            />
        );
    }

    function renderActiveCard(activity: StudentActivity): ReactNode {
        const meeting = findNextMeeting([activity], timetable, clock);
        const pills = (
            <>
                <MemberStatusPill status="active" />
                {meeting ? <Pill label={formatNextMeeting(meeting, clock.date)} /> : null}
            </>
        );
        return (
            <ActivityCard
                key={activity.id}
                activity={activity}
                pills={pills}
                onPress={() => openScreen('ActivityDetail', { activityId: activity.id })}
            />
        );
    }

    const activitiesByStatus = groupBy(activities, getActivityStatus);
    const requests = [
        ...(activitiesByStatus.get('requested') ?? []),
        ...(activitiesByStatus.get('declined') ?? []),
    ];
    const nextMeeting = findNextMeeting(activities, timetable, clock);
    return (
        <>
            {nextMeeting ? (
                <ActivityHero
                    category={nextMeeting.category}
                    eyebrow={t('activities.nextMeeting')}
                    title={`${formatDay(nextMeeting.date, clock.date)}, ${nextMeeting.start}`}
                    subtitle={joinDetails(nextMeeting.name, formatRoom(t, nextMeeting.room))}
                />
            ) : null}
            {activitiesByStatus.get('active')?.map(renderActiveCard)}
            <InactiveSection title={t('activities.requests')} activities={requests} />
            <InactiveSection
                title={t('activities.statuses.finished')}
                activities={activitiesByStatus.get('finished') ?? []}
            />
        </>
    );
}
