import { expect, test } from 'vitest';
import { addSubject } from '../../support/grades';
import { createSchoolWithThread, postMessage } from '../../support/messages';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

async function getConversation({ classTeacher, conversationId }) {
    return (await classTeacher.get(`/conversations/${conversationId}`)).body;
}

function deleteProfile({ profileId }) {
    return backend.database.queryRows('delete from profiles where id = $1', [profileId]);
}

test('lastMessage previews the newest message', async () => {
    const school = await createSchoolWithThread(backend);
    await postMessage(school.parent, school.conversationId, 'First');
    await postMessage(school.classTeacher, school.conversationId, 'ж'.repeat(141));

    expect((await getConversation(school)).lastMessage).toEqual({
        sequenceNo: 2,
        senderId: school.classTeacher.profileId,
        preview: 'ж'.repeat(140),
        attachmentCount: 0,
    });
});

test('lastMessage loses the id of a deleted sender', async () => {
    const school = await createSchoolWithThread(backend);
    await postMessage(school.parent, school.conversationId, 'Ana is ill.');

    await deleteProfile(school.parent);

    expect((await getConversation(school)).lastMessage).toMatchObject({
        senderId: null,
        preview: 'Ana is ill.',
    });
});

test('lastMessage keeps its sender when an earlier sender is deleted', async () => {
    const school = await createSchoolWithThread(backend);
    await postMessage(school.parent, school.conversationId, 'Ana is ill.');
    await postMessage(school.classTeacher, school.conversationId, 'Thank you.');

    await deleteProfile(school.parent);

    expect((await getConversation(school)).lastMessage.senderId).toBe(
        school.classTeacher.profileId,
    );
});

test('a class teacher who also teaches a subject takes part as the class teacher', async () => {
    const school = await createSchoolWithThread(backend);
    await addSubject(backend, school, 'History', { teacherId: school.classTeacher.staffId });

    expect((await getConversation(school)).participants).toContainEqual(
        expect.objectContaining({ role: 'teacher', isClassTeacher: true }),
    );
});
