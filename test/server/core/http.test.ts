import { expect, test } from 'vitest';
import { createApiClient } from '../../support/apiClient';
import { createSchool, createStudent } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const school = await createSchool(backend);
const guest = createApiClient(backend.url);

test.each([
    ['de', 'Please sign in again.'],
    ['sr-Latn', 'Prijavite se ponovo.'],
    ['sr', 'Пријавите се поново.'],
])('a refusal is worded for Accept-Language %s', async (language, message) => {
    const response = await guest.get('/students', { 'Accept-Language': language });
    expect(response).toMatchObject({ status: 401, body: { code: 'not_signed_in', message } });
});

test('an invalid parameter is refused with its field name', async () => {
    const response = await school.admin.get('/students?classId=abc');
    expect(response).toMatchObject({ status: 422, body: { field: 'classId' } });
});

test('an oversized body is refused with 413', async () => {
    const response = await school.admin.patch('/account', { fullName: 'a'.repeat(600_000) });
    expect(response.status).toBe(413);
});

test('API responses are not cacheable', async () => {
    const { headers } = await school.parent.get('/account');
    expect(headers.get('Cache-Control')).toBe('no-store');
});

test('students are listed in Serbian alphabetical order across scripts', async () => {
    const expected = ['Cvijić', 'Čolić', 'Ћосић', 'Dukić', 'Džakula', 'Đurić', 'Lukić', 'Љубић'];
    for (const surname of expected.toReversed())
        await createStudent(backend, school.otherClassId, `Ana ${surname}`);
    const { body } = await school.admin.get(`/students?classId=${school.otherClassId}`);
    expect(body.items.map((student) => student.surname)).toEqual(expected);
});
