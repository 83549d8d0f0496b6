import { Refusal } from '@zvono/contract';
import type { Request, RequestHandler, Response } from 'express';
import pLimit from 'p-limit';
import type { Database } from '../db/database';

const MAX_REQUESTS_PER_LOGIN = 3;

type ConcurrencyOptions = { maxRunning: number; maxQueued: number };
type AsyncHandler = (request: Request, response: Response) => Promise<void>;

/**
 * For handlers that take much CPU time or memory. All handlers that the returned function wraps
 * share one queue, in which a login has at most MAX_REQUESTS_PER_LOGIN requests.
 */
export function createConcurrencyLimit(
    db: Database,
    { maxRunning, maxQueued }: ConcurrencyOptions,
): (handler: AsyncHandler) => RequestHandler {
    const enqueueTask = pLimit(maxRunning);
    const profileIdByRequest = new Map<Request, string>();

    function hasCapacity(profileId: string): boolean {
        const profileIds = [...profileIdByRequest.values()];
        return (
            profileIds.length < maxRunning + maxQueued &&
            profileIds.filter((id) => id === profileId).length < MAX_REQUESTS_PER_LOGIN
        );
    }

    return (handler) => async (request, response) => {
        const { profileId } = JSON.parse(
            await db.readRow(request, 'select get_profile_id() as "profileId"'),
        );
        if (!hasCapacity(profileId)) throw new Refusal('too_many_requests');
        profileIdByRequest.set(request, profileId);
        try {
            await enqueueTask(async () => {
                if (!request.socket.destroyed) await handler(request, response);
            });
        } finally {
            profileIdByRequest.delete(request);
        }
    };
}
