import { classGradesQuerySchema, parseInput } from '@zvono/contract';
import type { Request, Router } from 'express';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { sendJson } from '../../http/response';

const SELECT_CLASS_GRADES = `
    with class as (
        select c.name, y.term_split from classes c join school_years y on y.id = c.year_id
        where c.id = $1 and (
            c.id = any((select get_taught_class_ids())::uuid[])
            or c.school_id = any((select get_admin_school_ids())::uuid[])
        )
    ),
    members as (
        select id, full_name, surname, sort_key from students
        where id = any(array(select student_id from class_members where class_id = $1))
    ),
    subject_keys as (select * from list_class_subject_keys($1)),
    subject_cells as (
        select g.student_id, g.subject_id, array_agg(g.value) as grade_values
        from grades g
        where g.subject_id = any(array(select id from subject_keys))
            and ($2 = 'year' or get_term(g.date, (select term_split from class)) = 1)
        group by 1, 2
    ),
    grade_cells as (
        select c.student_id, k.key, concat_arrays(c.grade_values) as grade_values
        from subject_cells c join subject_keys k on k.id = c.subject_id
        where c.student_id = any(array(select id from members)) is true
        group by 1, 2
    ),
    final_cells as (
        select distinct on (f.student_id, k.key) f.student_id, k.key, f.value
        from final_grades f join subject_keys k on k.id = f.subject_id
        where f.student_id = any(array(select id from members)) and f.period = $2
        order by f.student_id, k.key, f.created_at desc
    ),
    subject_rows as (
        select key, min(name) as name from subject_keys
        where id = any(array(select id from subjects where class_id = $1))
            or key in (select key from grade_cells union select key from final_cells)
        group by key order by key collate serbian
    ),
    student_rows as (
        select m.id, m.full_name as "fullName", m.surname,
            coalesce(g.cells, '{}') as "gradeValues", coalesce(f.cells, '{}') as "finalValues"
        from members m
        left join (
            select student_id, json_object_agg(key, grade_values) as cells from grade_cells group by 1
        ) g on g.student_id = m.id
        left join (
            select student_id, json_object_agg(key, value) as cells from final_cells group by 1
        ) f on f.student_id = m.id
        order by m.sort_key
    )
    select name as "className",
        (select coalesce(json_agg(subject_rows), '[]') from subject_rows) as subjects,
        (select coalesce(json_agg(student_rows), '[]') from student_rows) as students
    from class`;

/** The ClassGrades that the request's query string selects, as JSON text. */
export function readClassGrades(db: Database, request: Request): Promise<string> {
    const { classId, period } = parseInput(classGradesQuerySchema, request.query);
    return db.readRow(request, SELECT_CLASS_GRADES, [classId, period]);
}

export function registerClassGradesRoutes(router: Router, { db }: ServerContext): void {
    router.get('/class-grades', async (request, response) => {
        sendJson(response, await readClassGrades(db, request));
    });
}
