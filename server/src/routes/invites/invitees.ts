import {
    guardianContactPatchSchema,
    guardianContactSchema,
    inviteeFilterSchema,
    parseInput,
    type InviteeFilter,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
    type RowResource,
} from '../../http/rowHandlers';

const PERSON_COLUMNS = 'id, full_name as "fullName", list_invitees(id) as invitees';
const SELECT_STUDENTS = `select 'student' as kind, surname, ${PERSON_COLUMNS} from students`;
const SELECT_STAFF = `select 'staff' as kind, null as surname, ${PERSON_COLUMNS} from staff`;

const CONTACTS: RowResource = {
    table: 'guardian_contacts',
    selectById: `select id, student_id as "studentId", full_name as "fullName", email
        from guardian_contacts where id = $1`,
};

const SELECT_FIRST_OWN_CLASS_ID = `(
    select c.id from classes c
    where c.class_teacher_id = $1 and c.year_id = get_current_year_id(c.school_id)
    order by c.name limit 1
)`;

function selectClassStudents(classIdSql: string): string {
    return `${SELECT_STUDENTS}
        where id in (select student_id from enrolments where class_id = ${classIdSql} and end_date is null)`;
}

function buildPeopleQuery(filter: InviteeFilter): { sql: string; id: string } {
    if ('studentId' in filter) {
        return { sql: `${SELECT_STUDENTS} where id = $1`, id: filter.studentId };
    }
    if ('staffId' in filter) return { sql: `${SELECT_STAFF} where id = $1`, id: filter.staffId };
    if ('classId' in filter) return { sql: selectClassStudents('$1'), id: filter.classId };
    if ('classTeacherId' in filter) {
        return { sql: selectClassStudents(SELECT_FIRST_OWN_CLASS_ID), id: filter.classTeacherId };
    }
    const sql = `${SELECT_STAFF} where school_id = $1 and retired_at is null`;
    return { sql, id: filter.schoolId };
}

export function registerInviteeRoutes(router: Router, { db }: ServerContext): void {
    router.get('/invitees', async (request, response) => {
        const { sql, id } = buildPeopleQuery(parseInput(inviteeFilterSchema, request.query));
        sendJson(response, await db.readList(request, `${sql} order by sort_key`, [id]));
    });

    router.post('/guardian-contacts', createInsertHandler(db, CONTACTS, guardianContactSchema));
    router.patch(
        '/guardian-contacts/:id',
        createUpdateHandler(db, CONTACTS, guardianContactPatchSchema),
    );
    router.delete('/guardian-contacts/:id', createDeleteHandler(db, CONTACTS.table));
}
