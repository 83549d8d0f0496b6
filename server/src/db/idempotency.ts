import { createHash } from 'node:crypto';
import { idSchema, parseInput, Refusal } from '@zvono/contract';
import type { Request } from 'express';
import type { Transaction, TransactionCallback } from './transaction';

function hashRequest({ originalUrl, body }: Request): Buffer {
    return createHash('sha256')
        .update(JSON.stringify([originalUrl, body]))
        .digest();
}

/** Runs `callback` once per Idempotency-Key header; a repeated request gets the stored result. */
export async function runIdempotently<Result>(
    transaction: Transaction,
    request: Request,
    callback: TransactionCallback<Result>,
): Promise<Result> {
    const header = request.get('Idempotency-Key');
    if (!header) return callback(transaction);

    const key = parseInput(idSchema, header);
    const requestHash = hashRequest(request);
    // Blocks while a concurrent request with the same key is uncommitted.
    const inserted = await transaction.queryRows(
        `insert into idempotency_keys (key, request_hash) values ($1, $2)
         on conflict do nothing returning key`,
        [key, requestHash],
    );
    if (inserted.length === 0) {
        const [stored] = await transaction.queryRows<{ result: Result }>(
            'select result from idempotency_keys where key = $1 and request_hash = $2',
            [key, requestHash],
        );
        if (!stored) throw new Refusal('already_saved');
        return stored.result;
    }

    const result = await callback(transaction);
    await transaction.queryRows('update idempotency_keys set result = $2 where key = $1', [
        key,
        JSON.stringify(result),
    ]);
    return result;
}
