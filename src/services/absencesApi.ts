import type {
    Absence,
    AbsenceDecision,
    AbsenceFilter,
    AbsenceTotalsFilter,
    AbsentStudent,
    AttendanceFilter,
    ClassPendingCount,
    PendingCountFilter,
    RollCall,
    RollCallInput,
    RollLesson,
    RollSheet,
    StudentAbsenceTotals,
} from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient, fetchList } from './resourceClient';

export const absencesApi = createResourceClient<Absence, never, AbsenceFilter>('/absences');
export const rollCallsApi = createResourceClient<RollCall, RollCallInput, AttendanceFilter>(
    '/roll-calls',
);

export function decideAbsences(data: AbsenceDecision, options?: RequestOptions): Promise<void> {
    return sendRequest({ ...options, method: 'PATCH', url: '/absences', data });
}

export function fetchAbsenceTotals(
    filter: AbsenceTotalsFilter,
    options?: RequestOptions,
): Promise<StudentAbsenceTotals[]> {
    return fetchList('/absence-totals', filter, options);
}

export function fetchPendingCounts(
    filter: PendingCountFilter,
    options?: RequestOptions,
): Promise<ClassPendingCount[]> {
    return fetchList('/pending-absence-counts', filter, options);
}

export function fetchAbsentStudents(
    filter: AttendanceFilter,
    options?: RequestOptions,
): Promise<AbsentStudent[]> {
    return fetchList('/attendance', filter, options);
}

export function fetchRollSheet(params: RollLesson, options?: RequestOptions): Promise<RollSheet> {
    return sendRequest({ ...options, url: '/roll-sheet', params });
}
