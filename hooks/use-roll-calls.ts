import type {
    IsoDate,
    Lesson,
    RollCall,
    RollCallInput,
    RollLesson,
    RollSheet,
} from '@zvono/contract';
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

export function useRollSheet(lesson: RollLesson | null): QueryState<RollSheet> {
    return useApiQuery(rollSheetQuery, lesson);
}

/** Loads the lesson's roll in advance, so that it opens at once and without a connection. */
export function usePrefetchRollSheet(lesson?: Lesson): void {
    useRollSheet(
        lesson
            ? {
                  subjectId: lesson.subjectId,
                  date: lesson.date,
                  lessonNo: lesson.lessonNo,
                  studentId: lesson.studentId ?? undefined,
              }
            : null,
    );
}

export function useSaveRollCall(): SaveFunction<RollCallInput, RollCall> {
    return useSave(rollCallsApi.create, ROLL_RESOURCES);
}
