import { expect, test } from 'vitest';
import { buildPdf, createSchoolWithThread, uploadFile } from '../../support/messages';
import { createApiClient } from '../../support/apiClient';
import { openSocket } from '../../support/socketClient';
import { createDatabase, startServer } from '../faults/support/processes';

function listFrames({ frames }, type) {
    return frames.filter((frame) => frame.type === type);
}

test('a message, its file and its read receipt cross two server processes', async () => {
    const database = await createDatabase();
    const [first, second] = await Promise.all([startServer(database), startServer(database)]);
    const { parent, classTeacher, conversationId } = await createSchoolWithThread({
        url: first.url,
        database,
    });
    const sender = await openSocket(first.url, parent.token);
    const recipient = await openSocket(second.url, classTeacher.token);
    const content = buildPdf();
    const attachment = (await uploadFile(parent, content, 'note.pdf')).body;

    sender.sendFrame({
        type: 'message.send',
        conversationId,
        body: 'Hello',
        attachments: [attachment],
        clientId: 'c-1',
    });
    await expect
        .poll(() => listFrames(recipient, 'message.new'))
        .toMatchObject([{ message: { body: 'Hello' } }]);
    const download = await createApiClient(second.url, classTeacher.token).get(
        `/files/${attachment.fileId}`,
    );
    recipient.sendFrame({ type: 'message.read', conversationId });

    expect(download.body).toEqual(content);
    await expect.poll(() => listFrames(sender, 'message.read')).toMatchObject([{ sequenceNo: 1 }]);
});

test('killing the server in the middle of 200 sends loses none and doubles none', async () => {
    const database = await createDatabase();
    const [killed, surviving] = await Promise.all([startServer(database), startServer(database)]);
    const { parent, classTeacher, conversationId } = await createSchoolWithThread({
        url: surviving.url,
        database,
    });
    const recipient = await openSocket(surviving.url, classTeacher.token);
    const bodies = Array.from({ length: 200 }, (_value, index) => `Message ${index + 1}`);
    const frames = bodies.map((body) => ({
        type: 'message.send',
        conversationId,
        body,
        clientId: body,
    }));

    const sender = await openSocket(killed.url, parent.token);
    sender.socket.on('error', () => {});
    sender.socket.on('message', () => {
        if (listFrames(sender, 'message.sent').length === 20) void killed.stop('SIGKILL');
    });
    frames.slice(0, 150).forEach(sender.sendFrame);
    await sender.closeCode;

    // Replies after the tenth count as lost, so stored messages are repeated too.
    const reconnected = await openSocket(surviving.url, parent.token);
    frames.slice(10).forEach(reconnected.sendFrame);
    await expect
        .poll(() => listFrames(reconnected, 'message.sent').length, { timeout: 45_000 })
        .toBe(190);

    const stored = await database.queryRows('select body from messages order by sequence_no');
    expect(stored.map(({ body }) => body)).toEqual(bodies);
    await expect
        .poll(() => listFrames(recipient, 'message.new').map(({ message }) => message.body))
        .toEqual(bodies);
});
