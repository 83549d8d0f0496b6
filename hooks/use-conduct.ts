import type { BehaviourBatchInput, ConductEntry, ConductEntryInput } from '@zvono/contract';
import { conductApi, createBehaviourGrades } from '@/src/services/conductApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useSave, type SaveFunction } from './use-save';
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

type ConductActions = {
    createEntry: SaveFunction<ConductEntryInput, ConductEntry>;
    updateEntry: SaveFunction<ConductEntryInput & { id: string }, ConductEntry>;
    deleteEntry: SaveFunction<string, void>;
    gradeStudents: SaveFunction<BehaviourBatchInput, void>;
};

export function useConductActions(): ConductActions {
    return {
        createEntry: useSave(conductApi.create, [RESOURCE]),
        updateEntry: useSave(conductApi.update, [RESOURCE]),
        deleteEntry: useSave(conductApi.remove, [RESOURCE]),
        gradeStudents: useSave(createBehaviourGrades, [RESOURCE]),
    };
}
