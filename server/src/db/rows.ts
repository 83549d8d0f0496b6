import { Refusal } from '@zvono/contract';
import pg from 'pg';
import type { SqlParam } from './statement';
import type { Transaction } from './transaction';

/** Values by camelCase field name, as parsed by a contract schema. Undefined fields are skipped. */
export type RowValues = Record<string, SqlParam>;

function splitValues(values: RowValues): { columns: string[]; params: SqlParam[] } {
    const entries = Object.entries(values).filter(([, value]) => value !== undefined);
    return {
        columns: entries.map(([field]) =>
            pg.escapeIdentifier(field.replace(/[A-Z]/g, '_$&').toLowerCase()),
        ),
        params: entries.map(([, value]) => value),
    };
}

/** A policy filters a write silently, so this tells visible rows (403) from hidden ones (404). */
export async function refuseWrite(
    transaction: Transaction,
    table: string,
    ids: string[],
): Promise<never> {
    const visibleRows = await transaction.queryRows(`select from ${table} where id = any($1)`, [
        ids,
    ]);
    throw new Refusal(visibleRows.length === new Set(ids).size ? 'forbidden' : 'not_found');
}

/** Returns the id of the new row. */
export async function insertRow(
    transaction: Transaction,
    table: string,
    values: RowValues,
): Promise<string> {
    const { columns, params } = splitValues(values);
    const placeholders = params.map((_param, index) => `$${index + 1}`);
    const row = await transaction.queryRow<{ id: string }>(
        `insert into ${table} (${columns.join(', ')}) values (${placeholders.join(', ')}) returning id`,
        params,
    );
    return row.id;
}

/** For a write that depends on the row's stored values. Locks nothing if the caller may not update it. */
export async function lockRow(transaction: Transaction, table: string, id: string): Promise<void> {
    await transaction.queryRows(`select from ${table} where id = $1 for no key update`, [id]);
}

export async function updateRow(
    transaction: Transaction,
    table: string,
    id: string,
    values: RowValues,
): Promise<void> {
    const { columns, params } = splitValues(values);
    if (columns.length === 0) throw new Refusal('malformed_request');
    const assignments = columns.map((column, index) => `${column} = $${index + 2}`);
    const updated = await transaction.queryRows(
        `update ${table} set ${assignments.join(', ')} where id = $1 returning id`,
        [id, ...params],
    );
    if (updated.length === 0) await refuseWrite(transaction, table, [id]);
}

export async function deleteRow(
    transaction: Transaction,
    table: string,
    id: string,
): Promise<void> {
    const deleted = await transaction.queryRows(`delete from ${table} where id = $1 returning id`, [
        id,
    ]);
    if (deleted.length === 0) await refuseWrite(transaction, table, [id]);
}
