import { subjectFilterSchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';

const SELECT_SUBJECTS = `
    select s.id, s.school_id as "schoolId", c.year_id as "yearId", s.class_id as "classId",
        c.name as "className", s.name, s.teacher_id as "teacherId", t.full_name as "teacherName",
        s.whole_class as "wholeClass"
    from subjects s
    join classes c on c.id = s.class_id
    left join staff t on t.id = s.teacher_id`;

export function registerSubjectRoutes(router: Router, { db }: ServerContext): void {
    router.get('/subjects', async (request, response) => {
        const query = parseInput(subjectFilterSchema, request.query);
        const filter = buildFilter({
            's.school_id = ?': query.schoolId,
            'c.year_id = ?': query.yearId,
            's.class_id = ?': query.classId,
            's.teacher_id = ?': query.teacherId,
        });
        const sql = `${SELECT_SUBJECTS} where ${filter.condition} order by c.name, s.name`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });
}
