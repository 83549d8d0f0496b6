import {
    parseInput,
    subjectCopySchema,
    subjectFilterSchema,
    subjectPatchSchema,
    subjectSchema,
    type Subject,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { insertRow, lockRow, updateRow } from '../../db/rows';
import { getIdParam } from '../../http/request';
import { sendJson } from '../../http/response';
import { createDeleteHandler } from '../../http/rowHandlers';
import { requireSchoolAdmin } from './permissions';
import { GROUP_STUDENT_IDS, replaceRosters } from './rosters';

export const SELECT_SUBJECTS = `
    select s.id, s.school_id as "schoolId", c.year_id as "yearId", s.class_id as "classId",
        c.name as "className", s.name, s.teacher_id as "teacherId", t.full_name as "teacherName",
        s.whole_class as "wholeClass",
        case when s.whole_class then '{}' else ${GROUP_STUDENT_IDS} end as "studentIds"
    from subjects s
    join classes c on c.id = s.class_id
    left join staff t on t.id = s.teacher_id`;

const SELECT_SUBJECT = `${SELECT_SUBJECTS} where s.id = $1`;

// Groups are copied without their rosters, which name the other class's students.
const COPY_SUBJECTS = `
    insert into subjects (class_id, name, teacher_id, whole_class)
    select $1, s.name, t.id, s.whole_class
    from subjects s left join staff t on t.id = s.teacher_id and t.retired_at is null
    where s.class_id = $2
        and build_sort_key(s.name) not in (select build_sort_key(name) from subjects where class_id = $1)
    returning id`;

export function registerSubjectRoutes(router: Router, { db }: ServerContext): void {
    router.get('/subjects', async (request, response) => {
        const query = parseInput(subjectFilterSchema, request.query);
        const filter = buildFilter({
            's.school_id = ?': query.schoolId,
            'c.year_id = ?': query.yearId,
            'c.year_id = (select get_current_year_id(?))': query.currentYearOf,
            'c.class_teacher_id = ?': query.classTeacherId,
            's.class_id = ?': query.classId,
            's.teacher_id = ?': query.teacherId,
            's.id = any(array(select subject_id from subject_rosters where student_id = ?))':
                query.studentId,
        });
        const sql = `${SELECT_SUBJECTS} where ${filter.condition} order by c.name, s.name`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/subjects', async (request, response) => {
        const { studentIds = [], ...values } = parseInput(subjectSchema, request.body);
        const wholeClass = values.wholeClass ?? studentIds.length === 0;
        const subject = await db.transactOnce(request, async (transaction) => {
            const id = await insertRow(transaction, 'subjects', { ...values, wholeClass });
            if (!wholeClass) await replaceRosters(transaction, [{ subjectId: id, studentIds }]);
            return transaction.queryRow(SELECT_SUBJECT, [id]);
        });
        response.status(201).json(subject);
    });

    router.post('/subjects/copy', async (request, response) => {
        const { classId, sourceClassId } = parseInput(subjectCopySchema, request.body);
        const items = await db.transactOnce(request, async (transaction) => {
            await requireSchoolAdmin(transaction, 'classes', classId);
            await requireSchoolAdmin(transaction, 'classes', sourceClassId);
            const copies = await transaction.queryRows<{ id: string }>(COPY_SUBJECTS, [
                classId,
                sourceClassId,
            ]);
            return transaction.queryRows(
                `${SELECT_SUBJECTS} where s.id = any($1) order by s.name`,
                [copies.map(({ id }) => id)],
            );
        });
        response.status(201).json({ items });
    });

    router.patch('/subjects/:id', async (request, response) => {
        const id = getIdParam(request);
        const { studentIds, ...values } = parseInput(subjectPatchSchema, request.body);
        const subject = await db.transact(request, async (transaction) => {
            await lockRow(transaction, 'subjects', id);
            const current = await transaction.queryRow<Subject>(SELECT_SUBJECT, [id]);
            const wholeClass = values.wholeClass ?? (current.wholeClass && !studentIds?.length);
            await updateRow(transaction, 'subjects', id, { ...values, wholeClass });
            if (studentIds && !wholeClass)
                await replaceRosters(transaction, [{ subjectId: id, studentIds }]);
            return transaction.queryRow(SELECT_SUBJECT, [id]);
        });
        response.json(subject);
    });

    router.delete('/subjects/:id', createDeleteHandler(db, 'subjects'));
}
