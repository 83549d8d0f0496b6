import { addDays } from '@zvono/contract';
import { createCredentials, issueCode, runCreateSchool } from './accounts';
import { createApiClient } from './apiClient';
import type { Backend } from './database';
import { getToday } from './school';

async function redeemCode({ url }: Backend, code: string) {
    const { body } = await createApiClient(url).post('/auth/redeem-code', {
        code,
        ...createCredentials(),
    });
    return { ...createApiClient(url, body.token), profileId: body.account.id };
}

/** Runs school:create and signs the new school's admin in. */
export async function createSchoolAdmin(backend: Backend, schoolName: string) {
    const entry = ['--import', 'tsx', 'server/src/create-school.ts'];
    const options = {
        name: schoolName,
        type: 'secondary',
        'admin-name': 'Gordana Simić',
        'admin-email': 'admin@example.org',
    };
    return redeemCode(backend, await runCreateSchool(backend, entry, options));
}

export async function createRow(user, path, values) {
    const { status, body } = await user.post(path, values);
    if (status !== 201) throw new Error(`POST ${path} responded with ${status}: ${body.code}`);
    return body.id;
}

export function buildYear(label, dayOffset) {
    const [startDate, termSplit, endDate] = [0, 150, 300].map((day) =>
        addDays(getToday(), dayOffset + day),
    );
    return { label, startDate, termSplit, endDate };
}

export function buildStudent(classId, fullName, studentNo) {
    return { classId, fullName, birthDate: '2010-03-04', studentNo, programme: 'General' };
}

/** Sets a school up as a client that knows only the data model: nothing touches the database. */
export async function createSchoolThroughApi(backend: Backend) {
    const admin = await createSchoolAdmin(backend, 'Riverside');
    const [{ schoolId }] = (await admin.get('/account')).body.memberships;
    const yearId = await createRow(admin, '/school-years', buildYear('This year', -100));
    const teacherId = await createRow(admin, '/staff', {
        fullName: 'Marko Savić',
        role: 'teacher',
    });
    const classId = await createRow(admin, '/classes', {
        yearId,
        name: 'II-3',
        classTeacherId: teacherId,
    });
    const subjectId = await createRow(admin, '/subjects', {
        classId,
        name: 'Mathematics',
        teacherId,
    });
    const studentId = await createRow(admin, '/students', buildStudent(classId, 'Ana Kovač', '1'));
    const siblingId = await createRow(admin, '/students', buildStudent(classId, 'Iva Kovač', '2'));
    const teacher = await redeemCode(
        backend,
        await issueCode(admin, { role: 'teacher', staffId: teacherId }),
    );
    const parent = await redeemCode(backend, await issueCode(admin, { role: 'parent', studentId }));
    const student = await redeemCode(
        backend,
        await issueCode(admin, { role: 'student', studentId }),
    );
    const activityId = await createRow(admin, '/activities', { name: 'Choir' });
    const itemId = await createRow(teacher, '/reading-items', { subjectId, title: 'Elements' });
    const participantIds = [teacher.profileId, parent.profileId];
    const conversationId = await createRow(parent, '/conversations', {
        studentId,
        participantIds,
        subject: 'Trip',
    });
    return {
        admin,
        teacher,
        parent,
        student,
        schoolId,
        yearId,
        teacherId,
        classId,
        subjectId,
        studentId,
        siblingId,
        activityId,
        itemId,
        participantIds,
        conversationId,
    };
}
