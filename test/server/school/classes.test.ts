import { expect, test } from 'vitest';
import { createSchool, createStudent } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

test('a class needs only a year and a name', async () => {
    const { admin, yearId } = await createSchool(backend);
    expect(await admin.post('/classes', { yearId, name: 'I-1' })).toMatchObject({
        status: 201,
        body: { name: 'I-1', classTeacherId: null },
    });
});

test('a class name is unique in its year, whatever its case', async () => {
    const { admin, yearId } = await createSchool(backend);
    expect((await admin.post('/classes', { yearId, name: 'ii-3' })).body.code).toBe(
        'class_name_taken',
    );
});

test("another school's admin cannot add a class", async () => {
    const { foreignAdmin, yearId } = await createSchool(backend);
    expect((await foreignAdmin.post('/classes', { yearId, name: 'I-1' })).status).toBe(404);
});

test('a subject is for the whole class by default', async () => {
    const { admin, classId } = await createSchool(backend);
    expect(await admin.post('/subjects', { classId, name: 'Art' })).toMatchObject({
        status: 201,
        body: { wholeClass: true, teacherId: null, studentIds: [] },
    });
});

test('saving a roster replaces the previous one', async () => {
    const { admin, classId, studentId, classmateId } = await createSchool(backend);
    const created = await admin.post('/subjects', {
        classId,
        name: 'German',
        studentIds: [studentId],
    });
    const updated = await admin.patch(`/subjects/${created.body.id}`, {
        studentIds: [classmateId],
    });
    expect(created.body).toMatchObject({ wholeClass: false, studentIds: [studentId] });
    expect(updated.body).toMatchObject({ wholeClass: false, studentIds: [classmateId] });
});

test('a roster refuses a student of another class', async () => {
    const { admin, classId, otherClassId } = await createSchool(backend);
    const studentIds = [await createStudent(backend, otherClassId, 'Iva Lukić')];
    const response = await admin.post('/subjects', { classId, name: 'German', studentIds });
    expect(response.body.code).toBe('roster_outside_class');
});

test('a parent sees only their own child on a roster', async () => {
    const { admin, parent, classId, subjectId, studentId, classmateId } =
        await createSchool(backend);
    await admin.patch(`/subjects/${subjectId}`, { studentIds: [studentId, classmateId] });
    const { body } = await parent.get(`/subjects?classId=${classId}`);
    expect(body.items[0].studentIds).toEqual([studentId]);
});

test('copying subjects twice adds each one once', async () => {
    const { admin, teacher, classId, otherClassId } = await createSchool(backend);
    const input = { classId: otherClassId, sourceClassId: classId };
    await admin.post('/subjects/copy', input);
    await admin.post('/subjects/copy', input);
    const { body } = await admin.get(`/subjects?classId=${otherClassId}`);
    expect(body.items).toMatchObject([{ name: 'Mathematics', teacherId: teacher.staffId }]);
});

test('a class summary counts students, joined families and subjects without a teacher', async () => {
    const { admin, schoolId, classId } = await createSchool(backend);
    await createStudent(backend, classId, 'Iva Lukić');
    await admin.post('/subjects', { classId, name: 'Art' });
    const { body } = await admin.get(`/class-summaries?schoolId=${schoolId}`);
    expect(body.items.find(({ id }) => id === classId)).toMatchObject({
        studentCount: 3,
        joinedFamilyCount: 2,
        subjectCount: 2,
        unassignedSubjectNames: ['Art'],
    });
});

test('a teacher gets no class summaries', async () => {
    const { classTeacher, schoolId } = await createSchool(backend);
    expect((await classTeacher.get(`/class-summaries?schoolId=${schoolId}`)).body.items).toEqual(
        [],
    );
});
