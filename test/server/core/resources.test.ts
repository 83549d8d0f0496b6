// The conventions that every resource of the data model follows.
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../support/apiClient';
import {
    buildStudent,
    buildYear,
    createSchoolAdmin,
    createSchoolThroughApi,
} from '../../support/apiSchool';
import { getToday } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const guest = createApiClient(backend.url);
const date = getToday();
const ANY_TEXT = expect.any(String);

const [school, foreignAdmin] = await Promise.all([
    createSchoolThroughApi(backend),
    createSchoolAdmin(backend, 'Hillside'),
]);
const { admin, teacher, parent, student, participantIds, activityId, itemId } = school;
const { schoolId, yearId, teacherId, classId, subjectId, studentId, siblingId } = school;

// `filled` holds the fields that the server adds. `reader` is the parent unless it is named.
const RESOURCES = [
    {
        path: '/school-years',
        author: admin,
        values: buildYear('Next year', 265),
        filters: { schoolId },
        patch: { label: 'Coming year' },
    },
    {
        path: '/classes',
        author: admin,
        reader: teacher,
        values: { yearId, name: 'II-4', classTeacherId: teacherId },
        filters: { yearId },
        patch: { name: 'II-5' },
    },
    {
        path: '/subjects',
        author: admin,
        values: { classId, name: 'Art', teacherId },
        filters: { classId, studentId, teacherId },
        patch: { name: 'Music' },
    },
    {
        path: '/timetable-slots',
        author: admin,
        values: {
            classId,
            weekday: 2,
            lessonNo: 1,
            start: '08:00',
            end: '08:45',
            subjectId,
            room: '7',
        },
        filters: { classId, studentId },
        patch: { room: '8' },
    },
    {
        path: '/students',
        author: admin,
        reader: teacher,
        values: { schoolId, ...buildStudent(classId, 'Luka Babić', '0042') },
        filled: { profileId: null },
        filters: { classId },
        patch: { programme: 'Science' },
    },
    {
        path: '/staff',
        author: admin,
        values: { fullName: 'Vera Lukić', role: 'teacher' },
        filled: { profileId: null },
        filters: { schoolId },
        patch: { fullName: 'Vera Ilić' },
    },
    {
        path: '/invite-codes',
        author: admin,
        reader: admin,
        values: { studentId, role: 'parent' },
        filled: { code: expect.stringMatching(/^\w{8}$/), expiresAt: ANY_TEXT, usedAt: null },
        filters: { studentId },
    },
    {
        path: '/guardianships',
        author: admin,
        values: { parentProfileId: parent.profileId, studentId: siblingId },
        filters: { studentId: siblingId },
    },
    {
        path: '/grades',
        author: teacher,
        values: { studentId, subjectId, value: 5, kind: 'oral', date, note: 'Limits' },
        filled: { term: 1, createdBy: teacherId, createdAt: ANY_TEXT },
        filters: { studentId, classId, subjectId },
        patch: { value: 4 },
    },
    {
        path: '/absences',
        author: teacher,
        values: { studentId, date, lessonNo: 3, subjectId },
        filled: { status: 'pending', decidedBy: null },
        filters: { studentId, classId, subjectId },
    },
    {
        path: '/test-announcements',
        author: teacher,
        values: { classId, subjectId, date, kind: 'written', topic: 'Limits' },
        filters: { studentId, classId, subjectId },
        patch: { topic: 'Series' },
    },
    {
        path: '/calendar-events',
        author: admin,
        values: { schoolId, classId, title: 'Concert', start: `${date}T10:00:00.000Z` },
        filled: { ownerProfileId: null, end: null },
        filters: { classId, studentId },
        patch: { title: 'Recital' },
    },
    {
        path: '/conduct-entries',
        author: teacher,
        values: { studentId, kind: 'commendation', value: 'Praise', reason: 'Helped', date },
        filled: { term: 1, issuedBy: teacherId },
        filters: { studentId, classId },
        patch: { reason: 'Won a prize' },
    },
    {
        path: '/activities',
        author: teacher,
        values: { schoolId, name: 'Chess', leaderId: teacherId, schedule: 'Mondays at 14:00' },
        filters: { schoolId },
        patch: { schedule: 'Fridays at 14:00' },
    },
    {
        path: '/activity-members',
        author: teacher,
        values: { activityId, studentId, status: 'active' },
        filters: { activityId, studentId, classId },
        patch: { status: 'finished' },
    },
    {
        path: '/reading-items',
        author: teacher,
        values: { subjectId, title: 'Flatland', author: 'Abbott', mandatory: false },
        filters: { studentId, classId, subjectId },
        patch: { mandatory: true },
    },
    {
        path: '/reading-marks',
        author: student,
        values: { itemId, studentId, read: true },
        filters: { itemId, studentId, classId },
        patch: { read: false },
    },
    {
        path: '/links',
        author: admin,
        values: {
            schoolId,
            title: 'Library',
            url: 'https://example.org/books',
            description: 'Loans',
        },
        filters: { schoolId },
        patch: { title: 'Books' },
    },
    {
        path: '/news',
        author: admin,
        values: { classId, title: 'Trip', body: 'We leave at 8.' },
        filters: { studentId, classId },
        patch: { title: 'Excursion' },
    },
    {
        path: '/conversations',
        author: parent,
        values: { studentId, participantIds, subject: 'Homework' },
        filled: { lastMessageAt: ANY_TEXT },
        filters: { studentId },
        isPermanent: true,
    },
];

describe.each(RESOURCES)('$path', (resource) => {
    const { path, author, reader = parent, values, filled, filters, patch } = resource;
    let id;

    async function listIds(user, filter = {}) {
        const { body } = await user.get(`${path}?${new URLSearchParams(filter)}`);
        return body.items.map((item) => item.id);
    }

    test('POST answers 201 with the row', async () => {
        const response = await author.post(path, values);
        id = response.body.id;
        expect(response).toMatchObject({
            status: 201,
            body: { id: ANY_TEXT, ...values, ...filled },
        });
    });

    test('GET lists the row without a filter', async () => {
        expect(await listIds(reader)).toContain(id);
    });

    test.each(Object.keys(filters))('GET filters by %s', async (name) => {
        expect(await listIds(reader, { [name]: filters[name] })).toContain(id);
        expect(await listIds(reader, { [name]: randomUUID() })).not.toContain(id);
    });

    test('a request without a valid token gets 401', async () => {
        expect((await guest.get(path)).status).toBe(401);
        expect((await createApiClient(backend.url, 'unknown').post(path, values)).status).toBe(401);
    });

    test('an empty body gets 422 with the field', async () => {
        expect(await author.post(path, {})).toMatchObject({
            status: 422,
            body: { code: 'required', message: ANY_TEXT, field: ANY_TEXT },
        });
    });

    test("the row is hidden from another school's admin", async () => {
        expect(await listIds(foreignAdmin)).not.toContain(id);
        expect((await foreignAdmin.delete(`${path}/${id}`)).status).toBe(404);
    });

    if (reader !== author) {
        test('a caller who may only read gets 403', async () => {
            expect((await reader.post(path, values)).status).toBe(403);
            expect((await reader.delete(`${path}/${id}`)).status).toBe(403);
        });
    }

    if (patch) {
        test('PATCH changes only the given field', async () => {
            expect(await author.patch(`${path}/${id}`, patch)).toMatchObject({
                status: 200,
                body: { ...values, ...patch },
            });
        });
    }

    if (!resource.isPermanent) {
        test('DELETE removes the row', async () => {
            expect((await author.delete(`${path}/${id}`)).status).toBe(204);
            expect(await listIds(reader)).not.toContain(id);
        });
    }
});
