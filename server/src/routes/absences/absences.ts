import {
    absenceDecisionSchema,
    absenceFilterSchema,
    absencePatchSchema,
    absenceSchema,
    absenceTotalsFilterSchema,
    parseInput,
    pendingCountFilterSchema,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { buildPageSql } from '../../db/page';
import { refuseWrite } from '../../db/rows';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
    type RowResource,
} from '../../http/rowHandlers';

const SELECT_ABSENCES = `
    select id, student_id as "studentId", date, lesson_no as "lessonNo", subject_id as "subjectId",
        subject_name as "subjectName", status, decided_by as "decidedBy"
    from absences`;

/** What was recorded in a class, and what its present students brought from another class this year. */
function buildClassCondition(classIdSql: string): string {
    return `(class_id = ${classIdSql} or (
        student_id = any(array(select student_id from list_class_transfers(${classIdSql})))
        and year_id = (select year_id from classes where id = ${classIdSql})
    ))`;
}

const SELECT_PENDING_COUNTS = `
    select c.id as "classId", c.name as "className",
        (select count(*) from absences where status = 'pending' and ${buildClassCondition('c.id')}) as "pendingCount"
    from classes c
    where c.class_teacher_id = $1 and c.year_id = any((select get_open_year_ids())::uuid[])
    order by c.name`;

// A student who has left the class stays listed while it holds absences of theirs.
const SELECT_TOTALS = `
    select s.id, s.full_name as "fullName", s.surname,
        count(*) filter (where a.status = 'excused') as excused,
        count(*) filter (where a.status = 'unexcused') as unexcused,
        count(*) filter (where a.status = 'pending') as pending
    from (
        select student_id, year_id,
            student_id in (select student_id from class_members where class_id = $1) as is_member
        from enrolments where class_id = $1 group by student_id, year_id
    ) e
    join students s on s.id = e.student_id
    join school_years y on y.id = e.year_id
    left join absences a on a.student_id = e.student_id and a.year_id = e.year_id
        and (e.is_member or a.class_id = $1)
        and coalesce(get_term(a.date, y.term_split) = $2, true)
    where e.is_member or a.id is not null
    group by s.id order by s.sort_key`;

const ABSENCES: RowResource = { table: 'absences', selectById: `${SELECT_ABSENCES} where id = $1` };

export function registerAbsenceRecordRoutes(router: Router, { db }: ServerContext): void {
    router.get('/absences', async (request, response) => {
        const query = parseInput(absenceFilterSchema, request.query);
        const filter = buildFilter({
            'student_id = ?': query.studentId,
            'year_id = ?': query.yearId,
            'subject_id = ?': query.subjectId,
            'date = ?': query.date,
            'status = ?': query.status,
            'id > ?': query.cursor,
            [buildClassCondition('?')]: query.classId,
        });
        const sql = `${SELECT_ABSENCES} where ${filter.condition}`;
        const order = 'date desc, "lessonNo"';
        // One student's or one class's list is bounded, so it is not paged.
        const json =
            query.studentId || query.classId
                ? await db.readList(request, `${sql} order by ${order}`, filter.params)
                : await db.readRow(request, buildPageSql(sql, order), filter.params);
        sendJson(response, json);
    });

    router.get('/absence-totals', async (request, response) => {
        const { classId, term } = parseInput(absenceTotalsFilterSchema, request.query);
        sendJson(response, await db.readList(request, SELECT_TOTALS, [classId, term]));
    });

    router.get('/pending-absence-counts', async (request, response) => {
        const { classTeacherId } = parseInput(pendingCountFilterSchema, request.query);
        sendJson(response, await db.readList(request, SELECT_PENDING_COUNTS, [classTeacherId]));
    });

    router.patch('/absences', async (request, response) => {
        const { ids, status } = parseInput(absenceDecisionSchema, request.body);
        const expectedCount = new Set(ids).size;
        await db.transact(request, async (transaction) => {
            const updated = await transaction.queryRows(
                'update absences set status = $2 where id = any($1) returning id',
                [ids, status],
            );
            if (updated.length < expectedCount) await refuseWrite(transaction, 'absences', ids);
        });
        response.status(204).end();
    });

    router.post('/absences', createInsertHandler(db, ABSENCES, absenceSchema));
    router.patch('/absences/:id', createUpdateHandler(db, ABSENCES, absencePatchSchema));
    router.delete('/absences/:id', createDeleteHandler(db, 'absences'));
}
