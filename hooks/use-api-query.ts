import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { RequestOptions } from '@/src/services/http';
import type { QueryState } from '@/src/utils/queryState';
import { useAccount } from './use-session';

/** A cached read. `name` and the parameters form its cache key. */
export type ApiQuery<Params, Data> = {
    name: string;
    /** The resources whose changes make it refetch, as named in track_changes(). */
    resources: string[];
    fetch: (params: Params, options: RequestOptions) => Promise<Data>;
};

export function defineQuery<Params, Data>(
    name: string,
    fetch: ApiQuery<Params, Data>['fetch'],
    resources: string[] = [name],
): ApiQuery<Params, Data> {
    return { name, fetch, resources };
}

function waitForNextTask(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve));
}

export function buildQueryOptions<Params, Data>(
    profileId: string,
    query: ApiQuery<Params, Data>,
    params: Params | null,
): UseQueryOptions<Data> {
    return {
        queryKey: [profileId, query.name, params],
        async queryFn({ client, queryKey, signal }) {
            // A refetch waits for one task, so that a mounting screen draws its cached data first.
            if (client.getQueryData(queryKey) !== undefined) await waitForNextTask();
            return query.fetch(params as Params, { signal });
        },
        enabled: params !== null,
        meta: { resources: query.resources },
    };
}

/** Does not fetch while `params` is null. */
export function useApiQuery<Params, Data>(
    query: ApiQuery<Params, Data>,
    params: NoInfer<Params> | null,
): QueryState<Data> {
    const options = buildQueryOptions(useAccount().id, query, params);
    // useQuery returns a new object on every render, which would invalidate all that is derived from it.
    const { data, error, dataUpdatedAt, refetch } = useQuery(options);
    return useMemo(
        () => ({ data, error, dataUpdatedAt, refetch }),
        [data, error, dataUpdatedAt, refetch],
    );
}
