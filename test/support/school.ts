import { randomUUID } from 'node:crypto';
import { addDays, getDefaultSurname, getSchoolClock } from '@zvono/contract';
import { hashSecret } from '../../server/src/http/tokens';
import { hashPassword } from '../../server/src/routes/accounts/passwords';
import { createApiClient } from './apiClient';
import type { Backend } from './database';

const password = randomUUID();
const passwordHash = hashPassword(password);

export function getToday() {
    return getSchoolClock('Europe/Sarajevo', new Date()).date;
}

/** A signed-in login without memberships. Its get, post, put, patch and delete call the API. */
export async function createUser({ url, database }: Backend, fullName: string) {
    const email = `${randomUUID().slice(0, 13)}@example.org`;
    const token = randomUUID();
    const profileId = await database.insertRow('profiles', {
        fullName,
        email,
        passwordHash: await passwordHash,
    });
    await database.insertRow('sessions', {
        profileId,
        tokenHash: hashSecret(token),
        expiresAt: addDays(getToday(), 30),
    });
    return { profileId, fullName, email, password, token, ...createApiClient(url, token) };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export async function createStaffUser(
    backend: Backend,
    schoolId: string,
    role: 'teacher' | 'admin',
    fullName: string,
) {
    const user = await createUser(backend, fullName);
    const staffId = await backend.database.insertRow('staff', {
        schoolId,
        role,
        fullName,
        profileId: user.profileId,
    });
    return { ...user, staffId };
}

export async function createEmptySchool(backend: Backend, name = 'Riverside Grammar School') {
    const schoolId = await backend.database.insertRow('schools', { name, type: 'secondary' });
    return { schoolId, admin: await createStaffUser(backend, schoolId, 'admin', 'Gordana Simić') };
}

export async function createStudent({ database }: Backend, classId: string, fullName: string) {
    const [enrolment] = await database.queryRows(
        `select c.school_id as "schoolId", c.year_id as "yearId", y.start_date as "startDate"
         from classes c join school_years y on y.id = c.year_id where c.id = $1`,
        [classId],
    );
    const studentId = await database.insertRow('students', {
        schoolId: enrolment.schoolId,
        fullName,
        surname: getDefaultSurname(fullName),
        birthDate: '2010-03-04',
        studentNo: randomUUID().slice(0, 8),
        programme: 'General programme',
    });
    await database.insertRow('enrolments', { ...enrolment, studentId, classId });
    return studentId;
}

export async function addGuardianship({ database }: Backend, parent: TestUser, studentId: string) {
    await database.queryRows(
        `insert into guardianships (school_id, student_id, parent_profile_id)
         select school_id, id, $2 from students where id = $1`,
        [studentId, parent.profileId],
    );
}

export async function createParent(backend: Backend, studentId: string, fullName: string) {
    const parent = await createUser(backend, fullName);
    await addGuardianship(backend, parent, studentId);
    return parent;
}

/**
 * A school whose year began 100 days ago and whose second term begins in 50 days.
 * - II-3 (`classId`): `classTeacher`; Mathematics (`subjectId`) taught by `teacher`; Ana
 *   (`studentId`, with the logins `student` and `parent`); Luka (`classmateId`, `otherParent`).
 * - II-4 (`otherClassId`): `otherTeacher`, no students.
 * - Last year's I-3 (`previousClassId`): `formerTeacher` and Ana.
 * - `foreignAdmin` administers another school.
 */
export async function createSchool(backend: Backend) {
    const { insertRow, queryRows } = backend.database;
    const today = getToday();
    const { schoolId, admin } = await createEmptySchool(backend);
    const classTeacher = await createStaffUser(backend, schoolId, 'teacher', 'Jelena Ilić');
    const teacher = await createStaffUser(backend, schoolId, 'teacher', 'Marko Savić');
    const otherTeacher = await createStaffUser(backend, schoolId, 'teacher', 'Sanja Babić');
    const formerTeacher = await createStaffUser(backend, schoolId, 'teacher', 'Zoran Vuković');

    const year = {
        startDate: addDays(today, -100),
        termSplit: addDays(today, 50),
        endDate: addDays(today, 200),
    };
    const yearId = await insertRow('school_years', { schoolId, label: '2026/27', ...year });
    const classId = await insertRow('classes', {
        yearId,
        name: 'II-3',
        classTeacherId: classTeacher.staffId,
    });
    const otherClassId = await insertRow('classes', {
        yearId,
        name: 'II-4',
        classTeacherId: otherTeacher.staffId,
    });
    const subjectId = await insertRow('subjects', {
        classId,
        name: 'Mathematics',
        teacherId: teacher.staffId,
    });
    const studentId = await createStudent(backend, classId, 'Ana Kovač');
    const classmateId = await createStudent(backend, classId, 'Luka Babić');
    const student = await createUser(backend, 'Ana Kovač');
    await queryRows('update students set profile_id = $2 where id = $1', [
        studentId,
        student.profileId,
    ]);

    const previousYear = { startDate: addDays(today, -465), endDate: addDays(today, -165) };
    const previousYearId = await insertRow('school_years', {
        schoolId,
        label: '2025/26',
        termSplit: addDays(today, -315),
        ...previousYear,
    });
    const previousClassId = await insertRow('classes', {
        yearId: previousYearId,
        name: 'I-3',
        classTeacherId: formerTeacher.staffId,
    });
    await insertRow('enrolments', {
        schoolId,
        studentId,
        classId: previousClassId,
        yearId: previousYearId,
        endReason: 'promoted',
        ...previousYear,
    });

    return {
        today,
        schoolId,
        year,
        yearId,
        previousYearId,
        classId,
        otherClassId,
        previousClassId,
        subjectId,
        studentId,
        classmateId,
        admin,
        classTeacher,
        teacher,
        otherTeacher,
        formerTeacher,
        student,
        parent: await createParent(backend, studentId, 'Milica Kovač'),
        otherParent: await createParent(backend, classmateId, 'Petar Babić'),
        foreignAdmin: (await createEmptySchool(backend, 'Hillside School')).admin,
    };
}

export type TestSchool = Awaited<ReturnType<typeof createSchool>>;
