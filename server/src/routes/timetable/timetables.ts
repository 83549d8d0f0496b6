import { parseInput, Refusal, timetableFilterSchema, type TimetableFilter } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import { GROUP_STUDENT_IDS } from '../school/rosters';

function selectSchoolTimetable(yearIdSql: string): string {
    return `
        select *, (select coalesce(json_agg(member), '[]') from (
            select s.id as "subjectId", student.id as "studentId", student.full_name as "studentName"
            from subjects s, lateral (
                select id, full_name, sort_key from students
                where school_id = s.school_id and id = any(${GROUP_STUDENT_IDS}) order by id
            ) student
            where s.class_id = any(array(select id from classes where year_id = ${yearIdSql}))
                and not s.whole_class
            order by student.sort_key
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
