import { useMutation, useMutationState } from '@tanstack/react-query';
import type {
    ReadingItem,
    ReadingMark,
    ReadingMarkInput,
    StudentReadingItem,
} from '@zvono/contract';
import { fetchReadingList, readingItemsApi, readingMarksApi } from '@/src/services/readingApi';
import { invalidateResources, queryClient } from '@/src/state/queryClient';
import { mapQuery, type QueryState } from '@/src/utils/queryState';
import { showError } from '@/src/utils/toast';
import { buildQueryOptions, defineQuery, useApiQuery } from './use-api-query';
import { useAccount, useActiveStudent } from './use-session';

const ITEMS = 'reading-items';
const MARKS = 'reading-marks';

const readingListQuery = defineQuery('reading-list', fetchReadingList, [ITEMS, MARKS, 'subjects']);
const itemsQuery = defineQuery(ITEMS, readingItemsApi.list);
const marksQuery = defineQuery(MARKS, readingMarksApi.list);

/** A later mark for an item overrides an earlier one. */
function applyMarks(items: StudentReadingItem[], marks: ReadingMarkInput[]): StudentReadingItem[] {
    const readByItemId = new Map(marks.map(({ itemId, read }) => [itemId, read]));
    return items.map((item) => ({ ...item, read: readByItemId.get(item.id) ?? item.read }));
}

/** The active student's items, with the marks that are still being saved already applied. */
export function useReadingList(): QueryState<StudentReadingItem[]> {
    const { studentId, classId } = useActiveStudent();
    const pendingMarks = useMutationState({
        filters: { mutationKey: [MARKS], status: 'pending' },
        select: (mutation) => mutation.state.variables as ReadingMarkInput,
    });
    return mapQuery(useApiQuery(readingListQuery, { studentId, classId }), (items) =>
        applyMarks(items, pendingMarks),
    );
}

/** A failed save shows its error, and the item returns to its stored state. */
export function useSetReadingMark(): (itemId: string, read: boolean) => void {
    const { studentId, classId } = useActiveStudent();
    const { queryKey } = buildQueryOptions(useAccount().id, readingListQuery, {
        studentId,
        classId,
    });
    const { mutate } = useMutation({
        mutationKey: [MARKS],
        // Mutations of one scope run in order, so the last of several quick taps wins.
        scope: { id: MARKS },
        mutationFn: (mark: ReadingMarkInput) => readingMarksApi.create(mark),
        onSuccess(mark) {
            queryClient.setQueryData<StudentReadingItem[]>(
                queryKey,
                (items) => items && applyMarks(items, [mark]),
            );
            void invalidateResources([MARKS]);
        },
        onError: showError,
    });
    return (itemId, read) => mutate({ itemId, studentId, read });
}

export function useReadingItems(subjectId: string): QueryState<ReadingItem[]> {
    return useApiQuery(itemsQuery, { subjectId });
}

export function useReadingMarks(subjectId: string): QueryState<ReadingMark[]> {
    return useApiQuery(marksQuery, { subjectId });
}
