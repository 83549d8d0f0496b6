import type { Excuse, ExcuseFilter } from '@zvono/contract';
import { fetchExcuses } from '@/src/services/messagesApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';

const excusesQuery = defineQuery('excuses', fetchExcuses, ['excuses', 'students']);

/** Newest first. */
export function useExcuses(filter: ExcuseFilter | null): QueryState<Excuse[]> {
    return useApiQuery(excusesQuery, filter);
}
