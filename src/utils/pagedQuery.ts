import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { List } from '@zvono/contract';
import { mapQuery, type QueryState } from './queryState';

export type PagedQueryState<Item> = QueryState<Item[]> & {
    hasNextPage: boolean;
    isFetching: boolean;
    loadNextPage: () => void;
};

export function flattenPages<Item>(
    query: UseInfiniteQueryResult<InfiniteData<List<Item>>>,
): PagedQueryState<Item> {
    const { hasNextPage, isFetching, fetchNextPage } = query;
    return {
        ...mapQuery(query, ({ pages }) => pages.flatMap((page) => page.items)),
        hasNextPage,
        isFetching,
        loadNextPage() {
            // Fetching the next page would cancel a refetch of the loaded ones.
            if (hasNextPage && !isFetching) void fetchNextPage();
        },
    };
}
