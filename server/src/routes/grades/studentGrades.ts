import { gradeViewSchema, parseInput, studentGradesQuerySchema } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import { buildRecordSources, RECORD_AUTHOR_IDS, RECORD_COLUMNS } from './recordsSql';

const RECORD_SOURCES = buildRecordSources({
    condition: 'student_id = $1 and year_id = $2',
    extraColumnsByField: { subjectId: 'subject_id', createdAt: 'created_at' },
});

const SELECT_STUDENT_GRADES = `
    select ${RECORD_COLUMNS}, context.year_ids as "yearIds", context.subjects,
        context.staff_names as "staffNames",
        (select coalesce(json_object_agg(subject_id, seen_until), '{}')
            from grade_views where student_id = $1) as "seenUntil"
    from ${RECORD_SOURCES}, get_student_grades_context($1, $2, ${RECORD_AUTHOR_IDS}) context`;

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
