import { gradeBookQuerySchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import { buildRecordSources, RECORD_AUTHOR_IDS, RECORD_COLUMNS } from './recordsSql';

// IS TRUE makes the roster a hashed filter instead of one index look-up per student.
const IS_IN_BOOK = `
    subject_id = any(book.subject_ids) and student_id in (select unnest(book.student_ids)) is true`;

const RECORD_SOURCES = buildRecordSources({
    condition: IS_IN_BOOK,
    extraColumnsByField: { studentId: 'student_id' },
    gradeOrderClause: 'order by date, created_at',
});

const SELECT_GRADE_BOOK = `
    select book.subject, book.students, ${RECORD_COLUMNS},
        (select coalesce(json_object_agg(id, full_name), '{}') from staff
            where id = any(array(select distinct unnest(${RECORD_AUTHOR_IDS})))) as "staffNames"
    from get_grade_book_roster($1) book, ${RECORD_SOURCES}`;

export function registerGradeBookRoutes(router: Router, { db }: ServerContext): void {
    router.get('/grade-book', async (request, response) => {
        const { subjectId } = parseInput(gradeBookQuerySchema, request.query);
        sendJson(response, await db.readRow(request, SELECT_GRADE_BOOK, [subjectId]));
    });
}
