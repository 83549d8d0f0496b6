import { addDays, getWeekStart } from '@zvono/contract';
import { describe, expect, test } from 'vitest';
import { listNotifications } from '../../support/notifications';
import { createSchool, getToday } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();
const { insertRow, queryRows } = backend.database;

const MONDAY = addDays(getWeekStart(getToday()), 14);
const getDate = (dayOffset) => addDays(MONDAY, dayOffset);

function announceTest({ teacher, subjectId }, date = MONDAY) {
    return teacher.post('/test-announcements', {
        subjectId,
        date,
        kind: 'test',
        topic: 'Fractions',
    });
}

async function announceTests(school, dayOffsets) {
    const tests = [];
    for (const offset of dayOffsets) tests.push((await announceTest(school, getDate(offset))).body);
    return tests;
}

async function listAlertTitles(user) {
    return (await listNotifications(user)).map(({ title }) => title);
}

async function createGermanGroup({ classId, teacher, studentId }) {
    const subjectId = await insertRow('subjects', {
        classId,
        name: 'German',
        teacherId: teacher.staffId,
        wholeClass: false,
    });
    await queryRows('insert into subject_students (subject_id, student_id) values ($1, $2)', [
        subjectId,
        studentId,
    ]);
    return { teacher, subjectId };
}

describeTableAccess(backend, 'test_announcements', {
    createRow: async (school) => ({ id: (await announceTest(school)).body.id }),
    select: ['admin', 'classTeacher', 'teacher', 'parent', 'student', 'otherParent'],
    insert: ['admin', 'teacher'],
    update: ['admin', 'teacher'],
    delete: ['admin', 'teacher'],
});

describe('announcing', () => {
    test('a family reads an announced test with its subject', async () => {
        const school = await createSchool(backend);
        await announceTest(school);

        const { body } = await school.parent.get(
            `/test-announcements?studentId=${school.studentId}`,
        );

        expect(body.items).toMatchObject([
            { subjectName: 'Mathematics', date: MONDAY, kind: 'test', topic: 'Fractions' },
        ]);
    });

    test('a date outside the school year is refused', async () => {
        const school = await createSchool(backend);
        const { body } = await announceTest(school, addDays(school.year.endDate, 1));
        expect(body).toMatchObject({ code: 'date_outside_year', field: 'date' });
    });

    test("a classId other than the subject's is refused", async () => {
        const { teacher, subjectId, otherClassId } = await createSchool(backend);
        const input = {
            classId: otherClassId,
            subjectId,
            date: MONDAY,
            kind: 'exam',
            topic: 'Sets',
        };
        expect((await teacher.post('/test-announcements', input)).status).toBe(404);
    });

    test('a test of a closed year cannot be deleted', async () => {
        const school = await createSchool(backend);
        const [{ id }] = await announceTests(school, [0]);
        await queryRows('update school_years set closed_at = now() where id = $1', [school.yearId]);

        expect((await school.admin.delete(`/test-announcements/${id}`)).body.code).toBe(
            'year_closed',
        );
    });
});

describe('limits', () => {
    test('the third test of a day is refused with the limit and the next day', async () => {
        const school = await createSchool(backend);
        await announceTests(school, [0, 0]);

        const { status, body } = await announceTest(school);

        expect(status).toBe(422);
        expect(body.message).toContain('at most 2 tests a day. The next free date is Tuesday');
        expect(body.params).toEqual({ nextDate: getDate(1) });
    });

    test('the sixth test from Monday to Sunday is refused with the next Monday', async () => {
        const school = await createSchool(backend);
        await announceTests(school, [0, 1, 2, 3, 6]);

        const { body } = await announceTest(school, getDate(4));

        expect(body.message).toContain('at most 5 tests a week');
        expect(body.params).toEqual({ nextDate: getDate(7) });
    });

    test('the offered date skips a holiday', async () => {
        const school = await createSchool(backend);
        await school.admin.post('/day-exceptions', {
            name: 'Break',
            startDate: getDate(1),
            endDate: getDate(2),
        });
        await announceTests(school, [0, 0]);

        expect((await announceTest(school)).body.params).toEqual({ nextDate: getDate(3) });
    });

    test('no date is offered after the last day of the year', async () => {
        const school = await createSchool(backend);
        await announceTest(school, school.year.endDate);
        await announceTest(school, school.year.endDate);

        expect((await announceTest(school, school.year.endDate)).body.code).toBe(
            'test_no_free_date',
        );
    });

    test('a test cannot be moved to a full day', async () => {
        const school = await createSchool(backend);
        const [{ id }] = await announceTests(school, [4, 0, 0, 1, 1]);

        const { body } = await school.teacher.patch(`/test-announcements/${id}`, { date: MONDAY });

        expect(body).toMatchObject({ code: 'test_day_limit', params: { nextDate: getDate(2) } });
    });

    test('a test can be moved within its own full week', async () => {
        const school = await createSchool(backend);
        const [{ id }] = await announceTests(school, [0, 1, 2, 3, 4]);

        const { body } = await school.teacher.patch(`/test-announcements/${id}`, {
            date: getDate(1),
        });

        expect(body.date).toBe(getDate(1));
    });

    test.each([
        { span: 'one day', dayCount: 1, expectedCount: 2 },
        { span: 'one week', dayCount: 5, expectedCount: 5 },
    ])(
        'twenty concurrent tests for $span leave $expectedCount',
        async ({ dayCount, expectedCount }) => {
            const school = await createSchool(backend);

            const responses = await Promise.all(
                Array.from({ length: 20 }, (_item, index) =>
                    announceTest(school, getDate(index % dayCount)),
                ),
            );

            expect(responses.filter(({ status }) => status === 422)).toHaveLength(
                20 - expectedCount,
            );
            expect((await school.admin.get('/test-announcements')).body.items).toHaveLength(
                expectedCount,
            );
        },
    );
});

describe('rosters', () => {
    test("a group's test is hidden from the rest of the class", async () => {
        const school = await createSchool(backend);
        await announceTest(await createGermanGroup(school));

        expect((await school.parent.get('/test-announcements')).body.items).toHaveLength(1);
        expect((await school.otherParent.get('/test-announcements')).body.items).toEqual([]);
    });

    test("a group's test alerts only its roster", async () => {
        const school = await createSchool(backend);
        await announceTest(await createGermanGroup(school));

        expect(await listAlertTitles(school.student)).toEqual(['Test announced']);
        expect(await listAlertTitles(school.otherParent)).toEqual([]);
    });

    test('the studentId filter applies the roster for a teacher too', async () => {
        const school = await createSchool(backend);
        await announceTest(await createGermanGroup(school));

        const { body } = await school.teacher.get(
            `/test-announcements?studentId=${school.classmateId}`,
        );

        expect(body.items).toEqual([]);
    });
});

describe('alerts', () => {
    async function announceEarlier(school, date = MONDAY) {
        const { id } = (await announceTest(school, date)).body;
        await queryRows(
            "update notifications set created_at = now() - interval '1 hour' where target_id = $1",
            [id],
        );
        return `/test-announcements/${id}`;
    }

    test("an announcement is worded in the reader's language", async () => {
        const school = await createSchool(backend);
        await announceTest(school);

        const { body } = await school.parent.get('/notifications', {
            'Accept-Language': 'sr-Latn',
        });

        expect(body.items).toMatchObject([
            {
                category: 'tests',
                title: 'Kontrolni rad je najavljen',
                body: expect.stringContaining('Ana Kovač · Mathematics, ponedjeljak'),
            },
        ]);
    });

    test('moving a test alerts again', async () => {
        const school = await createSchool(backend);
        await school.teacher.patch(await announceEarlier(school), { date: getDate(1) });
        expect(await listAlertTitles(school.parent)).toEqual(['Test moved', 'Test announced']);
    });

    test('correcting the topic does not alert again', async () => {
        const school = await createSchool(backend);
        await school.teacher.patch(await announceEarlier(school), { topic: 'Sets', date: MONDAY });
        expect(await listAlertTitles(school.parent)).toEqual(['Test announced']);
    });

    test('cancelling a test replaces its earlier alert', async () => {
        const school = await createSchool(backend);
        await school.teacher.delete(await announceEarlier(school));
        expect(await listAlertTitles(school.parent)).toEqual(['Test cancelled']);
    });

    test('deleting a past test leaves no alert', async () => {
        const school = await createSchool(backend);
        await school.teacher.delete(await announceEarlier(school, addDays(school.today, -3)));
        expect(await listAlertTitles(school.parent)).toEqual([]);
    });
});
