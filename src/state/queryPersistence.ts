import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
    persistQueryClientRestore,
    persistQueryClientSave,
    type PersistedClient,
    type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { accountStorage } from '@/src/services/accountStorage';
import { queryClient } from './queryClient';

// Android's AsyncStorage cannot read a row above about 2 MB.
const MAX_CACHE_BYTES = 1_500_000;
const MAX_CACHE_AGE_MS = 120 * 24 * 3_600_000;

/** Keeps the queries in use and then the most recent ones, up to MAX_CACHE_BYTES. */
function serializeCache(client: PersistedClient): string {
    const activeHashes = new Set(
        queryClient
            .getQueryCache()
            .findAll({ type: 'active' })
            .map((query) => query.queryHash),
    );
    const byPriority = [...client.clientState.queries].sort(
        (first, second) =>
            Number(activeHashes.has(second.queryHash)) -
                Number(activeHashes.has(first.queryHash)) ||
            second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

    const encoder = new TextEncoder();
    const queries = [];
    let remainingBytes = MAX_CACHE_BYTES;
    for (const query of byPriority) {
        // The last error is dropped: it does not survive JSON, and the data is still valid.
        const stored = {
            ...query,
            state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
        };
        const byteCount = encoder.encode(JSON.stringify(stored)).length;
        if (byteCount > remainingBytes) continue;
        remainingBytes -= byteCount;
        queries.push(stored);
    }
    return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Serialising the cache is slow, so the start or failure of a fetch does not store it again. */
function isDataChange(event: QueryCacheNotifyEvent): boolean {
    if (event.type !== 'updated') return event.type === 'removed';
    const isEviction = event.action.type === 'setState' && event.query.state.data === undefined;
    return event.action.type === 'success' || isEviction;
}

/** Loads the stored cache and keeps storing it. Resolves with the function that stops storing. */
export async function startQueryPersistence(profileId: string): Promise<() => void> {
    const options: PersistQueryClientOptions = {
        queryClient,
        persister: createAsyncStoragePersister({
            storage: accountStorage,
            key: `cache.${profileId}`,
            serialize: serializeCache,
        }),
        maxAge: MAX_CACHE_AGE_MS,
        buster: Constants.expoConfig?.version,
        dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    };
    // The library discards an unreadable cache before it rejects, and the app then starts empty.
    await persistQueryClientRestore(options).catch(() => {});
    return queryClient.getQueryCache().subscribe((event) => {
        if (isDataChange(event)) void persistQueryClientSave(options);
    });
}
