import { addDays } from '@zvono/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { addGrade, addSubject } from '../../support/grades';
import { listNotifications } from '../../support/notifications';
import { addGuardianship, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socketClient';

const backend = await startTestServer();

let school;

beforeEach(async () => {
    school = await createSchool(backend);
});

function moveStudent(classId) {
    return school.admin.patch(`/students/${school.studentId}`, { classId });
}

function recordLeaving(date?) {
    return school.admin.post(`/students/${school.studentId}/leave`, { date });
}

async function listRollStudentIds(subjectId, date) {
    const query = new URLSearchParams({ subjectId, date, lessonNo: '1' });
    return (await school.admin.get(`/roll-sheet?${query}`)).body.students.map(({ id }) => id);
}

test("a student who is moved by mistake and moved back is not on the other class's roll", async () => {
    const { classId, otherClassId, today } = school;
    const otherSubjectId = await addSubject(backend, school, 'Art', { classId: otherClassId });

    await moveStudent(otherClassId);
    await moveStudent(classId);

    expect(await listRollStudentIds(otherSubjectId, today)).toEqual([]);
});

test('a student who leaves and returns is not on the rolls of the days between', async () => {
    const { classId, classmateId, subjectId, today } = school;

    await recordLeaving(addDays(today, -10));
    await moveStudent(classId);

    expect(await listRollStudentIds(subjectId, addDays(today, -5))).toEqual([classmateId]);
});

describe('a French group that meets at the same time as the German group', () => {
    let germanPath;
    let frenchPath;

    async function addGroup(name, studentId) {
        const { admin, classId } = school;
        const { body } = await admin.post('/subjects', { classId, name, studentIds: [studentId] });
        const lesson = { weekday: 1, lessonNo: 3, start: '10:00', end: '10:45' };
        await admin.post('/timetable-slots', { classId, subjectId: body.id, ...lesson });
        return `/subjects/${body.id}`;
    }

    function patchFrench(patch) {
        return school.admin.patch(frenchPath, patch);
    }

    beforeEach(async () => {
        germanPath = await addGroup('German', school.studentId);
        frenchPath = await addGroup('French', school.classmateId);
    });

    test('refuses a student of the German group', async () => {
        const { body } = await patchFrench({ studentIds: [school.studentId] });

        expect(body).toMatchObject({
            code: 'roster_lesson_taken',
            params: { subjectName: 'German' },
        });
    });

    test('cannot become a subject of the whole class', async () => {
        expect((await patchFrench({ wholeClass: true })).body.code).toBe('roster_lesson_taken');
    });

    test('takes a student who was removed from the German group', async () => {
        await school.admin.patch(germanPath, { studentIds: [] });

        expect((await patchFrench({ studentIds: [school.studentId] })).status).toBe(200);
    });
});

describe('the family of a student who leaves', () => {
    test('is told to reload', async () => {
        const { frames } = await openSocket(backend.url, school.parent.token);

        await recordLeaving();

        await expect.poll(() => frames).toContainEqual({ type: 'changed', resource: 'access' });
    });

    test("keeps the student's grades", async () => {
        await addGrade(school);

        await recordLeaving();

        expect((await school.parent.get('/grades')).body.items).toHaveLength(1);
    });

    test("gets none of the class's later news, tests and alerts", async () => {
        const { parent, teacher, classTeacher, classId, subjectId, today } = school;
        await recordLeaving();

        await classTeacher.post('/news', { classId, title: 'Trip', body: 'At 8' });
        await teacher.post('/test-announcements', {
            subjectId,
            date: today,
            kind: 'test',
            topic: 'Limits',
        });

        expect(await listNotifications(school.otherParent)).toHaveLength(2);
        for (const path of ['/news', '/test-announcements', '/notifications']) {
            expect((await parent.get(path)).body.items).toEqual([]);
        }
    });
});

describe('the parent of twins in one class', () => {
    let testId;

    beforeEach(async () => {
        const { parent, teacher, classmateId, subjectId, today } = school;
        await addGuardianship(backend, parent, classmateId);
        const announcement = { subjectId, date: today, kind: 'test', topic: 'Limits' };
        testId = (await teacher.post('/test-announcements', announcement)).body.id;
    });

    test('gets one alert for a test', async () => {
        expect(await listNotifications(school.parent)).toMatchObject([{ targetId: testId }]);
    });

    test('gets a collapsed alert that opens the child whom it names', async () => {
        const { admin, parent, teacher, otherClassId, today } = school;
        const [firstAlert] = await listNotifications(parent);
        await admin.patch(`/students/${firstAlert.studentId}`, { classId: otherClassId });

        await teacher.patch(`/test-announcements/${testId}`, { date: addDays(today, 1) });

        const [alert] = await listNotifications(parent);
        const { body: student } = await parent.get(`/students/${alert.studentId}`);
        expect(alert.params.studentName).toBe(student.fullName);
    });
});

test("staff learn nothing of a family's child at another school", async () => {
    const otherSchool = await createSchool(backend);
    await addGuardianship(backend, school.parent, otherSchool.studentId);
    await addGrade(otherSchool);

    for (const user of [school.admin, school.classTeacher]) {
        for (const path of ['/students', '/guardianships', '/grades', '/contacts']) {
            const { status, body } = await user.get(path);
            expect(status).toBe(200);
            expect(JSON.stringify(body)).not.toContain(otherSchool.studentId);
        }
    }
});
