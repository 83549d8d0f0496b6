import { addDays } from '@zvono/contract';
import { expect, test } from 'vitest';
import { createEmptySchool, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

const YEAR = {
    label: '2090/91',
    startDate: '2090-09-01',
    termSplit: '2091-01-25',
    endDate: '2091-08-31',
};

test('an admin creates, renames and deletes a year', async () => {
    const { admin, schoolId } = await createEmptySchool(backend);
    const created = await admin.post('/school-years', YEAR);
    expect(created).toMatchObject({ status: 201, body: { ...YEAR, schoolId, isOpen: true } });
    const path = `/school-years/${created.body.id}`;
    expect((await admin.patch(path, { label: 'Next' })).body.label).toBe('Next');
    expect((await admin.delete(path)).status).toBe(204);
});

test('a teacher cannot create a year', async () => {
    const { teacher } = await createSchool(backend);
    expect((await teacher.post('/school-years', YEAR)).status).toBe(403);
});

test.each([
    [{ endDate: '2090-08-01' }, 'year_ends_before_start'],
    [{ termSplit: '2092-01-01' }, 'term_split_outside_year'],
    [{ startDate: '2090-02-31' }, 'invalid_date'],
])('a year with %o is refused as %s', async (dates, code) => {
    const { admin } = await createEmptySchool(backend);
    expect(await admin.post('/school-years', { ...YEAR, ...dates })).toMatchObject({
        status: 422,
        body: { code },
    });
});

test('years of one school cannot share a day', async () => {
    const { admin, year } = await createSchool(backend);
    const response = await admin.post('/school-years', { ...YEAR, startDate: year.endDate });
    expect(response.body.code).toBe('years_overlap');
});

test('a year with classes cannot be deleted', async () => {
    const { admin, yearId } = await createSchool(backend);
    expect((await admin.delete(`/school-years/${yearId}`)).body.message).toContain('classes');
});

test('a finished year refuses every edit', async () => {
    const { admin, previousYearId: yearId, previousClassId: classId } = await createSchool(backend);
    const subjectId = await backend.database.insertRow('subjects', { classId, name: 'Latin' });
    const responses = [
        await admin.patch(`/school-years/${yearId}`, { label: 'Old' }),
        await admin.post('/classes', { yearId, name: 'I-9' }),
        await admin.patch(`/classes/${classId}`, { name: 'I-9' }),
        await admin.delete(`/classes/${classId}`),
        await admin.post('/subjects', { classId, name: 'Art' }),
        await admin.patch(`/subjects/${subjectId}`, { name: 'Art' }),
        await admin.delete(`/subjects/${subjectId}`),
        await admin.post('/students', {
            classId,
            fullName: 'Iva Lukić',
            birthDate: '2010-01-01',
            studentNo: '7',
        }),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual(responses.map(() => 'year_closed'));
});

test('a mistyped end date of the latest year can be corrected', async () => {
    const { admin, yearId, year, today } = await createSchool(backend);
    const path = `/school-years/${yearId}`;
    const ended = await admin.patch(path, {
        termSplit: addDays(today, -5),
        endDate: addDays(today, -1),
    });
    expect(ended.body.isOpen).toBe(false);
    expect((await admin.patch(path, year)).body.isOpen).toBe(true);
});

test.each([
    [{ startDate: -5 }, 'year_excludes_records', 'startDate'],
    [{ termSplit: -30, endDate: -20 }, 'year_excludes_records', 'endDate'],
    [{ termSplit: -10 }, 'term_split_moves_records', 'termSplit'],
])('with a grade ten days old, the day offsets %o are refused', async (dayOffsets, code, field) => {
    const { admin, teacher, studentId, subjectId, yearId, today } = await createSchool(backend);
    await teacher.post('/grades', {
        studentId,
        subjectId,
        value: 5,
        kind: 'oral',
        date: addDays(today, -10),
    });
    const dates = Object.entries(dayOffsets).map(([name, offset]) => [
        name,
        addDays(today, offset),
    ]);
    const response = await admin.patch(`/school-years/${yearId}`, Object.fromEntries(dates));
    expect(response.body).toMatchObject({ code, field });
});

test('enrolments follow a corrected first day', async () => {
    const { admin, yearId, year, studentId } = await createSchool(backend);
    const startDate = addDays(year.startDate, -7);
    await admin.patch(`/school-years/${yearId}`, { startDate });
    expect((await admin.get(`/students/${studentId}`)).body.enrolments[0].startDate).toBe(
        startDate,
    );
});
