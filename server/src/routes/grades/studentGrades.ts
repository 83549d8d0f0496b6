import { gradeViewSchema, parseInput, studentGradesQuerySchema } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import { buildRecordSources, buildStaffNamesSql, RECORD_COLUMNS } from './recordsSql';

const RECORD_SOURCES = buildRecordSources('student_id = $1 and year_id = $2', {
    subjectId: 'subject_id',
    createdAt: 'created_at',
});

const SELECT_STUDENT_GRADES = `
    select ${RECORD_COLUMNS}, enrolled.year_ids as "yearIds", subject_list.items as subjects,
        ${buildStaffNamesSql('subject_list.teacher_ids')} as "staffNames",
        (select coalesce(json_object_agg(subject_id, seen_until), '{}')
            from grade_views where student_id = $1) as "seenUntil"
    from (
        select array_agg(distinct year_id) as year_ids,
            array_agg(class_id) filter (where year_id = $2) as class_ids,
            array_agg(class_id) filter (where end_reason is distinct from 'moved') as last_class_ids
        from enrolments where student_id = $1 having bool_or(year_id = $2)
    ) enrolled,
    lateral (
        select coalesce(json_agg(item), '[]') as items, array_agg("teacherId") as teacher_ids from (
            select id, name, key, teacher_id as "teacherId",
                class_id = any(enrolled.last_class_ids) and (whole_class or id = any(array(
                    select subject_id from subject_students where student_id = $1
                ))) as "isTaken"
            from subjects where class_id = any(enrolled.class_ids)
        ) item
    ) subject_list,
    ${RECORD_SOURCES}`;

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
