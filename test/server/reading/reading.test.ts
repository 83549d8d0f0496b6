import { expect, test } from 'vitest';
import { addGuardianship, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();

async function addItem({ teacher, subjectId }) {
    const item = { subjectId, title: 'Flatland', author: 'Edwin Abbott', mandatory: true };
    return (await teacher.post('/reading-items', item)).body.id;
}

async function addReadItem(school) {
    const itemId = await addItem(school);
    return (await school.student.post('/reading-marks', { itemId, read: true })).body;
}

async function listItems(user, studentId) {
    return (await user.get(`/reading-items?studentId=${studentId}`)).body.items;
}

describeTableAccess(backend, 'reading_items', {
    createRow: async (school) => ({ id: await addItem(school) }),
    select: ['admin', 'classTeacher', 'teacher', 'parent', 'student', 'otherParent'],
    insert: ['admin', 'teacher'],
    update: ['admin', 'teacher'],
    delete: ['admin', 'teacher'],
});
describeTableAccess(backend, 'reading_marks', {
    createRow: async (school) => ({ id: (await addReadItem(school)).id }),
    select: ['admin', 'classTeacher', 'teacher', 'parent', 'student'],
    insert: ['student'],
    update: ['student'],
    delete: ['student'],
});

test("a parent sees the student's mark", async () => {
    const school = await createSchool(backend);
    await addReadItem(school);

    expect(await listItems(school.parent, school.studentId)).toMatchObject([
        { title: 'Flatland', subjectName: 'Mathematics', mandatory: true, read: true },
    ]);
});

test('a second mark for an item replaces the first', async () => {
    const school = await createSchool(backend);
    const { itemId, studentId } = await addReadItem(school);

    await school.student.post('/reading-marks', { itemId, studentId, read: false });

    const { body } = await school.teacher.get(`/reading-marks?subjectId=${school.subjectId}`);
    expect(body.items).toMatchObject([{ itemId, studentId, read: false }]);
});

test('siblings in one class do not share marks', async () => {
    const school = await createSchool(backend);
    await addGuardianship(backend, school.parent, school.classmateId);
    await addReadItem(school);

    expect(await listItems(school.parent, school.classmateId)).toMatchObject([{ read: false }]);
});

test('a student cannot mark an item for a classmate', async () => {
    const school = await createSchool(backend);
    const mark = { itemId: await addItem(school), studentId: school.classmateId, read: true };
    expect((await school.student.post('/reading-marks', mark)).status).toBe(403);
});

test("a student cannot mark another group's item", async () => {
    const { classId, teacher, student } = await createSchool(backend);
    const subjectId = await backend.database.insertRow('subjects', {
        classId,
        name: 'French',
        teacherId: teacher.staffId,
        wholeClass: false,
    });
    const itemId = await addItem({ teacher, subjectId });

    expect((await student.post('/reading-marks', { itemId, read: true })).status).toBe(404);
});

test('deleting an item deletes its marks', async () => {
    const school = await createSchool(backend);
    const { itemId } = await addReadItem(school);

    await school.teacher.delete(`/reading-items/${itemId}`);

    expect((await school.student.get('/reading-marks')).body.items).toEqual([]);
});

test('a subject with a reading list cannot be deleted', async () => {
    const school = await createSchool(backend);
    await addItem(school);

    const { body } = await school.admin.delete(`/subjects/${school.subjectId}`);

    expect(body.message).toContain('reading list items');
});
