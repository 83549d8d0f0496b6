import { describe, expect, test } from 'vitest';
import {
    buildPdf,
    createSchoolWithThread,
    listMessages,
    postMessage,
    uploadFile,
} from '../../support/messages';
import { createParent } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();
const { queryRows } = backend.database;

async function createExcuseThread({ parent, studentId, today }) {
    const attachment = (await uploadFile(parent, buildPdf(), 'note.pdf')).body;
    const { body } = await parent.post('/excuses', {
        studentId,
        subject: 'Excuse',
        fromDate: today,
        toDate: today,
        attachments: [attachment],
    });
    return { conversationId: body.conversationId, fileId: attachment.fileId };
}

async function createConversationKey(school) {
    return { conversation_id: (await createExcuseThread(school)).conversationId };
}

const PARTICIPANTS = ['parent', 'classTeacher'];

describeTableAccess(backend, 'conversations', {
    createRow: async (school) => ({ id: (await createExcuseThread(school)).conversationId }),
    select: PARTICIPANTS,
});
describeTableAccess(backend, 'conversation_participants', { createRow: createConversationKey });
describeTableAccess(backend, 'messages', {
    createRow: createConversationKey,
    select: PARTICIPANTS,
});
describeTableAccess(backend, 'conversation_files', {
    createRow: createConversationKey,
    select: PARTICIPANTS,
});
describeTableAccess(backend, 'files', {
    createRow: async (school) => ({ id: (await createExcuseThread(school)).fileId }),
    select: PARTICIPANTS,
    insert: ['parent'],
});
describeTableAccess(backend, 'file_chunks', {
    createRow: async (school) => ({ file_id: (await createExcuseThread(school)).fileId }),
});
describeTableAccess(backend, 'excuses', {
    createRow: createConversationKey,
    select: ['admin', 'classTeacher', 'teacher', 'parent', 'student'],
});

async function createThreadWithFile() {
    const school = await createSchoolWithThread(backend);
    const { parent, conversationId } = school;
    const attachment = (await uploadFile(parent, buildPdf(), 'note.pdf')).body;
    await postMessage(parent, conversationId, 'Here it is', { attachments: [attachment] });

    async function listAccessStatuses(user) {
        const responses = await Promise.all([
            user.get(`/conversations/${conversationId}`),
            user.get(`/messages?conversationId=${conversationId}`),
            user.get(`/files/${attachment.fileId}`),
            postMessage(user, conversationId, 'Hello'),
        ]);
        return responses.map(({ status }) => status);
    }
    return { ...school, listAccessStatuses };
}

const HIDDEN = [404, 404, 404, 404];

describe('a thread and its files', () => {
    test('are open to a participant', async () => {
        const { classTeacher, listAccessStatuses } = await createThreadWithFile();
        expect(await listAccessStatuses(classTeacher)).toEqual([200, 200, 200, 201]);
    });

    test.each(['admin', 'teacher', 'student', 'otherParent'])(
        'are hidden from the %s',
        async (actor) => {
            const school = await createThreadWithFile();
            expect(await school.listAccessStatuses(school[actor])).toEqual(HIDDEN);
        },
    );

    test('are hidden from the other guardian', async () => {
        const { studentId, listAccessStatuses } = await createThreadWithFile();
        const otherGuardian = await createParent(backend, studentId, 'Ivan Kovač');
        expect(await listAccessStatuses(otherGuardian)).toEqual(HIDDEN);
    });

    test('are hidden from a parent who was unlinked', async () => {
        const { parent, listAccessStatuses } = await createThreadWithFile();
        await queryRows('delete from guardianships where parent_profile_id = $1', [
            parent.profileId,
        ]);
        expect(await listAccessStatuses(parent)).toEqual(HIDDEN);
    });

    test.each(['retired_at = now()', 'profile_id = null'])(
        'are hidden from a teacher after %s',
        async (assignment) => {
            const { classTeacher, listAccessStatuses } = await createThreadWithFile();
            await queryRows(`update staff set ${assignment} where id = $1`, [classTeacher.staffId]);
            expect(await listAccessStatuses(classTeacher)).toEqual(HIDDEN);
        },
    );
});

describe('after the parent’s profile is deleted', () => {
    async function createThreadOfDeletedParent() {
        const school = await createThreadWithFile();
        await queryRows('delete from profiles where id = $1', [school.parent.profileId]);
        return school;
    }

    test('their messages remain without a sender', async () => {
        const { classTeacher, conversationId } = await createThreadOfDeletedParent();
        expect(await listMessages(classTeacher, conversationId)).toMatchObject([
            { body: 'Here it is', senderId: null },
        ]);
    });

    test('the teacher still reads the thread and its files but cannot reply', async () => {
        const { classTeacher, listAccessStatuses } = await createThreadOfDeletedParent();
        expect(await listAccessStatuses(classTeacher)).toEqual([200, 200, 200, 422]);
    });

    test('their name is gone from the teacher’s conversations and alerts', async () => {
        const { classTeacher, parent } = await createThreadOfDeletedParent();
        const conversations = (await classTeacher.get('/conversations')).body.items;
        const alerts = await queryRows('select params from notifications where profile_id = $1', [
            classTeacher.profileId,
        ]);
        expect(conversations).toHaveLength(1);
        expect(JSON.stringify([conversations, alerts])).not.toContain(parent.fullName);
    });
});
