import { Refusal } from '@zvono/contract';
import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { getBearerToken } from './tokens';

const WINDOW_SECONDS = 10;
const PUBLIC_PATH = /^\/(auth\/|health$|info$)/;

/** Counts one call of the session with `token`, and refuses it above the limit. */
export type SessionLimiter = (token: string) => Promise<unknown>;

export function createSessionLimiter(callsPerSecond: number): SessionLimiter {
    const limiter = new RateLimiterMemory({
        points: callsPerSecond * WINDOW_SECONDS,
        duration: WINDOW_SECONDS,
    });
    return (token) =>
        limiter.consume(token).catch(() => {
            throw new Refusal('too_many_requests');
        });
}

/**
 * Refuses, before its body is read, a request without a token or from a session above
 * `requestsPerSecond`. The database verifies the token. Public paths have their own attempt limits.
 */
export function createRequestLimit(requestsPerSecond: number): RequestHandler {
    const countRequest = createSessionLimiter(requestsPerSecond);
    return async (request, _response, next) => {
        if (!PUBLIC_PATH.test(request.path)) await countRequest(getBearerToken(request));
        next();
    };
}
