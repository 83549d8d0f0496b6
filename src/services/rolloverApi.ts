import type { RolloverInput, RolloverResult, RolloverSource } from '@zvono/contract';
import { sendRequest, TRANSFER_TIMEOUT_MS, type RequestOptions } from './http';
import { fetchList } from './resourceClient';

/** Null for a school without enrolled students. */
export async function fetchRolloverSource(
    filter: { schoolId: string },
    options?: RequestOptions,
): Promise<RolloverSource | null> {
    const sources = await fetchList<RolloverSource>('/rollover-sources', filter, options);
    return sources.at(0) ?? null;
}

export function runRollover(data: RolloverInput): Promise<RolloverResult> {
    return sendRequest({ method: 'POST', url: '/rollovers', data, timeout: TRANSFER_TIMEOUT_MS });
}
