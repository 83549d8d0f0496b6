import { addDays } from '@zvono/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { createMathsLesson } from '../../support/absences';
import { createActivity } from '../../support/activities';
import { buildGradeBody } from '../../support/grades';
import { listNotifications } from '../../support/notifications';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

function buildNextYear({ year }) {
    return {
        label: '2027/28',
        startDate: addDays(year.endDate, 60),
        termSplit: addDays(year.endDate, 200),
        endDate: addDays(year.endDate, 360),
    };
}

describe('after the rollover', () => {
    const PATCH_BY_RESOURCE = {
        grades: { value: 2 },
        absences: { status: 'excused' },
        'test-announcements': { topic: 'Series' },
        'conduct-entries': { reason: 'Won a prize' },
        'reading-items': { title: 'Flatland' },
        'lesson-changes': { room: '4' },
        news: { title: 'Excursion' },
    };
    const idByResource = {};
    let school;
    let earlierAlerts;

    beforeAll(async () => {
        school = await createSchool(backend);
        const { admin, classId, studentId, classmateId, subjectId, today: date } = school;
        const bodyByResource = {
            grades: buildGradeBody(school),
            absences: { studentId, subjectId, date, lessonNo: 3 },
            'test-announcements': { subjectId, date, kind: 'test', topic: 'Limits' },
            'conduct-entries': { studentId, kind: 'commendation', value: 'Praise', reason: 'Help' },
            'reading-items': { subjectId, title: 'Elements' },
            'lesson-changes': { ...(await createMathsLesson(backend, school)), room: '9' },
            news: { classId, title: 'Trip', body: 'At 8' },
            'activity-members': { activityId: await createActivity(backend, school), studentId },
        };
        for (const [resource, body] of Object.entries(bodyByResource)) {
            idByResource[resource] = (await admin.post(`/${resource}`, body)).body.id;
        }
        earlierAlerts = await listNotifications(school.parent);

        await admin.post('/rollovers', {
            sourceYearId: school.yearId,
            year: buildNextYear(school),
            classes: [{ sourceClassId: classId, name: 'III-3' }],
            decisions: [
                { studentId, outcome: 'promoted', className: 'III-3' },
                { studentId: classmateId, outcome: 'graduated' },
            ],
        });
    });

    test.each([
        'grades',
        'absences',
        'test-announcements',
        'conduct-entries',
        'reading-items',
        'news',
        'activity-members',
    ])("the family still reads last year's %s", async (resource) => {
        const { body } = await school.parent.get(`/${resource}?studentId=${school.studentId}`);

        expect(body.items).toMatchObject([{ id: idByResource[resource] }]);
    });

    test.each(Object.entries(PATCH_BY_RESOURCE))(
        "last year's %s cannot be changed",
        async (resource, patch) => {
            const path = `/${resource}/${idByResource[resource]}`;

            expect((await school.admin.patch(path, patch)).body.code).toBe('year_closed');
        },
    );

    test.each([
        'grades',
        'absences',
        'test-announcements',
        'conduct-entries',
        'reading-items',
        'lesson-changes',
        'activity-members',
    ])("last year's %s cannot be deleted", async (resource) => {
        const { body } = await school.admin.delete(`/${resource}/${idByResource[resource]}`);

        expect(body.code).toBe('year_closed');
    });

    test("the family's alerts are unchanged", async () => {
        expect(earlierAlerts).not.toEqual([]);
        expect(await listNotifications(school.parent)).toEqual(earlierAlerts);
    });
});

test('a mistyped end date can be corrected while the next year has not begun', async () => {
    const school = await createSchool(backend);
    const { admin, year, yearId, today } = school;
    await admin.post('/school-years', buildNextYear(school));
    const mistypedDates = { termSplit: addDays(today, -50), endDate: addDays(today, -1) };
    await admin.patch(`/school-years/${yearId}`, mistypedDates);

    expect((await admin.patch(`/school-years/${yearId}`, year)).body.isOpen).toBe(true);
});
