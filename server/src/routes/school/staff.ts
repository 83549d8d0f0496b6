import { schoolQuerySchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';

const SELECT_STAFF = `
    select t.id, t.school_id as "schoolId", t.full_name as "fullName", t.role,
        t.profile_id as "profileId", t.retired_at is not null as retired
    from staff t`;

export function registerStaffRoutes(router: Router, { db }: ServerContext): void {
    router.get('/staff', async (request, response) => {
        const query = parseInput(schoolQuerySchema, request.query);
        const filter = buildFilter({ 't.school_id = ?': query.schoolId });
        const sql = `${SELECT_STAFF} where ${filter.condition} order by t.sort_key`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });
}
