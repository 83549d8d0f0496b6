import { Refusal } from '@zvono/contract';
import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { getBearerToken } from './tokens';

const WINDOW_SECONDS = 10;
const PUBLIC_PATH = /^\/(auth\/|health$|info$)/;

/**
 * Refuses, before its body is read, a request without a token or from a session above
 * `requestsPerSecond`. The database verifies the token. Public paths have their own attempt limits.
 */
export function createRequestLimit(requestsPerSecond: number): RequestHandler {
    const limiter = new RateLimiterMemory({
        points: requestsPerSecond * WINDOW_SECONDS,
        duration: WINDOW_SECONDS,
    });
    return async (request, _response, next) => {
        if (!PUBLIC_PATH.test(request.path)) {
            await limiter.consume(getBearerToken(request)).catch(() => {
                throw new Refusal('too_many_requests');
            });
        }
        next();
    };
}
