import type { IsoDate, RollCall, RollCallInput, RollLesson, RollSheet } from '@zvono/contract';
import { fetchRollSheet, rollCallsApi } from '@/src/services/absencesApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useSave, type SaveFunction } from './use-save';
import { useMembership } from './use-session';

const ROLL_RESOURCES = ['roll-calls', 'absences'];

const rollCallsQuery = defineQuery('roll-calls', rollCallsApi.list, ROLL_RESOURCES);
const rollSheetQuery = defineQuery('roll-sheet', fetchRollSheet, [
    ...ROLL_RESOURCES,
    'students',
    'subjects',
    'lesson-changes',
]);

export function useRollCalls(date: IsoDate): QueryState<RollCall[]> {
    return useApiQuery(rollCallsQuery, { schoolId: useMembership().schoolId, date });
}

export function useRollSheet(lesson: RollLesson): QueryState<RollSheet> {
    return useApiQuery(rollSheetQuery, lesson);
}

export function useSaveRollCall(): SaveFunction<RollCallInput, RollCall> {
    return useSave(rollCallsApi.create, ROLL_RESOURCES);
}
