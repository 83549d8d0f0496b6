import { schoolQuerySchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';

const SELECT_YEARS = `
    select y.id, y.school_id as "schoolId", y.label, y.start_date as "startDate",
        y.end_date as "endDate", y.term_split as "termSplit", is_year_open(y) as "isOpen"
    from school_years y`;

export function registerYearRoutes(router: Router, { db }: ServerContext): void {
    router.get('/school-years', async (request, response) => {
        const query = parseInput(schoolQuerySchema, request.query);
        const filter = buildFilter({ 'y.school_id = ?': query.schoolId });
        const sql = `${SELECT_YEARS} where ${filter.condition} order by y.start_date desc`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });
}
