import {
    QueryCache,
    QueryClient,
    type InfiniteData,
    type QueryFilters,
    type QueryKey,
} from '@tanstack/react-query';
import { ApiError, isTransientError } from '@/src/services/apiError';
import { getSocketStatus } from '@/src/services/socket';

// The socket invalidates queries when their data changes, so age alone rarely needs a refetch.
const STALE_TIME_MS = 5 * 60_000;
const ERROR_REFETCH_INTERVAL_MS = 15_000;

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: {
            /** The resources whose `changed` events invalidate the query. */
            resources: string[];
        };
    }
}

export const queryClient = new QueryClient({
    queryCache: new QueryCache({
        onError(error, query) {
            const isAccessLost = error instanceof ApiError && [403, 404].includes(error.status);
            if (isAccessLost) query.setState({ data: undefined });
        },
    }),
    defaultOptions: {
        queries: {
            staleTime: STALE_TIME_MS,
            gcTime: Infinity,
            networkMode: 'always',
            refetchOnReconnect: true,
            // Everything is refetched as soon as a connection attempt succeeds or fails.
            refetchOnMount: () => getSocketStatus() !== 'connecting',
            retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
            // When the socket stays open, no reconnect follows a failed read to repeat it.
            refetchInterval: ({ state: { error } }) =>
                error && isTransientError(error) && getSocketStatus() === 'ready'
                    ? ERROR_REFETCH_INTERVAL_MS
                    : false,
        },
        mutations: { networkMode: 'always' },
    },
});

export async function invalidateQueries(filters: QueryFilters = {}): Promise<void> {
    // A first fetch in progress would otherwise finish with the data from before the change.
    await queryClient.cancelQueries({ ...filters, type: 'active' });
    await queryClient.invalidateQueries(filters);
}

export function invalidateResources(resources: string[]): Promise<void> {
    return invalidateQueries({
        predicate: (query) =>
            query.meta?.resources.some((resource) => resources.includes(resource)) ?? false,
    });
}

/** A refetch loads every cached page, so a list that is closed keeps only its first. */
export function evictOlderPages(queryKey: QueryKey): void {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
        const data = query.state.data as InfiniteData<unknown> | undefined;
        // Unlike setQueryData, setState keeps the query's age and its invalidated flag.
        if (data) query.setState({ data: { pages: data.pages.slice(0, 1), pageParams: [null] } });
    }
}
