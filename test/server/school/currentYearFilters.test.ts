import { addDays } from '@zvono/contract';
import { describe, expect, test } from 'vitest';
import { createEmptySchool, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const { insertRow, queryRows } = backend.database;

/** A school with a finished, a current and a coming year. The class teacher has a class in the last two. */
async function createSchoolWithNextYear() {
    const school = await createSchool(backend);
    const nextYearId = await insertRow('school_years', {
        schoolId: school.schoolId,
        label: 'Next',
        startDate: addDays(school.today, 300),
        termSplit: addDays(school.today, 400),
        endDate: addDays(school.today, 500),
    });
    const nextClassId = await insertRow('classes', {
        yearId: nextYearId,
        name: 'I-1',
        classTeacherId: school.classTeacher.staffId,
    });
    const nextSubjectId = await insertRow('subjects', { classId: nextClassId, name: 'Latin' });
    return { ...school, nextYearId, nextSubjectId };
}

async function listIds(user, path: string) {
    return (await user.get(path)).body.items.map(({ id }) => id);
}

describe('currentYearOf', () => {
    test('selects the timetable of the earliest open year', async () => {
        const { admin, schoolId, yearId } = await createSchoolWithNextYear();
        const { body } = await admin.get(`/timetable?currentYearOf=${schoolId}`);
        expect(body.year).toBeDefined();
        expect(body).toEqual((await admin.get(`/timetable?yearId=${yearId}`)).body);
    });

    test('selects the latest year when none is open', async () => {
        const { admin, schoolId, yearId, subjectId } = await createSchool(backend);
        await queryRows('update school_years set closed_at = now() where id = $1', [yearId]);
        expect(await listIds(admin, `/subjects?currentYearOf=${schoolId}`)).toEqual([subjectId]);
    });

    test("leaves out the coming year's subjects", async () => {
        const { admin, schoolId, subjectId } = await createSchoolWithNextYear();
        expect(await listIds(admin, `/subjects?currentYearOf=${schoolId}`)).toEqual([subjectId]);
    });

    test("leaves out the coming year's tests", async () => {
        const { admin, schoolId, subjectId, nextSubjectId, today } =
            await createSchoolWithNextYear();
        const announcement = { kind: 'test', topic: 'Revision' };
        const current = await admin.post('/test-announcements', {
            ...announcement,
            subjectId,
            date: today,
        });
        const next = await admin.post('/test-announcements', {
            ...announcement,
            subjectId: nextSubjectId,
            date: addDays(today, 310),
        });
        expect(next.status).toBe(201);
        expect(await listIds(admin, `/test-announcements?currentYearOf=${schoolId}`)).toEqual([
            current.body.id,
        ]);
    });

    test('finds no timetable in a school without years', async () => {
        const { admin, schoolId } = await createEmptySchool(backend);
        expect((await admin.get(`/timetable?currentYearOf=${schoolId}`)).status).toBe(404);
    });

    test.each(['classTeacher', 'parent', 'foreignAdmin'])(
        "does not give the school's timetable to a %s",
        async (actor) => {
            const school = await createSchool(backend);
            expect(
                (await school[actor].get(`/timetable?currentYearOf=${school.schoolId}`)).status,
            ).toBe(404);
        },
    );
});

describe('classTeacherId', () => {
    test("selects the subjects of that teacher's own classes", async () => {
        const { admin, classTeacher, otherClassId, subjectId } = await createSchool(backend);
        await insertRow('subjects', { classId: otherClassId, name: 'Latin' });
        expect(await listIds(admin, `/subjects?classTeacherId=${classTeacher.staffId}`)).toEqual([
            subjectId,
        ]);
    });

    test("selects the invitees of that teacher's class in the current year", async () => {
        const { classTeacher, studentId, classmateId } = await createSchoolWithNextYear();
        expect(
            await listIds(classTeacher, `/invitees?classTeacherId=${classTeacher.staffId}`),
        ).toEqual([classmateId, studentId]);
    });

    test('does not give the invitees to a subject teacher', async () => {
        const { classTeacher, teacher } = await createSchool(backend);
        expect((await teacher.get(`/invitees?classTeacherId=${classTeacher.staffId}`)).status).toBe(
            403,
        );
    });
});
