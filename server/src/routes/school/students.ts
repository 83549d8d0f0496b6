import { studentFilterSchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';

const SELECT_STUDENTS = `
    select s.id, s.school_id as "schoolId", c.id as "classId", c.name as "className",
        s.full_name as "fullName", s.surname, s.birth_date as "birthDate",
        s.student_no as "studentNo", s.programme, s.profile_id as "profileId"
    from students s
    left join enrolments e on e.student_id = s.id and e.end_date is null
    left join classes c on c.id = e.class_id`;

export function registerStudentRoutes(router: Router, { db }: ServerContext): void {
    router.get('/students', async (request, response) => {
        const query = parseInput(studentFilterSchema, request.query);
        const filter = buildFilter({
            's.school_id = ?': query.schoolId,
            's.id in (select student_id from class_members where class_id = ?)': query.classId,
            's.id in (select student_id from subject_rosters where subject_id = ?)':
                query.subjectId,
        });
        const sql = `${SELECT_STUDENTS} where ${filter.condition} order by s.sort_key`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });
}
