import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
    buildPdf,
    listMessages,
    postMessage,
    startConversation,
    uploadFile,
} from '../../support/messages';
import { addGuardianship, createParent, createSchool, createUser } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const { insertRow, queryRows } = backend.database;

async function listContactNames(user, query = '') {
    return (await user.get(`/contacts${query}`)).body.items.map(({ fullName }) => fullName);
}

async function listConversations(user, query = '') {
    return (await user.get(`/conversations${query}`)).body.items;
}

async function joinChoir({ admin, otherTeacher, studentId }) {
    const choir = await admin.post('/activities', {
        name: 'Choir',
        leaderId: otherTeacher.staffId,
    });
    await admin.post('/activity-members', {
        activityId: choir.body.id,
        studentId,
        status: 'active',
    });
}

describe('contacts', () => {
    test('a parent gets the child’s teachers, class teacher first', async () => {
        const { parent, studentId } = await createSchool(backend);
        expect((await parent.get(`/contacts?studentId=${studentId}`)).body.items).toMatchObject([
            { fullName: 'Jelena Ilić', isClassTeacher: true, topics: [] },
            { fullName: 'Marko Savić', isClassTeacher: false, topics: ['Mathematics'] },
        ]);
    });

    test('a teacher gets the parents and students who have a login', async () => {
        const { teacher } = await createSchool(backend);
        expect(await listContactNames(teacher)).toEqual([
            'Ana Kovač',
            'Milica Kovač',
            'Petar Babić',
        ]);
    });

    test('the teacher of a group that the child is not in is left out', async () => {
        const { parent, classId, otherTeacher } = await createSchool(backend);
        await insertRow('subjects', {
            classId,
            name: 'French',
            teacherId: otherTeacher.staffId,
            wholeClass: false,
        });
        expect(await listContactNames(parent)).toEqual(['Jelena Ilić', 'Marko Savić']);
    });

    test('an activity leader and a member’s family can write to each other', async () => {
        const school = await createSchool(backend);
        await joinChoir(school);
        expect(await listContactNames(school.parent)).toContain('Sanja Babić');
        expect(await listContactNames(school.otherTeacher)).toEqual(['Ana Kovač', 'Milica Kovač']);
    });

    test.each(['admin', 'otherParent', 'otherTeacher', 'formerTeacher'])(
        'the %s gets nobody for the student',
        async (actor) => {
            const school = await createSchool(backend);
            expect(await listContactNames(school[actor], `?studentId=${school.studentId}`)).toEqual(
                [],
            );
        },
    );
});

describe('starting a conversation', () => {
    test('answers with the specified fields', async () => {
        const { parent, teacher, studentId } = await createSchool(backend);
        const participantIds = [teacher.profileId, parent.profileId];
        const response = await parent.post('/conversations', {
            studentId,
            participantIds,
            subject: 'Homework',
        });
        expect(response).toMatchObject({
            status: 201,
            body: {
                studentId,
                participantIds,
                subject: 'Homework',
                lastMessageAt: expect.any(String),
            },
        });
    });

    test.each([
        ['parent', 'otherTeacher'],
        ['parent', 'formerTeacher'],
        ['parent', 'admin'],
        ['parent', 'student'],
        ['otherParent', 'teacher'],
        ['teacher', 'otherParent'],
        ['teacher', 'classTeacher'],
        ['formerTeacher', 'parent'],
        ['admin', 'parent'],
    ])('is refused from the %s to the %s', async (sender, recipient) => {
        const school = await createSchool(backend);
        const response = await startConversation(
            school[sender],
            school.studentId,
            school[recipient].profileId,
        );
        expect(response).toMatchObject({ status: 403, body: { code: 'recipient_not_allowed' } });
    });

    test('is refused when one of several recipients is not allowed', async () => {
        const { parent, teacher, admin, studentId } = await createSchool(backend);
        const participantIds = [teacher.profileId, admin.profileId];
        const response = await parent.post('/conversations', {
            studentId,
            participantIds,
            subject: 'Homework',
        });
        expect(response.status).toBe(403);
    });

    test('twice with one id creates one conversation', async () => {
        const { parent, teacher, studentId } = await createSchool(backend);
        const input = {
            id: randomUUID(),
            studentId,
            participantIds: [teacher.staffId],
            subject: 'Homework',
        };
        const responses = await Promise.all([
            parent.post('/conversations', input),
            parent.post('/conversations', input),
        ]);
        expect(responses.map(({ status }) => status)).toEqual([201, 201]);
        expect(await listConversations(teacher)).toHaveLength(1);
    });

    test('with the id of someone else’s conversation does not join it', async () => {
        const { parent, student, teacher, studentId } = await createSchool(backend);
        const input = {
            id: randomUUID(),
            studentId,
            participantIds: [teacher.staffId],
            subject: 'Homework',
        };
        await parent.post('/conversations', input);
        expect((await student.post('/conversations', input)).status).toBe(422);
        expect(await listConversations(student)).toEqual([]);
    });

    test('with a teacher who has no login keeps the message until they join', async () => {
        const { parent, schoolId, classId, studentId } = await createSchool(backend);
        const teacherId = await insertRow('staff', {
            schoolId,
            role: 'teacher',
            fullName: 'Tanja Marić',
        });
        await insertRow('subjects', { classId, name: 'German', teacherId });
        const conversation = (await startConversation(parent, studentId, teacherId)).body;
        await postMessage(parent, conversation.id, 'Guten Tag');

        const login = await createUser(backend, 'Tanja Marić');
        await queryRows('update staff set profile_id = $2 where id = $1', [
            teacherId,
            login.profileId,
        ]);

        expect(await listConversations(login)).toMatchObject([
            { unreadCount: 1, lastMessage: { preview: 'Guten Tag' } },
        ]);
    });
});

describe('the conversation list', () => {
    test('separates the roles of a teacher who is also a parent', async () => {
        const { parent, teacher, classTeacher, studentId, classmateId } =
            await createSchool(backend);
        await addGuardianship(backend, teacher, classmateId);
        const asTeacher = await startConversation(teacher, studentId, parent.profileId);
        const asParent = await startConversation(teacher, classmateId, classTeacher.staffId);
        expect(await listConversations(teacher, '?role=teacher')).toEqual([asTeacher.body]);
        expect(await listConversations(teacher, '?role=parent')).toEqual([asParent.body]);
    });

    test('is paged, and counts unread messages across pages', async () => {
        const { parent, teacher, studentId } = await createSchool(backend);
        const expectedIds = [];
        for (let index = 0; index < 55; index += 1) {
            const { id } = (await startConversation(parent, studentId, teacher.staffId)).body;
            await postMessage(parent, id, 'Hello');
            expectedIds.unshift(id);
        }
        const first = (await teacher.get('/conversations')).body;
        const second = (
            await teacher.get(`/conversations?cursor=${encodeURIComponent(first.next)}`)
        ).body;
        expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(expectedIds);
        expect([first.items.length, first.unreadCount, second.next]).toEqual([50, 55, null]);
    });
});

describe('a message to a class', () => {
    function sendToClass(user, classId, fields = {}) {
        return user.post('/class-messages', {
            classId,
            subject: 'Trip',
            body: 'We leave at 8.',
            ...fields,
        });
    }

    test('reaches every guardian and no student', async () => {
        const { teacher, classId, parent, otherParent, student, studentId } =
            await createSchool(backend);
        const otherGuardian = await createParent(backend, studentId, 'Ivan Kovač');
        expect((await sendToClass(teacher, classId)).body).toEqual({ recipientCount: 3 });
        for (const guardian of [parent, otherParent, otherGuardian]) {
            expect(await listConversations(guardian)).toMatchObject([
                { subject: 'Trip', unreadCount: 1 },
            ]);
        }
        expect(await listConversations(student)).toEqual([]);
    });

    test('keeps each reply private', async () => {
        const { teacher, classId, parent, otherParent } = await createSchool(backend);
        await sendToClass(teacher, classId);
        const [[own], [other]] = await Promise.all([
            listConversations(parent),
            listConversations(otherParent),
        ]);
        await postMessage(parent, own.id, 'Ana cannot come.');
        expect(await listMessages(teacher, own.id)).toHaveLength(2);
        expect(await listMessages(otherParent, other.id)).toMatchObject([
            { body: 'We leave at 8.' },
        ]);
    });

    test('shares one upload with every recipient', async () => {
        const { teacher, classId, parent, otherParent } = await createSchool(backend);
        const attachment = (await uploadFile(teacher, buildPdf(), 'consent.pdf')).body;
        await sendToClass(teacher, classId, { attachments: [attachment] });
        for (const guardian of [parent, otherParent]) {
            expect((await guardian.get(`/files/${attachment.fileId}`)).status).toBe(200);
        }
    });

    test('is sent once for one clientId', async () => {
        const { teacher, classId, parent } = await createSchool(backend);
        const clientId = randomUUID();
        await Promise.all([1, 2, 3].map(() => sendToClass(teacher, classId, { clientId })));
        expect(await listConversations(parent)).toHaveLength(1);
    });

    test.each(['parent', 'otherTeacher', 'admin'])('is refused from the %s', async (actor) => {
        const school = await createSchool(backend);
        expect((await sendToClass(school[actor], school.classId)).status).toBe(403);
    });

    test('is refused when no parent has joined', async () => {
        const { otherTeacher, otherClassId } = await createSchool(backend);
        expect((await sendToClass(otherTeacher, otherClassId)).body.code).toBe(
            'class_has_no_parents',
        );
    });
});
