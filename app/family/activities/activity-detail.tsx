import {
    findMeetingClashes,
    findNextMeeting,
    getActivityStatus,
    type StudentActivity,
    type Timetable,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import Page from '@/app/shell/page';
import ActivityOverview from '@/components/activities/ActivityOverview';
import MemberStatusPill from '@/components/activities/MemberStatusPill';
import NoteCard from '@/components/activities/NoteCard';
import { useActivityFormat } from '@/components/activities/useActivityFormat';
import QueryView from '@/components/layout/QueryView';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useStudentActivities } from '@/hooks/use-activities';
import { useSchoolClock } from '@/hooks/use-clock';
import { useActiveStudent } from '@/hooks/use-session';
import { useStudentTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import { combineQueries, mapQuery } from '@/src/utils/queryState';
import JoinRequestButton from './join-request-button';
import RequestBanner from './request-banner';

type DetailProps = { activity: StudentActivity; timetable: Timetable };

function ActivityDetails({ activity, timetable }: DetailProps): ReactNode {
    const { t } = useI18n();
    const { formatClash, formatMemberDates, formatNextMeeting } = useActivityFormat();
    const { studentId, timeZone } = useActiveStudent();
    const clock = useSchoolClock();
    const { name, leaderId, leaderName, archived, notes } = activity;
    const status = getActivityStatus(activity);
    const request = activity.memberships.find(({ startDate }) => !startDate);
    const memberships = activity.memberships.filter(({ startDate }) => startDate);
    const clashes = archived ? [] : findMeetingClashes(activity.meetings, timetable);
    const nextMeeting = findNextMeeting([activity], timetable, clock);
    return (
        <>
            <ActivityOverview activity={activity} />
            {nextMeeting ? (
                <Banner
                    tone="success"
                    icon="calendar-check-outline"
                    message={formatNextMeeting(nextMeeting, clock.date)}
                />
            ) : null}
            {clashes.length > 0 ? (
                <Banner
                    tone="caution"
                    icon="alert-outline"
                    message={clashes.map(formatClash).join('\n')}
                />
            ) : null}
            {request ? <RequestBanner request={request} /> : null}
            {status === 'active' && leaderId && leaderName ? (
                <Button
                    icon="message-text-outline"
                    label={t('activities.messageLeader')}
                    onPress={() =>
                        openScreen('NewMessage', { studentId, staffId: leaderId, subject: name })
                    }
                />
            ) : null}
            {archived || status === 'active' || status === 'requested' ? null : (
                <JoinRequestButton activity={activity} clashes={clashes} />
            )}
            {notes.length > 0 ? (
                <Section title={t('activities.notes.fromLeader')}>
                    {notes.map((note) => (
                        <NoteCard key={note.id} note={note} timeZone={timeZone} />
                    ))}
                </Section>
            ) : null}
            {memberships.length > 0 ? (
                <Section title={t('activities.membership')}>
                    <ListCard>
                        {memberships.map((membership) => (
                            <ListRow
                                key={membership.id}
                                title={formatMemberDates(membership)}
                                trailing={<MemberStatusPill status={membership.status} />}
                            />
                        ))}
                    </ListCard>
                </Section>
            ) : null}
        </>
    );
}

export default function ActivityDetailScreen(): ReactNode {
    const { t } = useI18n();
    const { activityId } = useScreenParams<'ActivityDetail'>();
    const query = combineQueries({
        activity: mapQuery(
            useStudentActivities(),
            (activities) => activities.find(({ id }) => id === activityId) ?? null,
        ),
        timetable: useStudentTimetable(),
    });
    return (
        <Page title={t('activities.activity')}>
            <QueryView query={query}>
                {({ activity, timetable }) =>
                    activity ? (
                        <ActivityDetails activity={activity} timetable={timetable} />
                    ) : (
                        <EmptyState icon="drama-masks" title={t('activities.unavailable')} />
                    )
                }
            </QueryView>
        </Page>
    );
}
