import type {
    ReadingItem,
    ReadingItemFilter,
    ReadingItemInput,
    ReadingMark,
    ReadingMarkFilter,
    ReadingMarkInput,
    StudentReadingItem,
} from '@zvono/contract';
import type { RequestOptions } from './http';
import { createResourceClient, fetchList } from './resourceClient';

export const readingItemsApi = createResourceClient<
    ReadingItem,
    ReadingItemInput,
    ReadingItemFilter
>('/reading-items');
export const readingMarksApi = createResourceClient<
    ReadingMark,
    ReadingMarkInput,
    ReadingMarkFilter
>('/reading-marks');

export function fetchReadingList(
    filter: { studentId: string; classId: string },
    options?: RequestOptions,
): Promise<StudentReadingItem[]> {
    return fetchList('/reading-items', filter, options);
}
