import {
    attendanceFilterSchema,
    parseInput,
    rollCallSchema,
    rollLessonSchema,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';

const ROLL_CALL_COLUMNS =
    'id, subject_id as "subjectId", student_id as "studentId", date, lesson_no as "lessonNo"';

const SELECT_ROLL_CALLS = `
    select ${ROLL_CALL_COLUMNS}, case
        when class_id = any((select get_taught_class_ids())::uuid[])
            or school_id = any((select get_admin_school_ids())::uuid[])
        then absent_count
    end as "absentCount"
    from counted_roll_calls where school_id = $1 and date = $2 order by lesson_no`;

const SAVE_ROLL_CALL = `
    select ${ROLL_CALL_COLUMNS}, absent_count as "absentCount" from save_roll_call($1, $2, $3, $4, $5)`;

const SELECT_ROLL_SHEET = `
    select class_name as "className", subject_name as "subjectName", is_taken as "isTaken", students
    from get_roll_sheet($1, $2, $3, $4)`;

// A student who changed class that day is listed once, under the class of the last missed lesson.
const SELECT_ABSENT_STUDENTS = `
    select s.id, s.full_name as "fullName", count(*) as "lessonCount",
        (array_agg(a.class_id order by a.lesson_no desc))[1] as "classId"
    from absences a join students s on s.id = a.student_id
    where a.school_id = $1 and s.school_id = $1 and a.date = $2
    group by s.id order by s.sort_key`;

export function registerRollCallRoutes(router: Router, { db }: ServerContext): void {
    router.get('/roll-calls', async (request, response) => {
        const { schoolId, date } = parseInput(attendanceFilterSchema, request.query);
        sendJson(response, await db.readList(request, SELECT_ROLL_CALLS, [schoolId, date]));
    });

    router.get('/roll-sheet', async (request, response) => {
        const { subjectId, date, lessonNo, studentId } = parseInput(
            rollLessonSchema,
            request.query,
        );
        sendJson(
            response,
            await db.readRow(request, SELECT_ROLL_SHEET, [subjectId, date, lessonNo, studentId]),
        );
    });

    // Saving a roll replaces it, so a repeated request needs no idempotency key.
    router.post('/roll-calls', async (request, response) => {
        const { subjectId, date, lessonNo, studentId, absentStudentIds } = parseInput(
            rollCallSchema,
            request.body,
        );
        const params = [subjectId, date, lessonNo, studentId, absentStudentIds];
        const rollCall = await db.transact(request, (transaction) =>
            transaction.queryRow(SAVE_ROLL_CALL, params),
        );
        response.status(201).json(rollCall);
    });

    router.get('/attendance', async (request, response) => {
        const { schoolId, date } = parseInput(attendanceFilterSchema, request.query);
        sendJson(response, await db.readList(request, SELECT_ABSENT_STUDENTS, [schoolId, date]));
    });
}
