import type { ConductEntry } from '@zvono/contract';
import { conductApi } from '@/src/services/conductApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useActiveStudent } from './use-session';

const RESOURCE = 'conduct-entries';

const conductQuery = defineQuery(RESOURCE, conductApi.list, [RESOURCE, 'students']);

/** The active student's entries of this year, newest first. */
export function useStudentConduct(): QueryState<ConductEntry[]> {
    const { studentId, yearId } = useActiveStudent();
    return useApiQuery(conductQuery, { studentId, yearId });
}

export function useClassConduct(classId: string): QueryState<ConductEntry[]> {
    return useApiQuery(conductQuery, { classId });
}
