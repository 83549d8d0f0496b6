import { expect, test } from 'vitest';
import { createEmptySchool, createSchool, createStaffUser } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

test('an admin adds a teacher who has no login yet', async () => {
    const { admin } = await createEmptySchool(backend);
    expect(await admin.post('/staff', { fullName: 'Vera Lukić', role: 'teacher' })).toMatchObject({
        status: 201,
        body: { profileId: null, retired: false },
    });
});

test("retiring a teacher leaves this year's subjects without a teacher", async () => {
    const { admin, teacher, classId } = await createSchool(backend);
    await admin.patch(`/staff/${teacher.staffId}`, { retired: true });
    expect((await admin.get(`/subjects?classId=${classId}`)).body.items).toMatchObject([
        { teacherId: null },
    ]);
});

test("a retired teacher stays on last year's class", async () => {
    const { admin, formerTeacher, previousYearId } = await createSchool(backend);
    expect(
        (await admin.patch(`/staff/${formerTeacher.staffId}`, { retired: true })).body.retired,
    ).toBe(true);
    const { body } = await admin.get(`/classes?yearId=${previousYearId}`);
    expect(body.items).toMatchObject([{ classTeacherName: 'Zoran Vuković' }]);
});

test('a retired teacher cannot be assigned', async () => {
    const { admin, formerTeacher, subjectId, classId } = await createSchool(backend);
    const { staffId } = formerTeacher;
    await admin.patch(`/staff/${staffId}`, { retired: true });
    expect(
        (await admin.patch(`/subjects/${subjectId}`, { teacherId: staffId })).body,
    ).toMatchObject({ code: 'teacher_retired', field: 'teacherId' });
    expect(
        (await admin.patch(`/classes/${classId}`, { classTeacherId: staffId })).body,
    ).toMatchObject({ code: 'teacher_retired', field: 'classTeacherId' });
});

test('an admin cannot retire, demote or delete their own record', async () => {
    const { admin } = await createEmptySchool(backend);
    const path = `/staff/${admin.staffId}`;
    const responses = [
        await admin.patch(path, { retired: true }),
        await admin.patch(path, { role: 'teacher' }),
        await admin.delete(path),
    ];
    expect(responses.map(({ status }) => status)).toEqual([422, 422, 422]);
});

test('one of two admins who retire each other at once remains', async () => {
    const { admin, schoolId } = await createEmptySchool(backend);
    const secondAdmin = await createStaffUser(backend, schoolId, 'admin', 'Vera Lukić');
    const responses = await Promise.all([
        admin.patch(`/staff/${secondAdmin.staffId}`, { retired: true }),
        secondAdmin.patch(`/staff/${admin.staffId}`, { retired: true }),
    ]);
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('a teacher with subjects cannot be deleted', async () => {
    const { admin, teacher } = await createSchool(backend);
    expect((await admin.delete(`/staff/${teacher.staffId}`)).body.message).toContain('subjects');
});
