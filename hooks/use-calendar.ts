import { isFamilyMembership, type CalendarEvent, type CalendarFilter } from '@zvono/contract';
import { calendarEventsApi } from '@/src/services/calendarApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useMembership } from './use-session';

const calendarEventsQuery = defineQuery('calendar-events', calendarEventsApi.list, [
    'calendar-events',
    'students',
]);

export function useCalendarFilter(): CalendarFilter {
    const membership = useMembership();
    return isFamilyMembership(membership)
        ? { studentId: membership.studentId }
        : { schoolId: membership.schoolId };
}

/** The school and class events of the active membership and, for a family, the login's reminders. */
export function useCalendarEvents(): QueryState<CalendarEvent[]> {
    return useApiQuery(calendarEventsQuery, useCalendarFilter());
}
