import type { ClockTime, IsoDate, Timestamp } from '../core';
import type { CalendarEvent } from './events';
import { convertClockToTimestamp, getEventSpan } from './eventTimes';

export const ALL_DAY_REMINDER_TIME: ClockTime = '07:00';

// iOS keeps at most 64 pending local notifications.
const MAX_SCHEDULED_REMINDERS = 50;

export type MembershipCalendar = {
    membershipId: string;
    timeZone: string;
    events: CalendarEvent[];
};

export type ScheduledReminder = Pick<CalendarEvent, 'id' | 'title' | 'description'> & {
    membershipId: string;
    date: IsoDate;
    triggerAt: Timestamp;
};

function listReminders({
    membershipId,
    timeZone,
    events,
}: MembershipCalendar): ScheduledReminder[] {
    return events
        .filter((event) => event.ownerProfileId !== null)
        .map((event) => {
            const { id, title, description } = event;
            const { startDate: date, startTime } = getEventSpan(event, timeZone);
            const time = startTime ?? ALL_DAY_REMINDER_TIME;
            const triggerAt = convertClockToTimestamp(timeZone, { date, time });
            return { id, title, description, membershipId, date, triggerAt };
        });
}

/** The nearest private reminders after `now`. One that is in several calendars is listed once. */
export function listUpcomingReminders(
    calendars: MembershipCalendar[],
    now: Date,
): ScheduledReminder[] {
    const remindersById = new Map(
        calendars.flatMap(listReminders).map((reminder) => [reminder.id, reminder]),
    );
    return [...remindersById.values()]
        .filter(({ triggerAt }) => triggerAt > now.toISOString())
        .sort((first, second) => first.triggerAt.localeCompare(second.triggerAt))
        .slice(0, MAX_SCHEDULED_REMINDERS);
}
