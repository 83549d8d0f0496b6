import { formatWeekday, getWeekday, type IsoDate, type Language } from '../core';
import type { ActivityMeeting, ActivityMembership, StudentActivity } from './types';

export type StudentMeeting = ActivityMeeting &
    Pick<StudentActivity, 'name' | 'leaderName' | 'category'> & {
        activityId: string;
        date: IsoDate;
    };

export function sortMeetings<Meeting extends ActivityMeeting>(
    meetings: readonly Meeting[],
): Meeting[] {
    return [...meetings].sort(
        (first, second) =>
            first.weekday - second.weekday || first.start.localeCompare(second.start),
    );
}

/** "Tue 14:00–15:30 · Hall" */
export function formatMeeting(
    { weekday, start, end, room }: ActivityMeeting,
    language: Language,
): string {
    const time = `${formatWeekday(weekday, language, 'weekdayShort')} ${start}–${end}`;
    return room ? `${time} · ${room}` : time;
}

export function formatSchedule(meetings: readonly ActivityMeeting[], language: Language): string {
    return meetings.map((meeting) => formatMeeting(meeting, language)).join('; ');
}

function isMemberOnDate({ startDate, endDate }: ActivityMembership, date: IsoDate): boolean {
    return startDate !== null && startDate <= date && (endDate === null || date < endDate);
}

/** The weekly meetings that fall on `date` while the student is a member, earliest first. */
export function listMeetingsOnDate(
    activities: readonly StudentActivity[],
    date: IsoDate,
): StudentMeeting[] {
    const weekday = getWeekday(date);
    const studentMeetings = activities
        .filter(({ memberships }) =>
            memberships.some((membership) => isMemberOnDate(membership, date)),
        )
        .flatMap(({ id, name, leaderName, category, meetings }) =>
            meetings
                .filter((meeting) => meeting.weekday === weekday)
                .map((meeting) => ({
                    ...meeting,
                    activityId: id,
                    name,
                    leaderName,
                    category,
                    date,
                })),
        );
    return sortMeetings(studentMeetings);
}
