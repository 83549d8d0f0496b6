import { gradeViewSchema, parseInput, studentGradesQuerySchema } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import { buildRecordCtes, RECORD_COLUMNS, SELECT_AUTHOR_IDS } from './recordsSql';

const EXTRA_GRADE_COLUMNS = 'subject_id as "subjectId", created_at as "createdAt"';

const SELECT_STUDENT_GRADES = `
    with ${buildRecordCtes('student_id = $1 and year_id = $2', EXTRA_GRADE_COLUMNS)},
    enrolment_rows as (select class_id, year_id, end_reason from enrolments where student_id = $1),
    subject_rows as (
        select id, name, key, teacher_id as "teacherId",
            class_id = any(array(
                select class_id from enrolment_rows where end_reason is distinct from 'moved'
            )) and (whole_class or id = any(array(
                select subject_id from subject_students where student_id = $1
            ))) as "isTaken"
        from subjects
        where class_id = any(array(select class_id from enrolment_rows where year_id = $2))
    )
    select ${RECORD_COLUMNS},
        array(select distinct year_id from enrolment_rows) as "yearIds",
        (select coalesce(json_agg(subject_rows), '[]') from subject_rows) as subjects,
        (select coalesce(json_object_agg(id, full_name), '{}') from staff where id = any(array(
            ${SELECT_AUTHOR_IDS} union select "teacherId" from subject_rows
        ))) as "staffNames",
        (select coalesce(json_object_agg(subject_id, seen_until), '{}')
            from grade_views where student_id = $1) as "seenUntil"
    where exists (select from enrolment_rows where year_id = $2)`;

const UPSERT_GRADE_VIEW = `
    insert into grade_views (student_id, subject_id, seen_until) values ($1, $2, least($3, now()))
    on conflict (profile_id, student_id, subject_id)
    do update set seen_until = greatest(grade_views.seen_until, excluded.seen_until)`;

export function registerStudentGradesRoutes(router: Router, { db }: ServerContext): void {
    router.get('/student-grades', async (request, response) => {
        const { studentId, yearId } = parseInput(studentGradesQuerySchema, request.query);
        sendJson(response, await db.readRow(request, SELECT_STUDENT_GRADES, [studentId, yearId]));
    });

    router.put('/grade-views', async (request, response) => {
        const { studentId, subjectId, seenUntil } = parseInput(gradeViewSchema, request.body);
        await db.transact(request, (transaction) =>
            transaction.queryRows(UPSERT_GRADE_VIEW, [studentId, subjectId, seenUntil]),
        );
        response.status(204).end();
    });
}
