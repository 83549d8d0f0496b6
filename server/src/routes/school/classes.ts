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
    select class.*, members.*, class_subjects.*,
        (select count(*) from timetable_slots where class_id = class.id) as "lessonCount"
    from (${SELECT_CLASSES}) class
    cross join lateral (
        select count(*) as "subjectCount",
            coalesce(array_agg(name order by name) filter (where teacher_id is null), '{}') as "unassignedSubjectNames"
        from subjects where class_id = class.id
    ) class_subjects
    cross join lateral (
        select count(*) as "studentCount", count(*) filter (where has_guardian) as "joinedFamilyCount",
            count(*) filter (where has_guardian or has_invite) as "invitedFamilyCount"
        from (
            select student_id in (select student_id from guardianships where school_id = $1) as has_guardian,
                student_id in (select student_id from invite_codes where school_id = $1 and role = 'parent') as has_invite
            from class_members where class_id = class.id
        ) member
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
