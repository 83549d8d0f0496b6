import { parseInput, schoolQuerySchema, staffPatchSchema, staffSchema } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
    type RowResource,
} from '../../http/rowHandlers';

export const SELECT_STAFF = `
    select t.id, t.school_id as "schoolId", t.full_name as "fullName", t.role,
        t.profile_id as "profileId", t.retired_at is not null as retired
    from staff t`;

const STAFF: RowResource = { table: 'staff', selectById: `${SELECT_STAFF} where t.id = $1` };

const staffColumnsSchema = staffPatchSchema.transform(({ retired, ...values }) =>
    retired === undefined
        ? values
        : { ...values, retiredAt: retired ? new Date().toISOString() : null },
);

export function registerStaffRoutes(router: Router, { db }: ServerContext): void {
    router.get('/staff', async (request, response) => {
        const query = parseInput(schoolQuerySchema, request.query);
        const filter = buildFilter({ 't.school_id = ?': query.schoolId });
        const sql = `${SELECT_STAFF} where ${filter.condition} order by t.sort_key`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/staff', createInsertHandler(db, STAFF, staffSchema));
    router.patch('/staff/:id', createUpdateHandler(db, STAFF, staffColumnsSchema));
    router.delete('/staff/:id', createDeleteHandler(db, STAFF.table));
}
