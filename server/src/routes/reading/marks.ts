import {
    parseInput,
    readingMarkFilterSchema,
    readingMarkPatchSchema,
    readingMarkSchema,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';
import { createDeleteHandler, createUpdateHandler, type RowResource } from '../../http/rowHandlers';

const MARK_COLUMNS = 'id, item_id as "itemId", student_id as "studentId", read';
const SELECT_MARKS = `select ${MARK_COLUMNS} from reading_marks`;

const UPSERT_MARK = `
    insert into reading_marks (item_id, student_id, read) values ($1, $2, $3)
    on conflict (student_id, item_id) do update set read = excluded.read
    returning ${MARK_COLUMNS}`;

const MARKS: RowResource = { table: 'reading_marks', selectById: `${SELECT_MARKS} where id = $1` };

export function registerReadingMarkRoutes(router: Router, { db }: ServerContext): void {
    router.get('/reading-marks', async (request, response) => {
        const query = parseInput(readingMarkFilterSchema, request.query);
        const filter = buildFilter({
            'student_id = ?': query.studentId,
            'class_id = ?': query.classId,
            'item_id = ?': query.itemId,
            'item_id = any(array(select id from reading_items where subject_id = ?))':
                query.subjectId,
        });
        const sql = `${SELECT_MARKS} where ${filter.condition}`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/reading-marks', async (request, response) => {
        const { itemId, studentId, read } = parseInput(readingMarkSchema, request.body);
        const mark = await db.transact(request, (transaction) =>
            transaction.queryRow(UPSERT_MARK, [itemId, studentId, read]),
        );
        response.status(201).json(mark);
    });

    router.patch('/reading-marks/:id', createUpdateHandler(db, MARKS, readingMarkPatchSchema));
    router.delete('/reading-marks/:id', createDeleteHandler(db, MARKS.table));
}
