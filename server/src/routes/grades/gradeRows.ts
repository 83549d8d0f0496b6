import {
    gradeBatchSchema,
    gradeFilterSchema,
    gradeInputSchema,
    gradePatchSchema,
    parseInput,
    Refusal,
    type Grade,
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

const GRADE_COLUMNS = `
    g.id, g.student_id as "studentId", g.subject_id as "subjectId", g.value, g.kind, g.date,
    get_term(g.date, y.term_split) as term, g.note, g.created_by as "createdBy",
    g.created_at as "createdAt"`;

const SELECT_GRADES = `select ${GRADE_COLUMNS} from grades g join school_years y on y.id = g.year_id`;

const GRADES = { table: 'grades', selectById: `${SELECT_GRADES} where g.id = $1` };

// Selecting from subjects makes a hidden subject insert no rows.
const INSERT_GRADES = `
    with g as (
        insert into grades (subject_id, kind, date, note, student_id, value)
        select s.id, $2, $3, $4, entry.student_id, entry.value
        from subjects s, unnest($5::uuid[], $6::smallint[]) entry (student_id, value)
        where s.id = $1
        returning *
    )
    select ${GRADE_COLUMNS} from g join school_years y on y.id = g.year_id`;

async function insertGrades(
    transaction: Transaction,
    { subjectId, kind, date, note = '', entries }: GradeBatch,
): Promise<Grade[]> {
    const grades = await transaction.queryRows<Grade>(INSERT_GRADES, [
        subjectId,
        kind,
        date,
        note,
        entries.map(({ studentId }) => studentId),
        entries.map(({ value }) => value),
    ]);
    if (grades.length === 0) throw new Refusal('not_found');
    return grades;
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
        const [grade] = await db.transactOnce(request, (transaction) =>
            insertGrades(transaction, { ...details, entries: [{ studentId, value }] }),
        );
        response.status(201).json(grade);
    });

    router.post('/grades/batch', async (request, response) => {
        const batch = parseInput(gradeBatchSchema, request.body);
        const items = await db.transactOnce(request, (transaction) =>
            insertGrades(transaction, batch),
        );
        response.status(201).json({ items });
    });

    router.patch('/grades/:id', createUpdateHandler(db, GRADES, gradePatchSchema));
    router.delete('/grades/:id', createDeleteHandler(db, 'grades'));
}
