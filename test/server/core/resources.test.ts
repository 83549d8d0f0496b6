// The API as a client sees it that knows only the data model: no fixture touches the database.
import { randomUUID } from 'node:crypto';
import { addDays } from '@zvono/contract';
import { describe, expect, test } from 'vitest';
import { createCredentials, issueCode, runCreateSchool } from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { buildPdf, uploadFile } from '../../support/messages';
import { getToday } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const guest = createApiClient(backend.url);
const date = getToday();
const ANY_TEXT = expect.any(String);

async function redeemCode(code) {
    const { body } = await guest.post('/auth/redeem-code', { code, ...createCredentials() });
    return { ...createApiClient(backend.url, body.token), profileId: body.account.id };
}

async function createAdmin(name) {
    const code = await runCreateSchool(
        backend,
        ['--import', 'tsx', 'server/src/create-school.ts'],
        {
            name,
            type: 'secondary',
            'admin-name': 'Gordana Simić',
            'admin-email': createCredentials().email,
        },
    );
    return redeemCode(code);
}

async function createRow(user, path, values) {
    const { status, body } = await user.post(path, values);
    if (status !== 201) throw new Error(`POST ${path} responded with ${status}: ${body.code}`);
    return body.id;
}

function buildYear(label, dayOffset) {
    const [startDate, termSplit, endDate] = [0, 150, 300].map((day) =>
        addDays(date, dayOffset + day),
    );
    return { label, startDate, termSplit, endDate };
}

function buildStudent(fullName, studentNo) {
    return {
        schoolId,
        classId,
        fullName,
        birthDate: '2010-03-04',
        studentNo,
        programme: 'General',
    };
}

const [admin, foreignAdmin] = await Promise.all(['Riverside', 'Hillside'].map(createAdmin));
const [{ schoolId }] = (await admin.get('/account')).body.memberships;
const yearId = await createRow(admin, '/school-years', buildYear('This year', -100));
const teacherId = await createRow(admin, '/staff', { fullName: 'Marko Savić', role: 'teacher' });
const classId = await createRow(admin, '/classes', {
    yearId,
    name: 'II-3',
    classTeacherId: teacherId,
});
const subjectId = await createRow(admin, '/subjects', { classId, name: 'Mathematics', teacherId });
const studentId = await createRow(admin, '/students', buildStudent('Ana Kovač', '1'));
const siblingId = await createRow(admin, '/students', buildStudent('Iva Kovač', '2'));
const teacher = await redeemCode(await issueCode(admin, { role: 'teacher', staffId: teacherId }));
const parent = await redeemCode(await issueCode(admin, { role: 'parent', studentId }));
const student = await redeemCode(await issueCode(admin, { role: 'student', studentId }));
const activityId = await createRow(admin, '/activities', { name: 'Choir' });
const itemId = await createRow(teacher, '/reading-items', { subjectId, title: 'Elements' });
const participantIds = [teacher.profileId, parent.profileId];
const conversationId = await createRow(parent, '/conversations', {
    studentId,
    participantIds,
    subject: 'Trip',
});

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
        values: buildStudent('Luka Babić', '0042'),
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

test('PATCH /absences/:id records who decided', async () => {
    const id = await createRow(teacher, '/absences', { studentId, date, lessonNo: 4, subjectId });
    const { body } = await teacher.patch(`/absences/${id}`, { status: 'excused' });
    expect(body).toMatchObject({ status: 'excused', decidedBy: teacherId });
});

test("GET /activities?studentId= lists the student's own activities", async () => {
    await createRow(admin, '/activities', { name: 'Drama' });
    await createRow(teacher, '/activity-members', { activityId, studentId });
    const { body } = await parent.get(`/activities?studentId=${studentId}`);
    expect(body.items).toMatchObject([{ name: 'Choir' }]);
});

test("a parent's calendar event is a private reminder", async () => {
    const { body } = await parent.post('/calendar-events', {
        title: 'Dentist',
        start: `${date}T10:00:00Z`,
    });
    expect(body.ownerProfileId).toBe(parent.profileId);
});

describe('/messages', () => {
    test('a message with an upload is listed by conversationId', async () => {
        const attachment = (await uploadFile(parent, buildPdf(1000), 'note.pdf')).body;
        await parent.post('/messages', {
            conversationId,
            body: 'Hello',
            attachments: [attachment],
        });

        expect(
            (await teacher.get(`/messages?conversationId=${conversationId}`)).body.items,
        ).toMatchObject([
            {
                conversationId,
                senderId: parent.profileId,
                body: 'Hello',
                attachments: [
                    { fileId: ANY_TEXT, name: 'note.pdf', mime: 'application/pdf', size: 1000 },
                ],
                sentAt: ANY_TEXT,
                readBy: [],
            },
        ]);
    });

    test('an 11 MB upload gets 413', async () => {
        expect((await uploadFile(parent, buildPdf(11 * 1024 * 1024), 'scan.pdf')).status).toBe(413);
    });
});

describe('/notifications', () => {
    async function createNotification() {
        const grade = { studentId, subjectId, value: 5, kind: 'oral', date };
        const targetId = await createRow(teacher, '/grades', grade);
        const { body } = await parent.get('/notifications');
        return body.items.find((item) => item.targetId === targetId);
    }

    test('a new grade adds an item', async () => {
        expect(await createNotification()).toMatchObject({
            profileId: parent.profileId,
            category: 'grades',
            title: 'New grade',
            body: ANY_TEXT,
            targetType: 'grade',
            createdAt: ANY_TEXT,
            read: false,
        });
    });

    test('GET filters by studentId', async () => {
        const item = await createNotification();
        expect(
            (await parent.get(`/notifications?studentId=${studentId}`)).body.items,
        ).toContainEqual(item);
        expect((await parent.get(`/notifications?studentId=${siblingId}`)).body.items).toEqual([]);
    });

    test('PATCH marks an item as read', async () => {
        const { id } = await createNotification();
        expect((await parent.patch(`/notifications/${id}`, { read: true })).body.read).toBe(true);
    });

    test('only its recipient can DELETE an item', async () => {
        const { id } = await createNotification();
        expect((await admin.delete(`/notifications/${id}`)).status).toBe(404);
        expect((await parent.delete(`/notifications/${id}`)).status).toBe(204);
    });
});
