import {
    parseInput,
    testAnnouncementPatchSchema,
    testAnnouncementSchema,
    testFilterSchema,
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
import { createLimitErrorHandler } from './limitRefusal';

const SELECT_TESTS = `
    select t.id, t.class_id as "classId", t.subject_id as "subjectId", s.name as "subjectName",
        t.date, t.kind, t.topic
    from test_announcements t join subjects s on s.class_id = t.class_id and s.id = t.subject_id`;

const TESTS: RowResource = {
    table: 'test_announcements',
    selectById: `${SELECT_TESTS} where t.id = $1`,
};

export function registerTestsRoutes(router: Router, { db }: ServerContext): void {
    router.get('/test-announcements', async (request, response) => {
        const query = parseInput(testFilterSchema, request.query);
        const filter = buildFilter({
            't.class_id = ?': query.classId,
            't.subject_id = ?': query.subjectId,
            't.subject_id = any(array(select subject_id from subject_rosters where student_id = ?))':
                query.studentId,
            's.class_id = any(array(select id from classes where year_id = ?))': query.yearId,
            's.class_id = any(array(select id from classes where year_id = (select get_current_year_id(?))))':
                query.currentYearOf,
        });
        const sql = `${SELECT_TESTS} where ${filter.condition} order by t.date, s.name, t.id`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    const offerFreeDate = createLimitErrorHandler(db);
    router.post(
        '/test-announcements',
        createInsertHandler(db, TESTS, testAnnouncementSchema),
        offerFreeDate,
    );
    router.patch(
        '/test-announcements/:id',
        createUpdateHandler(db, TESTS, testAnnouncementPatchSchema),
        offerFreeDate,
    );
    router.delete('/test-announcements/:id', createDeleteHandler(db, TESTS.table));
}
