import { randomUUID } from 'node:crypto';
import { addDays, getSchoolClock } from '@zvono/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { addGrade, addSubject, buildGradeBody, insertManyGrades } from '../../support/grades';
import { createSchool, createStudent, type TestSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { createGroupSubject } from '../../support/timetable';

const backend = await startTestServer();
const { queryRows, insertRow } = backend.database;

let school: TestSchool;
beforeEach(async () => {
    school = await createSchool(backend);
});

function postGrade(overrides = {}, user = school.teacher) {
    return user.post('/grades', buildGradeBody(school, overrides));
}

function postBatch(studentIds: string[], headers = {}) {
    const entries = studentIds.map((studentId) => ({ studentId, value: 5 }));
    const body = { subjectId: school.subjectId, kind: 'written', date: school.today, entries };
    return school.teacher.post('/grades/batch', body, headers);
}

async function listGrades() {
    return (await school.admin.get('/grades')).body.items;
}

describe('one grade', () => {
    test('the server fills in the term and the author', async () => {
        expect(await postGrade({ note: ' Fractions ' })).toMatchObject({
            status: 201,
            body: {
                value: 4,
                date: school.today,
                note: 'Fractions',
                term: 1,
                createdBy: school.teacher.staffId,
            },
        });
    });

    test('the term follows a change of termSplit, which is the first day of term 2', async () => {
        await addGrade(school, { date: addDays(school.today, -1) });
        await addGrade(school);

        await queryRows('update school_years set term_split = $2 where id = $1', [
            school.yearId,
            school.today,
        ]);

        expect(await listGrades()).toMatchObject([{ term: 1 }, { term: 2 }]);
    });

    test.each([6, 0, 4.5, -1, '5'])('the value %j is refused with a range error', async (value) => {
        expect(await postGrade({ value })).toMatchObject({
            status: 422,
            body: { code: 'grade_out_of_range', field: 'value' },
        });
    });

    test.each([
        [2, 'date_in_future'],
        [-101, 'date_outside_year'],
    ])('a date %i days from today is refused with %s', async (dayOffset, code) => {
        expect(await postGrade({ date: addDays(school.today, dayOffset) })).toMatchObject({
            status: 422,
            body: { code, field: 'date' },
        });
    });

    // At any hour, one of these zones has a different date from the database's UTC.
    describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('at a school in %s', (timeZone) => {
        test.each([
            [0, 201],
            [1, 422],
        ])("a date %i days from the school's today gets %i", async (dayOffset, expectedStatus) => {
            await queryRows('update schools set time_zone = $2 where id = $1', [
                school.schoolId,
                timeZone,
            ]);
            const date = addDays(getSchoolClock(timeZone, new Date()).date, dayOffset);

            expect((await postGrade({ date })).status).toBe(expectedStatus);
        });
    });

    test("a classmate outside the subject's group is refused", async () => {
        const subjectId = await addSubject(backend, school, 'French', { wholeClass: false });

        expect((await postGrade({ subjectId })).body.code).toBe('student_not_on_roster');
    });

    test.each([
        ['admin', 201],
        ['classTeacher', 403],
        ['parent', 403],
        ['student', 403],
        ['otherParent', 403],
        ['otherTeacher', 404],
        ['formerTeacher', 404],
        ['foreignAdmin', 404],
    ])("a grade from the %s in a teacher's subject gets %i", async (actor, expectedStatus) => {
        expect((await postGrade({}, school[actor])).status).toBe(expectedStatus);
    });

    test('an unknown subject gets 404', async () => {
        expect((await postGrade({ subjectId: randomUUID() })).status).toBe(404);
    });

    test('a teacher who is also an admin grades their subject as the teacher', async () => {
        const { profileId, fullName, staffId } = school.teacher;
        await insertRow('staff', { schoolId: school.schoolId, role: 'admin', profileId, fullName });

        expect((await addGrade(school)).createdBy).toBe(staffId);
    });
});

describe('a whole class', () => {
    test("a group's grade book lists only its students", async () => {
        const subjectId = await createGroupSubject(backend, school, 'French', [school.classmateId]);

        const { body } = await school.admin.get(`/grade-book?subjectId=${subjectId}`);

        expect(body.students).toMatchObject([{ fullName: 'Luka Babić' }]);
    });

    test('one save grades every listed student', async () => {
        await postBatch([school.studentId, school.classmateId]);

        expect(await listGrades()).toHaveLength(2);
    });

    test('one student outside the roster saves nothing', async () => {
        const outsiderId = await createStudent(backend, school.otherClassId, 'Vuk Zec');

        const response = await postBatch([school.studentId, outsiderId]);

        expect(response.body.code).toBe('student_not_on_roster');
        expect(await listGrades()).toEqual([]);
    });

    test('a student listed twice is refused', async () => {
        const response = await postBatch([school.studentId, school.studentId]);

        expect(response.body.code).toBe('grade_student_repeated');
    });

    test('a repeated save adds nothing twice', async () => {
        const headers = { 'Idempotency-Key': randomUUID() };

        await Promise.all([1, 2, 3].map(() => postBatch([school.studentId], headers)));

        expect(await listGrades()).toHaveLength(1);
    });
});

test('the pages of the list hold each grade once', async () => {
    await insertManyGrades(backend, school, 2005);

    const firstPage = (await school.parent.get('/grades')).body;
    const lastPage = (await school.parent.get(`/grades?cursor=${firstPage.next}`)).body;

    expect(lastPage).toMatchObject({ items: { length: 5 }, next: null });
    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(2005);
});
