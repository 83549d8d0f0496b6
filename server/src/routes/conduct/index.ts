import {
    behaviourBatchSchema,
    conductEntryPatchSchema,
    conductEntrySchema,
    conductFilterSchema,
    parseInput,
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

const ENTRY_COLUMNS = `
    e.id, e.student_id as "studentId", e.year_id as "yearId", e.kind, e.value, e.reason, e.date, e.term,
    e.issued_by as "issuedBy", (select full_name from staff where id = e.issued_by) as "issuerName"`;
const SELECT_ENTRIES = `select ${ENTRY_COLUMNS} from conduct_entries e`;

const INSERT_BEHAVIOUR_GRADES = `
    insert into conduct_entries as e (student_id, kind, term, value)
    select student_id, 'behaviourGrade', $2, $3 from unnest($1::uuid[]) student_id order by student_id
    on conflict do nothing
    returning ${ENTRY_COLUMNS}`;

const ENTRIES: RowResource = {
    table: 'conduct_entries',
    selectById: `${SELECT_ENTRIES} where e.id = $1`,
};

export function registerConductRoutes(router: Router, { db }: ServerContext): void {
    router.get('/conduct-entries', async (request, response) => {
        const query = parseInput(conductFilterSchema, request.query);
        const filter = buildFilter({
            'e.student_id = ?': query.studentId,
            'e.year_id = ?': query.yearId,
            '(e.student_id, e.year_id) in (select student_id, year_id from class_members where class_id = ?)':
                query.classId,
        });
        const sql = `${SELECT_ENTRIES} where ${filter.condition} order by e.date desc, e.created_at desc`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/conduct-entries/batch', async (request, response) => {
        const { studentIds, term, value } = parseInput(behaviourBatchSchema, request.body);
        const items = await db.transactOnce(request, (transaction) =>
            transaction.queryRows(INSERT_BEHAVIOUR_GRADES, [studentIds, term, value]),
        );
        response.status(201).json({ items });
    });

    router.post('/conduct-entries', createInsertHandler(db, ENTRIES, conductEntrySchema));
    router.patch('/conduct-entries/:id', createUpdateHandler(db, ENTRIES, conductEntryPatchSchema));
    router.delete('/conduct-entries/:id', createDeleteHandler(db, ENTRIES.table));
}
