import { Refusal } from '@zvono/contract';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import pLimit from 'p-limit';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecret } from '../../http/tokens';

const QUARTER_HOUR_SECONDS = 900;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;

/** The limits per network are high because a whole school shares one address. */
const ATTEMPT_LIMITS = {
    passwordPerLoginAndNetwork: { points: 10, duration: QUARTER_HOUR_SECONDS },
    passwordPerLogin: { points: 100, duration: HOUR_SECONDS },
    passwordPerNetwork: { points: 1000, duration: QUARTER_HOUR_SECONDS },
    inviteCodePerNetwork: { points: 100, duration: QUARTER_HOUR_SECONDS },
    inviteCodePerNetworkDaily: { points: 500, duration: DAY_SECONDS },
    emailCodePerLogin: { points: 10, duration: QUARTER_HOUR_SECONDS },
    emailCodePerNetwork: { points: 300, duration: QUARTER_HOUR_SECONDS },
    mailPerRecipient: { points: 5, duration: QUARTER_HOUR_SECONDS },
    mailPerNetwork: { points: 1000, duration: HOUR_SECONDS },
};

const MAX_CONCURRENT_ATTEMPTS = 3;
const MAX_QUEUED_ATTEMPTS = 2000;

type LimitName = keyof typeof ATTEMPT_LIMITS;
/** The key to count under, for each limit that applies. */
type LimitKeys = Partial<Record<LimitName, string>>;
type Counter = { limiter: RateLimiterPostgres; key: string };

export type AttemptLimiter = {
    /** Counts one request, and refuses it past a limit. */
    countRequest: (keys: LimitKeys) => Promise<void>;
    /** Refuses past a limit, and otherwise runs `attempt`. Only an undefined result is counted. */
    countFailure: <Result>(
        keys: LimitKeys,
        attempt: () => Promise<Result | undefined>,
    ) => Promise<Result | undefined>;
};

/** The caller's IPv4 address, or the /64 prefix of an IPv6 address, which one subscriber holds. */
export function getNetworkKey({ ip = '' }: Request): string {
    if (!ipaddr.isValid(ip)) return ip;
    return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

async function refundPoints(counters: Counter[]): Promise<void> {
    await Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
}

async function consumePoints(counters: Counter[]): Promise<void> {
    for (const [index, { limiter, key }] of counters.entries()) {
        try {
            await limiter.consume(key);
        } catch (error) {
            if (!(error instanceof RateLimiterRes)) throw error;
            // Otherwise one blocked user could use up the limit of the whole school.
            await refundPoints(counters.slice(0, index));
            throw new Refusal('too_many_requests');
        }
    }
}

export function createAttemptLimiter(ownerPool: pg.Pool): AttemptLimiter {
    // An attempt holds its points while it runs. The queue keeps a burst of correct attempts
    // from holding enough of them to reach a limit.
    const enqueueAttempt = pLimit(MAX_CONCURRENT_ATTEMPTS);

    function buildCounters(keys: LimitKeys): Counter[] {
        return Object.entries(keys).map(([name, key]) => ({
            key: hashSecret(key).toString('hex'),
            limiter: new RateLimiterPostgres({
                ...ATTEMPT_LIMITS[name as LimitName],
                keyPrefix: name,
                storeClient: ownerPool,
                tableName: 'attempt_counters',
                tableCreated: true,
                clearExpiredByTimeout: false,
            }),
        }));
    }

    return {
        countRequest: (keys) => consumePoints(buildCounters(keys)),
        async countFailure(keys, attempt) {
            if (enqueueAttempt.pendingCount >= MAX_QUEUED_ATTEMPTS) {
                throw new Refusal('too_many_requests');
            }
            return enqueueAttempt(async () => {
                const counters = buildCounters(keys);
                // Consumed before the attempt, so that concurrent attempts cannot exceed a limit.
                await consumePoints(counters);
                const result = await attempt();
                if (result !== undefined) await refundPoints(counters);
                return result;
            });
        },
    };
}
