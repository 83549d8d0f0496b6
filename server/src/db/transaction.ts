import { Refusal } from '@zvono/contract';
import pg from 'pg';
import { prepareStatement, type SqlParam } from './statement';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

export type Transaction = {
    queryRows: <Row = Record<string, unknown>>(sql: string, params?: SqlParam[]) => Promise<Row[]>;
    /** Returns the first row, or refuses with not_found. */
    queryRow: <Row = Record<string, unknown>>(sql: string, params?: SqlParam[]) => Promise<Row>;
};

export type TransactionCallback<Result> = (transaction: Transaction) => Promise<Result>;

function createTransaction(client: pg.PoolClient): Transaction {
    async function queryRows<Row>(sql: string, params?: SqlParam[]): Promise<Row[]> {
        return (await client.query(prepareStatement(sql, params))).rows;
    }
    async function queryRow<Row>(sql: string, params?: SqlParam[]): Promise<Row> {
        const [row] = await queryRows<Row>(sql, params);
        if (!row) throw new Refusal('not_found');
        return row;
    }
    return { queryRows, queryRow };
}

async function attemptTransaction<Result>(
    pool: pg.Pool,
    callback: TransactionCallback<Result>,
    setup?: pg.QueryConfig,
): Promise<Result> {
    const client = await pool.connect();
    let connectionError: Error | undefined;
    try {
        await Promise.all([client.query('begin'), setup && client.query(setup)]);
        const result = await callback(createTransaction(client));
        await client.query('commit');
        return result;
    } catch (error) {
        await client.query('rollback').catch((rollbackError: Error) => {
            connectionError = rollbackError;
        });
        throw error;
    } finally {
        client.release(connectionError);
    }
}

/**
 * `setup` is sent in the same round trip as BEGIN. `callback` runs again after a deadlock, so it
 * must have no effect outside the database.
 */
export async function runTransaction<Result>(
    pool: pg.Pool,
    callback: TransactionCallback<Result>,
    setup?: pg.QueryConfig,
): Promise<Result> {
    for (let attempt = 1; ; attempt += 1) {
        try {
            return await attemptTransaction(pool, callback, setup);
        } catch (error) {
            const isDeadlock =
                error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
            if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
        }
    }
}
