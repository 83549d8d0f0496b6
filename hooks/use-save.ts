import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isTransientError } from '@/src/services/apiError';
import type { RequestOptions } from '@/src/services/http';
import { invalidateResources } from '@/src/state/queryClient';

export type SaveFunction<Input, Result> = (input: Input) => Promise<Result>;

/**
 * Wraps a write. It resolves once the queries of `resources` have refetched, and rejects with an
 * ApiError. A retry after a lost response reuses its idempotency key, so nothing is created twice.
 */
export function useSave<Input, Result>(
    send: (input: Input, options: RequestOptions) => Promise<Result>,
    resources: string[],
): SaveFunction<Input, Result> {
    const retryKey = useRef<string | null>(null);

    return async (input) => {
        const key = retryKey.current ?? randomUUID();
        retryKey.current = null;
        const result = await send(input, { headers: { 'Idempotency-Key': key } }).catch(
            (error: unknown) => {
                if (isTransientError(error)) retryKey.current = key;
                throw error;
            },
        );
        await invalidateResources(resources);
        return result;
    };
}
