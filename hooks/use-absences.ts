import {
    findRollCall,
    getLessonsOnDate,
    isRollDue,
    type Absence,
    type AbsenceDecision,
    type AbsenceFilter,
    type AbsenceTotalsFilter,
    type AbsentStudent,
    type ClassPendingCount,
    type IsoDate,
    type Lesson,
    type StudentAbsenceTotals,
} from '@zvono/contract';
import {
    absencesApi,
    decideAbsences,
    fetchAbsenceTotals,
    fetchAbsentStudents,
    fetchPendingCounts,
} from '@/src/services/absencesApi';
import { combineQueries, mapQuery, type QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useSchoolClock } from './use-clock';
import { useRollCalls } from './use-roll-calls';
import { useSave, type SaveFunction } from './use-save';
import { useCurrentYear } from './use-school';
import { useActiveStaff, useActiveStudent } from './use-session';
import { useSchoolTimetable } from './use-timetable';

export type SchoolAttendance = {
    absentStudents: AbsentStudent[];
    /** The lessons that have started and whose roll is not taken. */
    lessonsWithoutRoll: Lesson[];
};

const absencesQuery = defineQuery('absences', absencesApi.list, ['absences', 'students']);
const totalsQuery = defineQuery('absence-totals', fetchAbsenceTotals, [
    'absences',
    'students',
    'school-years',
]);
const pendingCountsQuery = defineQuery('pending-absence-counts', fetchPendingCounts, [
    'absences',
    'students',
    'classes',
]);
const attendanceQuery = defineQuery('attendance', fetchAbsentStudents, ['absences', 'students']);

export function useAbsences(filter: AbsenceFilter | null): QueryState<Absence[]> {
    return useApiQuery(absencesQuery, filter);
}

/** The active student's absences of this school year. */
export function useStudentAbsences(): QueryState<Absence[]> {
    const { studentId, yearId } = useActiveStudent();
    return useAbsences({ studentId, yearId });
}

export function useAbsenceTotals(filter: AbsenceTotalsFilter): QueryState<StudentAbsenceTotals[]> {
    return useApiQuery(totalsQuery, filter);
}

/** One item per class whose class teacher is the active staff member. */
export function usePendingAbsenceCounts(): QueryState<ClassPendingCount[]> {
    return useApiQuery(pendingCountsQuery, { classTeacherId: useActiveStaff().staffId });
}

export function useDecideAbsences(): SaveFunction<AbsenceDecision, void> {
    return useSave(decideAbsences, ['absences']);
}

/** For admins. */
export function useSchoolAttendance(date: IsoDate): QueryState<SchoolAttendance> {
    const clock = useSchoolClock();
    const year = useCurrentYear();
    const timetable = useSchoolTimetable();
    const query = combineQueries({
        absentStudents: useApiQuery(attendanceQuery, { schoolId: useActiveStaff().schoolId, date }),
        rollCalls: useRollCalls(date),
        lessons: year.data
            ? mapQuery(timetable, (data) => getLessonsOnDate(data, date))
            : mapQuery(year, (): Lesson[] => []),
    });
    return mapQuery(query, ({ absentStudents, rollCalls, lessons }) => ({
        absentStudents,
        lessonsWithoutRoll: lessons.filter(
            (lesson) => isRollDue(lesson, clock) && !findRollCall(rollCalls, lesson),
        ),
    }));
}
