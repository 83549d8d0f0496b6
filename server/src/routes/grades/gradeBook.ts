import { gradeBookQuerySchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import { buildRecordSources, buildStaffNamesSql, RECORD_COLUMNS } from './recordsSql';

// IS TRUE makes the roster a hashed filter instead of one index look-up per student.
const IS_IN_BOOK = `
    subject_id = any(book.subject_ids) and student_id in (select unnest(book.student_ids)) is true`;

const SELECT_GRADE_BOOK = `
    select book.subject, book.students, ${RECORD_COLUMNS}, ${buildStaffNamesSql()} as "staffNames"
    from get_grade_book_roster($1) book, ${buildRecordSources(IS_IN_BOOK, { studentId: 'student_id' })}`;

export function registerGradeBookRoutes(router: Router, { db }: ServerContext): void {
    router.get('/grade-book', async (request, response) => {
        const { subjectId } = parseInput(gradeBookQuerySchema, request.query);
        sendJson(response, await db.readRow(request, SELECT_GRADE_BOOK, [subjectId]));
    });
}
