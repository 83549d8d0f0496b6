import {
    parseInput,
    schoolQuerySchema,
    schoolYearPatchSchema,
    schoolYearSchema,
} from '@zvono/contract';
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

const SELECT_YEARS = `
    select y.id, y.school_id as "schoolId", y.label, y.start_date as "startDate",
        y.end_date as "endDate", y.term_split as "termSplit", is_year_open(y) as "isOpen"
    from school_years y`;

const YEARS: RowResource = { table: 'school_years', selectById: `${SELECT_YEARS} where y.id = $1` };

export function registerYearRoutes(router: Router, { db }: ServerContext): void {
    router.get('/school-years', async (request, response) => {
        const query = parseInput(schoolQuerySchema, request.query);
        const filter = buildFilter({ 'y.school_id = ?': query.schoolId });
        const sql = `${SELECT_YEARS} where ${filter.condition} order by y.start_date desc`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/school-years', createInsertHandler(db, YEARS, schoolYearSchema));
    router.patch('/school-years/:id', createUpdateHandler(db, YEARS, schoolYearPatchSchema));
    router.delete('/school-years/:id', createDeleteHandler(db, YEARS.table));
}
