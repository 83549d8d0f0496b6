import {
    useInfiniteQuery,
    type InfiniteData,
    type QueryKey,
    type UseInfiniteQueryOptions,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { List } from '@zvono/contract';
import type { ApiQuery } from './use-api-query';
import { useAccount } from './use-session';

/** Its `fetch` receives the `next` of the previous page as `cursor`. */
type PagedQuery<Params, Page> = ApiQuery<Params & { cursor?: string }, Page>;

export function buildPagedQueryOptions<Params, Page extends List<unknown>>(
    profileId: string,
    query: PagedQuery<NoInfer<Params>, Page>,
    params: Params,
): UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, string | null> {
    return {
        queryKey: [profileId, query.name, params],
        queryFn: ({ pageParam, signal }) =>
            query.fetch({ ...params, cursor: pageParam ?? undefined }, { signal }),
        // Unlike undefined, null survives in the stored cache.
        initialPageParam: null,
        getNextPageParam: (page) => page.next,
        meta: { resources: query.resources },
    };
}

/** Unless `enabled`, it returns the cached pages without fetching. */
export function usePagedQuery<Params, Page extends List<unknown>>(
    query: PagedQuery<NoInfer<Params>, Page>,
    params: Params,
    enabled = true,
): UseInfiniteQueryResult<InfiniteData<Page>> {
    return useInfiniteQuery({ ...buildPagedQueryOptions(useAccount().id, query, params), enabled });
}
