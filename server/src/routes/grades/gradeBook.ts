import { gradeBookQuerySchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import { buildRecordCtes, RECORD_COLUMNS, SELECT_AUTHOR_IDS } from './recordsSql';

// IS TRUE makes the roster a hashed filter instead of one index look-up per student.
const IS_IN_BOOK = `
    subject_id in (select id from same_name_subjects) and student_id in (select id from roster) is true`;

// same_name_subjects is empty unless the caller teaches the class or administers its school.
const SELECT_GRADE_BOOK = `
    with roster as (
        select id, full_name as "fullName", surname from students
        where id = any(array(select student_id from subject_rosters where subject_id = $1))
        order by sort_key
    ),
    subject as (
        select s.id, s.name, s.school_id as "schoolId", s.whole_class as "wholeClass",
            c.year_id as "yearId", c.id as "classId", c.name as "className",
            t.id as "teacherId", t.full_name as "teacherName",
            array(select id from roster where not s.whole_class) as "studentIds"
        from subjects s join classes c on c.id = s.class_id left join staff t on t.id = s.teacher_id
        where s.id = $1
    ),
    same_name_subjects as (
        select k.id from subject, list_class_subject_keys(subject."classId") k
        where k.key = build_sort_key(subject.name)
    ),
    ${buildRecordCtes(IS_IN_BOOK, 'student_id as "studentId"')}
    select to_json(subject) as subject, ${RECORD_COLUMNS},
        (select coalesce(json_agg(roster), '[]') from roster) as students,
        (select coalesce(json_object_agg(id, full_name), '{}') from staff
            where id = any(array(${SELECT_AUTHOR_IDS}))) as "staffNames"
    from subject where exists (select from same_name_subjects)`;

export function registerGradeBookRoutes(router: Router, { db }: ServerContext): void {
    router.get('/grade-book', async (request, response) => {
        const { subjectId } = parseInput(gradeBookQuerySchema, request.query);
        sendJson(response, await db.readRow(request, SELECT_GRADE_BOOK, [subjectId]));
    });
}
