import {
    getDefaultSurname,
    parseInput,
    studentFilterSchema,
    studentLeavingSchema,
    studentPatchSchema,
    studentSchema,
    type Student,
    type StudentInput,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { insertRow, lockRow, updateRow } from '../../db/rows';
import type { Transaction } from '../../db/transaction';
import { getIdParam } from '../../http/request';
import { sendJson } from '../../http/response';
import { createDeleteHandler } from '../../http/rowHandlers';
import { requireSchoolAdmin } from './permissions';

export const SELECT_STUDENTS = `
    select s.id, s.school_id as "schoolId", c.id as "classId", c.name as "className",
        s.full_name as "fullName", s.surname, s.birth_date as "birthDate",
        s.student_no as "studentNo", s.programme, s.profile_id as "profileId"
    from students s
    left join enrolments e on e.school_id = s.school_id and e.student_id = s.id and e.end_date is null
    left join classes c on c.school_id = s.school_id and c.id = e.class_id`;

const SELECT_STUDENT = `${SELECT_STUDENTS} where s.id = $1`;

const SELECT_STUDENT_DETAILS = `
    select student.*, array(
        select json_build_object(
            'id', e.id, 'classId', c.id, 'className', c.name, 'yearId', y.id, 'yearLabel', y.label,
            'startDate', e.start_date, 'endDate', e.end_date, 'endReason', e.end_reason
        )
        from enrolments e
        join classes c on c.id = e.class_id
        join school_years y on y.id = e.year_id
        where e.student_id = student.id
        order by e.end_date desc nulls first, e.start_date desc
    ) as enrolments
    from (${SELECT_STUDENT}) student`;

async function enrolStudent(
    transaction: Transaction,
    studentId: string,
    classId: string,
): Promise<void> {
    await transaction.queryRows('select enrol_students($1, $2)', [[studentId], [classId]]);
}

/** Without `patch.surname`, the stored surname is kept as long as the name still contains it. */
function resolveSurname(current: Student, patch: Partial<StudentInput>): string {
    const fullName = patch.fullName ?? current.fullName;
    const isStillValid =
        fullName === current.fullName || ` ${fullName} `.includes(` ${current.surname} `);
    if (patch.surname === undefined && isStillValid) return current.surname;
    return patch.surname || getDefaultSurname(fullName);
}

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

    router.get('/students/:id', async (request, response) => {
        sendJson(
            response,
            await db.readRow(request, SELECT_STUDENT_DETAILS, [getIdParam(request)]),
        );
    });

    router.post('/students', async (request, response) => {
        const { classId, ...values } = parseInput(studentSchema, request.body);
        const surname = values.surname || getDefaultSurname(values.fullName);
        const student = await db.transactOnce(request, async (transaction) => {
            const schoolId = await requireSchoolAdmin(transaction, 'classes', classId);
            const id = await insertRow(transaction, 'students', { ...values, surname, schoolId });
            await enrolStudent(transaction, id, classId);
            return transaction.queryRow(SELECT_STUDENT, [id]);
        });
        response.status(201).json(student);
    });

    router.patch('/students/:id', async (request, response) => {
        const id = getIdParam(request);
        const { classId, ...values } = parseInput(studentPatchSchema, request.body);
        const student = await db.transact(request, async (transaction) => {
            await lockRow(transaction, 'students', id);
            const current = await transaction.queryRow<Student>(SELECT_STUDENT, [id]);
            const surname = resolveSurname(current, values);
            await updateRow(transaction, 'students', id, { ...values, surname });
            if (classId && classId !== current.classId)
                await enrolStudent(transaction, id, classId);
            return transaction.queryRow(SELECT_STUDENT, [id]);
        });
        response.json(student);
    });

    router.post('/students/:id/leave', async (request, response) => {
        const id = getIdParam(request);
        const { date } = parseInput(studentLeavingSchema, request.body);
        const student = await db.transactOnce(request, async (transaction) => {
            await lockRow(transaction, 'students', id);
            await transaction.queryRows('select record_student_leaving($1, $2)', [id, date]);
            return transaction.queryRow(SELECT_STUDENT, [id]);
        });
        response.json(student);
    });

    router.delete('/students/:id', createDeleteHandler(db, 'students'));
}
