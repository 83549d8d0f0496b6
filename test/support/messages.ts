import { randomBytes } from 'node:crypto';
import type { Backend } from './database';
import { createSchool, type TestUser } from './school';

export function buildPdf(size = 1000) {
    const content = randomBytes(size);
    content.write('%PDF-1.7\n');
    return content;
}

export function uploadFile(user: TestUser, content: Buffer, fileName: string, fields = {}) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([content]), fileName);
    return user.post('/files', form);
}

export function startConversation(user: TestUser, studentId: string, participantId: string) {
    return user.post('/conversations', {
        studentId,
        participantIds: [participantId],
        subject: 'School trip',
    });
}

export function postMessage(user: TestUser, conversationId: string, body: string, fields = {}) {
    return user.post('/messages', { conversationId, body, ...fields });
}

export async function listMessages(user: TestUser, conversationId: string) {
    return (await user.get(`/messages?conversationId=${conversationId}`)).body.items;
}

/** The school of createSchool, with an empty conversation between `parent` and `classTeacher`. */
export async function createSchoolWithThread(backend: Backend) {
    const school = await createSchool(backend);
    const { body } = await startConversation(
        school.parent,
        school.studentId,
        school.classTeacher.profileId,
    );
    return { ...school, conversationId: body.id as string };
}

/** Inserts "Message 1" to "Message <count>", a minute apart and ending an hour ago. */
export async function insertMessages(
    { database }: Backend,
    conversationId: string,
    sender: TestUser,
    count: number,
) {
    await database.queryRows(
        `insert into messages (conversation_id, sender_id, body, sent_at)
         select $1, $2, 'Message ' || n, now() - make_interval(mins => 60 + $3 - n)
         from generate_series(1, $3::integer) n`,
        [conversationId, sender.profileId, count],
    );
}
