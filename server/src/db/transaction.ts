import { Refusal } from '@zvono/contract';
import type pg from 'pg';
import { prepareStatement, type SqlParam } from './statement';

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

/** `setup` is sent in the same round trip as BEGIN. */
export async function runTransaction<Result>(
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
