import { parseInput } from '@zvono/contract';
import type { RequestHandler } from 'express';
import type * as z from 'zod';
import type { Database } from '../db/database';
import { deleteRow, insertRow, updateRow, type RowValues } from '../db/rows';
import { getIdParam } from './request';

/** A resource that is one row of `table`. `selectById` reads its API shape, with the id as $1. */
export type RowResource = { table: string; selectById: string };

export function createInsertHandler(
    db: Database,
    resource: RowResource,
    schema: z.ZodType<RowValues>,
): RequestHandler {
    return async (request, response) => {
        const values = parseInput(schema, request.body);
        const row = await db.transactOnce(request, async (transaction) => {
            const id = await insertRow(transaction, resource.table, values);
            return transaction.queryRow(resource.selectById, [id]);
        });
        response.status(201).json(row);
    };
}

export function createUpdateHandler(
    db: Database,
    resource: RowResource,
    schema: z.ZodType<RowValues>,
): RequestHandler {
    return async (request, response) => {
        const id = getIdParam(request);
        const values = parseInput(schema, request.body);
        const row = await db.transact(request, async (transaction) => {
            await updateRow(transaction, resource.table, id, values);
            return transaction.queryRow(resource.selectById, [id]);
        });
        response.json(row);
    };
}

export function createDeleteHandler(db: Database, table: string): RequestHandler {
    return async (request, response) => {
        const id = getIdParam(request);
        await db.transact(request, (transaction) => deleteRow(transaction, table, id));
        response.status(204).end();
    };
}
