import {
    dayExceptionPatchSchema,
    dayExceptionSchema,
    parseInput,
    schoolQuerySchema,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
} from '../../http/rowHandlers';

export const SELECT_DAY_EXCEPTIONS = `
    select id, name, start_date as "startDate", end_date as "endDate",
        follows_weekday as "followsWeekday"
    from day_exceptions`;

const EXCEPTIONS = {
    table: 'day_exceptions',
    selectById: `${SELECT_DAY_EXCEPTIONS} where id = $1`,
};

export function registerDayExceptionRoutes(router: Router, { db }: ServerContext): void {
    router.get('/day-exceptions', async (request, response) => {
        const query = parseInput(schoolQuerySchema, request.query);
        const filter = buildFilter({ 'school_id = ?': query.schoolId });
        const sql = `${SELECT_DAY_EXCEPTIONS} where ${filter.condition} order by start_date, end_date`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });
    router.post('/day-exceptions', createInsertHandler(db, EXCEPTIONS, dayExceptionSchema));
    router.patch(
        '/day-exceptions/:id',
        createUpdateHandler(db, EXCEPTIONS, dayExceptionPatchSchema),
    );
    router.delete('/day-exceptions/:id', createDeleteHandler(db, EXCEPTIONS.table));
}
