// What single resources of the data model add to the conventions in resources.test.ts.
import { describe, expect, test } from 'vitest';
import { createRow, createSchoolThroughApi } from '../../support/apiSchool';
import { buildPdf, uploadFile } from '../../support/messages';
import { getToday } from '../../support/school';
import { startTestServer } from '../../support/server';

const date = getToday();
const ANY_TEXT = expect.any(String);

const school = await createSchoolThroughApi(await startTestServer());
const { admin, teacher, parent } = school;
const { teacherId, subjectId, studentId, siblingId, activityId, conversationId } = school;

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
