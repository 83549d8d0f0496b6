import { once } from 'node:events';
import { messageInputSchema, readReceiptInputSchema } from '@zvono/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import * as z from 'zod';
import { createSchoolWithThread } from '../../support/messages';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socketClient';
import { anyText, anyValue, listEdgeIds, listMutations } from './support/arbitraries';
import { checkProperty, expectClearRefusal } from './support/properties';

const backend = await startTestServer({ SESSION_REQUESTS_PER_SECOND: '10000' });
const school = await createSchoolWithThread(backend);
const { conversationId } = school;
const frameTypes = [...backend.context.sockets.frameHandlers.keys()];

const garbageFrames = fc.oneof(
    fc.uint8Array(),
    anyValue.map((value) => JSON.stringify(value) ?? ''),
    fc
        .record({
            type: fc.oneof(fc.constantFrom('auth', ...frameTypes), anyValue),
            token: anyText,
            clientId: fc.oneof(anyText, anyValue),
        })
        .filter(({ type }) => type !== 'ping')
        .map((frame) => JSON.stringify(frame)),
);

/** Frames are handled in order, so the answer to a later ping follows the replies to `data`. */
async function collectReplies({ socket, frames, sendFrame }, data) {
    frames.length = 0;
    socket.send(data);
    sendFrame({ type: 'ping' });
    while (!frames.some(({ type }) => type === 'pong')) await once(socket, 'message');
    return frames.filter(({ type }) => type !== 'pong');
}

function expectErrorFrame({ type, status, clientId, ...body }) {
    expect(type).toBe('error');
    expectClearRefusal(status, body);
}

test('garbage before authentication is refused and closes the socket', async () => {
    await checkProperty(garbageFrames, 40, async (data) => {
        const socket = new WebSocket(`${backend.url.replace('http', 'ws')}/socket`);
        await once(socket, 'open');
        socket.send(data);
        const [[reply]] = await Promise.all([once(socket, 'message'), once(socket, 'close')]);
        expectErrorFrame(JSON.parse(reply));
    });
});

test('garbage after authentication is refused and leaves the socket open', async () => {
    const client = await openSocket(backend.url, school.student.token);
    await checkProperty(garbageFrames, 100, async (data) => {
        const replies = await collectReplies(client, data);
        expect(replies).toHaveLength(1);
        expectErrorFrame(replies[0]);
    });
});

const mutatedFrames = fc.oneof(
    ...listMutations(
        z.toJSONSchema(messageInputSchema, { io: 'input' }),
        { type: 'message.send', conversationId, body: 'Hello' },
        listEdgeIds(school),
    ),
    ...listMutations(
        z.toJSONSchema(readReceiptInputSchema, { io: 'input' }),
        { type: 'message.read', conversationId },
        listEdgeIds(school),
    ),
);

test.each(['parent', 'classTeacher'])(
    'a frame from %s that is valid except for one field is accepted or refused',
    async (role) => {
        const client = await openSocket(backend.url, school[role].token);
        await checkProperty(mutatedFrames, 50, async (frame) => {
            const replies = await collectReplies(client, JSON.stringify(frame));
            replies.filter(({ type }) => type === 'error').forEach(expectErrorFrame);
        });
    },
);

test.each(['otherParent', 'admin', 'foreignAdmin'])(
    'every frame from %s, who is not a participant, is refused',
    async (role) => {
        const client = await openSocket(backend.url, school[role].token);
        await checkProperty(mutatedFrames, 30, async (frame) => {
            const replies = await collectReplies(client, JSON.stringify(frame));
            expect(replies).toHaveLength(1);
            expectErrorFrame(replies[0]);
        });
    },
);
