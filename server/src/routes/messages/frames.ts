import {
    messageInputSchema,
    parseInput,
    readReceiptInputSchema,
    type SocketFrame,
} from '@zvono/contract';
import type { ServerContext } from '../../context';
import type { Connection } from '../../realtime/socketHub';
import { SELECT_MESSAGE, sendMessage } from './messages';

export function registerMessageFrames({ db, sockets, logger }: ServerContext): void {
    const lastDeliveries = new WeakMap<Connection, Promise<void>>();

    /** Keeps a connection's frames in the order of their events, however long each takes to load. */
    function enqueueFrame(connection: Connection, loadFrame: () => Promise<SocketFrame>): void {
        const delivery = (lastDeliveries.get(connection) ?? Promise.resolve())
            .then(loadFrame)
            .then(connection.send, (error: unknown) => {
                logger.debug({ err: error }, 'message delivery failed');
                connection.send({ type: 'resync' });
            });
        lastDeliveries.set(connection, delivery);
    }

    sockets.frameHandlers.set('message.send', async (frame, connection) => {
        const input = parseInput(messageInputSchema, frame);
        const message = await db.transact(connection.token, (transaction) =>
            sendMessage(transaction, input),
        );
        connection.send({ type: 'message.sent', clientId: message.clientId, message });
    });

    sockets.frameHandlers.set('message.read', async (frame, connection) => {
        const { conversationId, sequenceNo } = parseInput(readReceiptInputSchema, frame);
        await db.transact(connection.token, (transaction) =>
            transaction.queryRows('select mark_conversation_read($1, $2)', [
                conversationId,
                sequenceNo,
            ]),
        );
    });

    // The event holds only an id. Each recipient reads the message under row-level security.
    sockets.eventHandlers.set('message.new', ({ messageId }, recipients) => {
        for (const connection of recipients) {
            enqueueFrame(connection, async () => {
                const json = await db.readRow(connection.token, SELECT_MESSAGE, [
                    String(messageId),
                ]);
                return { type: 'message.new', message: JSON.parse(json) };
            });
        }
    });

    sockets.eventHandlers.set('message.read', (event, recipients) => {
        for (const connection of recipients) enqueueFrame(connection, async () => event);
    });
}
