import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import {
    isFamilyMembership,
    type CalendarEvent,
    type CalendarFilter,
    type CalendarSources,
    type MembershipCalendar,
} from '@zvono/contract';
import { useMemo } from 'react';
import { calendarEventsApi } from '@/src/services/calendarApi';
import { combineQueries, mapQuery, type QueryState } from '@/src/utils/queryState';
import { buildQueryOptions, defineQuery, useApiQuery } from './use-api-query';
import { useAccount, useMembership } from './use-session';
import { useStudentTests, useTests } from './use-tests';
import { useDayExceptions, useStudentTimetable } from './use-timetable';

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

function combineEventLists(
    results: UseQueryResult<CalendarEvent[]>[],
): CalendarEvent[][] | undefined {
    const eventLists = results.map(({ data }) => data);
    return eventLists.every((events) => events !== undefined) ? eventLists : undefined;
}

/** The calendar of each of the login's students. Undefined until all of them are loaded. */
export function useFamilyCalendars(): MembershipCalendar[] | undefined {
    const account = useAccount();
    const students = useMemo(() => account.memberships.filter(isFamilyMembership), [account]);
    const eventLists = useQueries({
        queries: students.map(({ studentId }) =>
            buildQueryOptions(account.id, calendarEventsQuery, { studentId }),
        ),
        combine: combineEventLists,
    });
    return useMemo(
        () =>
            eventLists &&
            students.map(({ id, timeZone }, index) => ({
                membershipId: id,
                timeZone,
                events: eventLists[index],
            })),
        [students, eventLists],
    );
}

/** Drawn from queries that Home stores, so it reads offline. */
export function useStudentCalendar(): QueryState<CalendarSources> {
    return combineQueries({
        events: useCalendarEvents(),
        tests: useStudentTests(),
        exceptions: mapQuery(useStudentTimetable(), (timetable) => timetable.exceptions),
    });
}

export function useStaffCalendar(): QueryState<CalendarSources> {
    return combineQueries({
        events: useCalendarEvents(),
        tests: useTests({ currentYearOf: useMembership().schoolId }),
        exceptions: useDayExceptions(),
    });
}
