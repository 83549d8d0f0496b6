import type {
    Absence,
    AbsenceDecision,
    AbsenceFilter,
    AbsenceTotalsFilter,
    StudentAbsenceTotals,
} from '@zvono/contract';
import { absencesApi, decideAbsences, fetchAbsenceTotals } from '@/src/services/absencesApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useSave, type SaveFunction } from './use-save';
import { useActiveStudent } from './use-session';

const absencesQuery = defineQuery('absences', absencesApi.list, ['absences', 'students']);
const totalsQuery = defineQuery('absence-totals', fetchAbsenceTotals, [
    'absences',
    'students',
    'school-years',
]);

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

export function useDecideAbsences(): SaveFunction<AbsenceDecision, void> {
    return useSave(decideAbsences, ['absences']);
}
