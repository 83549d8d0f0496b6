import {
    classFilterSchema,
    classPatchSchema,
    classSchema,
    parseInput,
    schoolQuerySchema,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
    type RowResource,
} from '../../http/rowHandlers';

const SELECT_CLASSES = `
    select c.id, c.school_id as "schoolId", c.year_id as "yearId", c.name,
        c.class_teacher_id as "classTeacherId", t.full_name as "classTeacherName"
    from classes c left join staff t on t.id = c.class_teacher_id`;

const CLASSES: RowResource = { table: 'classes', selectById: `${SELECT_CLASSES} where c.id = $1` };

const SELECT_CLASS_SUMMARIES = `
    select class.*, members.*,
        (select count(*) from subjects where class_id = class.id) as "subjectCount",
        (select count(*) from timetable_slots where class_id = class.id) as "lessonCount",
        array(
            select name from subjects where class_id = class.id and teacher_id is null order by name
        ) as "unassignedSubjectNames"
    from (${SELECT_CLASSES}) class
    cross join lateral (
        select count(*) as "studentCount", count(guardian.found) as "joinedFamilyCount",
            count(coalesce(guardian.found, invite.found)) as "invitedFamilyCount"
        from class_members m
        left join lateral (
            select true as found from guardianships where student_id = m.student_id limit 1
        ) guardian on true
        left join lateral (
            select true as found from invite_codes where student_id = m.student_id and role = 'parent' limit 1
        ) invite on true
        where m.class_id = class.id
    ) members
    where class."schoolId" = $1 and $1 = any((select get_admin_school_ids())::uuid[])
    order by class.name`;

export function registerClassRoutes(router: Router, { db }: ServerContext): void {
    router.get('/classes', async (request, response) => {
        const query = parseInput(classFilterSchema, request.query);
        const filter = buildFilter({
            'c.school_id = ?': query.schoolId,
            'c.year_id = ?': query.yearId,
        });
        const sql = `${SELECT_CLASSES} where ${filter.condition} order by c.name`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.get('/class-summaries', async (request, response) => {
        const { schoolId } = parseInput(schoolQuerySchema.required(), request.query);
        sendJson(response, await db.readList(request, SELECT_CLASS_SUMMARIES, [schoolId]));
    });

    router.post('/classes', createInsertHandler(db, CLASSES, classSchema));
    router.patch('/classes/:id', createUpdateHandler(db, CLASSES, classPatchSchema));
    router.delete('/classes/:id', createDeleteHandler(db, CLASSES.table));
}
