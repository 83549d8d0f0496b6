import {
    gradeBatchSchema,
    gradeFilterSchema,
    gradeInputSchema,
    gradePatchSchema,
    parseInput,
    type GradeBatch,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { buildPageSql } from '../../db/page';
import type { Transaction } from '../../db/transaction';
import { getIdParam } from '../../http/request';
import { sendJson } from '../../http/response';
import { createDeleteHandler, createUpdateHandler } from '../../http/rowHandlers';

const SELECT_GRADES = `
    select g.id, g.student_id as "studentId", g.subject_id as "subjectId", g.value, g.kind, g.date,
        get_term(g.date, y.term_split) as term, g.note, g.created_by as "createdBy",
        g.created_at as "createdAt"
    from grades g join school_years y on y.id = g.year_id`;

const GRADES = { table: 'grades', selectById: `${SELECT_GRADES} where g.id = $1` };

/** Returns the ids of the new grades. */
async function addGrades(
    transaction: Transaction,
    { subjectId, kind, date, note = '', entries }: GradeBatch,
): Promise<string[]> {
    const rows = await transaction.queryRows<{ id: string }>(
        'select add_grades($1, $2, $3, $4, $5, $6) as id',
        [
            subjectId,
            kind,
            date,
            note,
            entries.map(({ studentId }) => studentId),
            entries.map(({ value }) => value),
        ],
    );
    return rows.map(({ id }) => id);
}

export function registerGradeRowRoutes(router: Router, { db }: ServerContext): void {
    router.get('/grades', async (request, response) => {
        const query = parseInput(gradeFilterSchema, request.query);
        const filter = buildFilter({
            'g.student_id = ?': query.studentId,
            'g.subject_id = ?': query.subjectId,
            'g.class_id = ?': query.classId,
            'g.year_id = ?': query.yearId,
            'g.id > ?': query.cursor,
        });
        const sql = buildPageSql(`${SELECT_GRADES} where ${filter.condition}`, 'date, "createdAt"');
        sendJson(response, await db.readRow(request, sql, filter.params));
    });

    router.get('/grades/:id', async (request, response) => {
        sendJson(response, await db.readRow(request, GRADES.selectById, [getIdParam(request)]));
    });

    router.post('/grades', async (request, response) => {
        const { studentId, value, ...details } = parseInput(gradeInputSchema, request.body);
        const grade = await db.transactOnce(request, async (transaction) => {
            const [id] = await addGrades(transaction, {
                ...details,
                entries: [{ studentId, value }],
            });
            return transaction.queryRow(GRADES.selectById, [id]);
        });
        response.status(201).json(grade);
    });

    router.post('/grades/batch', async (request, response) => {
        const batch = parseInput(gradeBatchSchema, request.body);
        const ids = await db.transactOnce(request, (transaction) => addGrades(transaction, batch));
        response.status(201).json({ ids });
    });

    router.patch('/grades/:id', createUpdateHandler(db, GRADES, gradePatchSchema));
    router.delete('/grades/:id', createDeleteHandler(db, 'grades'));
}
