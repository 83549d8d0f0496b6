import { randomUUID } from 'node:crypto';
import { IDS } from './accounts';
import { createFakeBackend } from './renderApp';

export const CONVERSATION_ID = randomUUID();

const STUDENT = {
    studentId: IDS.student,
    studentName: 'Ana Kovač',
    classId: IDS.class,
    className: 'II-3',
};
const TEACHER = {
    profileId: randomUUID(),
    fullName: 'Jelena Ilić',
    role: 'teacher',
    isClassTeacher: true,
};

export function buildMessage(sequenceNo, fields) {
    return {
        id: randomUUID(),
        conversationId: CONVERSATION_ID,
        sequenceNo,
        senderId: TEACHER.profileId,
        clientId: randomUUID(),
        attachments: [],
        excuse: null,
        sentAt: new Date().toISOString(),
        readBy: [],
        ...fields,
    };
}

/** A parent's backend with one thread. It stores each `message.send` and records it in `sentFrames`. */
export function createMessagingBackend() {
    const backend = createFakeBackend();
    const { api, socketServer } = backend;
    const messages = [buildMessage(1, { body: 'Is everything all right?' })];
    const sentFrames = [];
    const refusedBodies = new Set();

    api.setRows('/messages', messages);
    api.setHandler('GET /contacts', () => ({
        items: [{ ...TEACHER, ...STUDENT, participantId: IDS.staff, topics: ['Mathematics'] }],
    }));
    api.setRows('/conversations', [
        {
            id: CONVERSATION_ID,
            ...STUDENT,
            subject: 'Missed lessons',
            role: 'parent',
            participants: [{ ...TEACHER, isActive: true, lastReadNo: 1 }],
            classMessageId: null,
            unreadCount: 1,
            lastMessageAt: messages[0].sentAt,
            lastMessage: { sequenceNo: 1, preview: messages[0].body, attachmentCount: 0 },
        },
    ]);

    socketServer.emitter.on('message.send', (frame) => {
        const { clientId, body } = frame;
        sentFrames.push(frame);
        if (refusedBodies.has(body)) {
            socketServer.sendToClient({
                type: 'error',
                clientId,
                status: 403,
                code: 'forbidden',
                message: 'Refused by the server.',
            });
            return;
        }
        messages.unshift(
            buildMessage(messages.length + 1, { clientId, body, senderId: IDS.profile }),
        );
        socketServer.sendToClient({ type: 'message.sent', clientId, message: messages[0] });
    });
    return { ...backend, messages, sentFrames, refusedBodies };
}
