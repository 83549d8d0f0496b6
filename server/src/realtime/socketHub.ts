import { SOCKET_CLOSE_UNAUTHORIZED, type SocketFrame } from '@zvono/contract';
import type { Logger } from 'pino';
import type { PublishedEvent } from './eventListener';

/** An authenticated socket. */
export type Connection = {
    profileId: string;
    sessionId: string;
    token: string;
    send: (frame: SocketFrame) => void;
    close: (code: number) => void;
};

type FrameHandler = (frame: SocketFrame, connection: Connection) => Promise<void> | void;
type EventHandler = (event: SocketFrame, recipients: Connection[]) => Promise<void> | void;

/** Routes frames and published events between this process's sockets and their handlers. */
export type SocketHub = {
    /** Handlers of client frames by type. A thrown Refusal is sent back as an `error` frame. */
    frameHandlers: Map<string, FrameHandler>;
    /** Handlers of published events by type. An event without one is forwarded unchanged. */
    eventHandlers: Map<string, EventHandler>;
    countConnections: (profileId: string) => number;
    addConnection: (connection: Connection) => void;
    removeConnection: (connection: Connection) => void;
    dispatchEvent: (published: PublishedEvent) => Promise<void>;
    broadcastFrame: (frame: SocketFrame) => void;
};

function forwardEvent(event: SocketFrame, recipients: Connection[]): void {
    for (const connection of recipients) connection.send(event);
}

function closeEndedSession(event: SocketFrame, recipients: Connection[]): void {
    for (const connection of recipients) {
        if (connection.sessionId === event.sessionId) connection.close(SOCKET_CLOSE_UNAUTHORIZED);
    }
}

export function createSocketHub(logger: Logger): SocketHub {
    const connectionsByProfile = new Map<string, Connection[]>();
    const eventHandlers = new Map<string, EventHandler>([['session.ended', closeEndedSession]]);
    const frameHandlers = new Map<string, FrameHandler>([
        ['ping', (_frame, connection) => connection.send({ type: 'pong' })],
    ]);

    function getConnections(profileId: string): Connection[] {
        return connectionsByProfile.get(profileId) ?? [];
    }

    return {
        frameHandlers,
        eventHandlers,
        countConnections: (profileId) => getConnections(profileId).length,
        addConnection(connection) {
            connectionsByProfile.set(connection.profileId, [
                ...getConnections(connection.profileId),
                connection,
            ]);
        },
        removeConnection(connection) {
            const remaining = getConnections(connection.profileId).filter(
                (other) => other !== connection,
            );
            if (remaining.length > 0) connectionsByProfile.set(connection.profileId, remaining);
            else connectionsByProfile.delete(connection.profileId);
        },
        async dispatchEvent({ profileIds, event }) {
            const recipients = profileIds.flatMap(getConnections);
            if (recipients.length === 0) return;
            const handleEvent = eventHandlers.get(event.type) ?? forwardEvent;
            try {
                await handleEvent(event, recipients);
            } catch (error) {
                logger.error({ err: error, eventType: event.type }, 'event dispatch failed');
                forwardEvent({ type: 'resync' }, recipients);
            }
        },
        broadcastFrame(frame) {
            for (const connections of connectionsByProfile.values())
                forwardEvent(frame, connections);
        },
    };
}
