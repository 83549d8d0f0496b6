import { parseInput, Refusal, timetableFilterSchema, type TimetableFilter } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';

function selectSchoolTimetable(yearIdSql: string): string {
    const classIds = `array(select id from classes where year_id = ${yearIdSql})`;
    // IS TRUE makes the class lists a hashed filter instead of one index look-up per student.
    return `
        select *, (select coalesce(json_agg(member), '[]') from (
            select subject.id as "subjectId", s.id as "studentId", s.full_name as "studentName"
            from subjects subject, lateral (
                select id, full_name, sort_key from students
                where id = any(array(select student_id from subject_students where subject_id = subject.id))
                order by id
            ) s
            where subject.class_id = any(${classIds}) and not subject.whole_class
                and (subject.class_id, s.id) in (
                    select class_id, student_id from class_members where class_id = any(${classIds})
                ) is true
            order by s.sort_key
        ) member) as "groupMembers"
        from get_school_timetable(${yearIdSql})`;
}

export const SELECT_BY_FILTER: Record<keyof TimetableFilter, string> = {
    studentId: 'select * from get_student_timetable($1)',
    teacherId: 'select * from get_teacher_timetable($1)',
    classId: 'select * from get_class_timetable($1)',
    yearId: selectSchoolTimetable('$1'),
    currentYearOf: selectSchoolTimetable('(select get_current_year_id($1))'),
};

export function registerTimetableReadRoute(router: Router, { db }: ServerContext): void {
    router.get('/timetable', async (request, response) => {
        const filters = Object.entries(parseInput(timetableFilterSchema, request.query));
        if (filters.length !== 1) throw new Refusal('malformed_request');
        const [[name, id]] = filters;
        const sql = SELECT_BY_FILTER[name as keyof TimetableFilter];
        sendJson(response, await db.readRow(request, sql, [id]));
    });
}
