import type { RolloverSource } from '@zvono/contract';
import { fetchRolloverSource } from '@/src/services/rolloverApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useMembership } from './use-session';

const sourceQuery = defineQuery('rollover-source', fetchRolloverSource, [
    'school-years',
    'students',
    'final-grades',
]);

export function useRolloverSource(): QueryState<RolloverSource | null> {
    return useApiQuery(sourceQuery, { schoolId: useMembership().schoolId });
}
