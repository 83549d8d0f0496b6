import { buildRolloverInput, planRollover, suggestNextYear } from '@zvono/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSchool, createStudent } from '../../support/school';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socketClient';

const backend = await startTestServer();
const { queryRows, insertRow } = backend.database;

let school;
let admin;

beforeEach(async () => {
    school = await createSchool(backend);
    admin = school.admin;
});

async function readSource() {
    return (await admin.get(`/rollover-sources?schoolId=${school.schoolId}`)).body.items[0];
}

/** The request that the app would send after `choices`. */
async function buildInput(choices = {}) {
    const source = await readSource();
    const classes = (await admin.get(`/classes?yearId=${source.yearId}`)).body.items;
    const year = suggestNextYear({ label: '2026/27', ...school.year });
    return buildRolloverInput(source, planRollover(source, classes, choices), year);
}

async function runRollover(choices = {}) {
    return (await admin.post('/rollovers', await buildInput(choices))).body;
}

function addGrade() {
    const { teacher, studentId, subjectId, today } = school;
    return teacher.post('/grades', { studentId, subjectId, value: 5, kind: 'oral', date: today });
}

async function readClassName(user) {
    return (await user.get('/account')).body.memberships[0].className;
}

test('30 students: 27 are promoted, one repeats, one leaves and one stays undecided', async () => {
    const studentIds = [];
    for (let index = 0; index < 28; index += 1)
        studentIds.push(await createStudent(backend, school.classId, `Student ${index}`));

    const { yearId, settledCount } = await runRollover({
        [studentIds[0]]: { outcome: 'repeated', className: 'II-3' },
        [studentIds[1]]: { outcome: 'left_after_year' },
        [studentIds[2]]: { outcome: 'undecided' },
    });

    const classSizes = await queryRows(
        `select c.name, count(*)::integer from enrolments e join classes c on c.id = e.class_id
         where e.year_id = $1 group by c.name order by c.name`,
        [yearId],
    );
    expect(settledCount).toBe(29);
    expect(classSizes).toEqual([
        { name: 'II-3', count: 1 },
        { name: 'III-3', count: 27 },
    ]);
    expect((await readSource()).students).toMatchObject([{ fullName: 'Student 2' }]);
});

test('two runs at once create one enrolment and one copy of each subject', async () => {
    const input = await buildInput();

    const responses = await Promise.all([
        admin.post('/rollovers', input),
        admin.post('/rollovers', input),
    ]);

    const { yearId } = responses[0].body;
    expect(responses.map(({ body }) => body.settledCount).sort()).toEqual([0, 2]);
    expect(
        await queryRows('select from enrolments where year_id = $1 and student_id = $2', [
            yearId,
            school.studentId,
        ]),
    ).toHaveLength(1);
    expect((await admin.get(`/subjects?yearId=${yearId}`)).body.items).toHaveLength(1);
});

test('a signed-in parent gets the new class', async () => {
    const { frames } = await openSocket(backend.url, school.parent.token);

    await runRollover();

    await expect.poll(() => frames).toContainEqual({ type: 'changed', resource: 'access' });
    expect(await readClassName(school.parent)).toBe('III-3');
});

test('nobody is alerted', async () => {
    expect((await runRollover()).settledCount).toBe(2);

    expect(
        await queryRows('select from notifications where school_id = $1', [school.schoolId]),
    ).toEqual([]);
});

test('a class keeps its class teacher, subjects and groups', async () => {
    const { classId, teacher, studentId } = school;
    await admin.post('/subjects', {
        classId,
        name: 'German',
        teacherId: teacher.staffId,
        studentIds: [studentId],
    });

    const { yearId } = await runRollover();

    expect((await admin.get(`/classes?yearId=${yearId}`)).body.items[0]).toMatchObject({
        name: 'III-3',
        classTeacherName: 'Jelena Ilić',
    });
    expect((await admin.get(`/subjects?yearId=${yearId}`)).body.items).toMatchObject([
        { name: 'German', wholeClass: false, studentIds: [studentId] },
        { name: 'Mathematics', wholeClass: true, teacherId: teacher.staffId },
    ]);
});

test('a student with a final grade of 1 is left undecided', async () => {
    const { teacher, studentId, subjectId } = school;
    await insertRow('final_grades', {
        studentId,
        subjectId,
        period: 'year',
        value: 1,
        createdBy: teacher.staffId,
    });

    await runRollover();

    expect(await readSource()).toMatchObject({
        isClosed: true,
        students: [{ id: studentId, hasFailingGrade: true }],
    });
});

test('an undecided student is settled in a later run', async () => {
    await runRollover({ [school.studentId]: { outcome: 'undecided' } });

    const { settledCount } = await runRollover({
        [school.studentId]: { outcome: 'promoted', className: 'III-3' },
    });

    expect(settledCount).toBe(1);
    expect(await readClassName(school.parent)).toBe('III-3');
});

describe('last year', () => {
    test('is closed to edits', async () => {
        await runRollover();

        expect((await addGrade()).body.code).toBe('year_closed');
    });

    test('stays readable', async () => {
        const { body: grade } = await addGrade();

        await runRollover();

        const { body } = await school.parent.get(
            `/grades?studentId=${school.studentId}&yearId=${school.yearId}`,
        );
        expect(body.items).toMatchObject([{ id: grade.id }]);
    });

    test('keeps a student who leaves on its class list', async () => {
        await runRollover({ [school.studentId]: { outcome: 'left_after_year' } });

        expect(
            (await school.classTeacher.get(`/students?classId=${school.classId}`)).body.items,
        ).toHaveLength(2);
    });
});

describe('a run is refused', () => {
    test.each([
        ['classTeacher', 403],
        ['foreignAdmin', 404],
    ])('to %s with %i', async (actor, expectedStatus) => {
        expect((await school[actor].post('/rollovers', await buildInput())).status).toBe(
            expectedStatus,
        );
    });

    test('for a missing class, and leaves the year open', async () => {
        const { body } = await admin.post('/rollovers', { ...(await buildInput()), classes: [] });

        expect(body.message).toBe('The new school year has no class III-3.');
        expect((await readSource()).isClosed).toBe(false);
    });

    test('into the same year', async () => {
        const input = await buildInput();

        const { body } = await admin.post('/rollovers', {
            ...input,
            year: { ...input.year, label: '2026/27' },
        });

        expect(body.code).toBe('new_year_not_later');
    });

    test('from a year that has not begun', async () => {
        await runRollover();

        expect((await runRollover()).code).toBe('source_year_not_started');
    });
});
