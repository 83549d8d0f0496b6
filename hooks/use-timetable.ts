import type { BellSchedule, DayException, SchoolTimetable, Timetable } from '@zvono/contract';
import {
    bellSchedulesApi,
    dayExceptionsApi,
    fetchSchoolTimetable,
    fetchTimetable,
} from '@/src/services/timetableApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useCurrentYear } from './use-school';
import { useActiveStaff, useActiveStudent, useMembership } from './use-session';

/** Every resource that a Timetable is built from. */
const TIMETABLE_RESOURCES = [
    'timetable-slots',
    'bell-schedules',
    'class-shifts',
    'day-exceptions',
    'lesson-changes',
    'school-years',
    'classes',
    'subjects',
    'students',
    'staff',
];

const timetableQuery = defineQuery('timetable', fetchTimetable, TIMETABLE_RESOURCES);
const schoolTimetableQuery = defineQuery(
    'school-timetable',
    fetchSchoolTimetable,
    TIMETABLE_RESOURCES,
);
const bellSchedulesQuery = defineQuery('bell-schedules', bellSchedulesApi.list);
const dayExceptionsQuery = defineQuery('day-exceptions', dayExceptionsApi.list);

export function useStudentTimetable(): QueryState<Timetable> {
    return useApiQuery(timetableQuery, { studentId: useActiveStudent().studentId });
}

export function useTeacherTimetable(): QueryState<Timetable> {
    return useApiQuery(timetableQuery, { teacherId: useActiveStaff().staffId });
}

/** For the class's teachers and admins. Does not fetch without `classId`. */
export function useClassTimetable(classId: string | null | undefined): QueryState<Timetable> {
    return useApiQuery(timetableQuery, classId ? { classId } : null);
}

/** For admins: the current year's. A school without a year has none, and the query then stays idle. */
export function useSchoolTimetable(): QueryState<SchoolTimetable> {
    const { schoolId } = useMembership();
    const hasNoYear = useCurrentYear().data === null;
    return useApiQuery(schoolTimetableQuery, hasNoYear ? null : { currentYearOf: schoolId });
}

/** Oldest first; the first is the default for classes without a shift. */
export function useBellSchedules(): QueryState<BellSchedule[]> {
    return useApiQuery(bellSchedulesQuery, { schoolId: useMembership().schoolId });
}

export function useDayExceptions(): QueryState<DayException[]> {
    return useApiQuery(dayExceptionsQuery, { schoolId: useMembership().schoolId });
}
