import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import {
    Refusal,
    resolveLanguage,
    SOCKET_CLOSE_UNAUTHORIZED,
    type Language,
    type SocketFrame,
} from '@zvono/contract';
import type pg from 'pg';
import type { Logger } from 'pino';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import * as z from 'zod';
import { prepareAuthentication } from '../db/database';
import { convertToRefusal } from '../http/errorMapping';
import type { SessionLimiter } from '../http/requestLimit';
import type { Connection, SocketHub } from './socketHub';

const MAX_FRAME_BYTES = 64 * 1024;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_PENDING_FRAMES = 256;
const MAX_SOCKETS_PER_LOGIN = 100;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_TRY_AGAIN_LATER = 1013;

const frameSchema = z.looseObject({ type: z.string(), clientId: z.string().optional() });
const authFrameSchema = z.object({
    type: z.literal('auth'),
    token: z.string(),
    language: z.string().optional(),
});

type Dependencies = {
    hub: SocketHub;
    requestPool: pg.Pool;
    logger: Logger;
    countFrame: SessionLimiter;
};

function parseFrame(data: RawData): SocketFrame {
    try {
        return frameSchema.parse(JSON.parse(data.toString()));
    } catch {
        throw new Refusal('malformed_request');
    }
}

/** The frames of one event loop iteration, such as those of one transaction, share a system call. */
function batchWrites(tcpSocket: Socket): void {
    if (tcpSocket.writableCorked > 0) return;
    tcpSocket.cork();
    setImmediate(() => tcpSocket.uncork());
}

function serveSocket(socket: WebSocket, tcpSocket: Socket, dependencies: Dependencies): void {
    const { hub, requestPool, logger, countFrame } = dependencies;
    const authenticationTimer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    let connection: Connection | undefined;
    let language: Language = 'en';
    let frameQueue = Promise.resolve();
    let pendingFrameCount = 0;

    function sendFrame(frame: SocketFrame): void {
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
        batchWrites(tcpSocket);
        socket.send(JSON.stringify(frame));
    }

    async function authenticateSocket(frame: SocketFrame): Promise<void> {
        const { data: auth } = authFrameSchema.safeParse(frame);
        if (!auth) throw new Refusal('not_signed_in');
        const { rows } = await requestPool.query<{ profileId: string; sessionId: string }>(
            prepareAuthentication(auth.token),
        );
        if (socket.readyState !== socket.OPEN) return;
        clearTimeout(authenticationTimer);
        language = resolveLanguage(auth.language);
        if (hub.countConnections(rows[0].profileId) >= MAX_SOCKETS_PER_LOGIN) {
            throw new Refusal('too_many_requests');
        }
        connection = {
            ...rows[0],
            token: auth.token,
            send: sendFrame,
            close: (code) => socket.close(code),
        };
        hub.addConnection(connection);
        sendFrame({ type: 'ready' });
    }

    async function handleFrame(data: RawData): Promise<void> {
        let frame: SocketFrame | undefined;
        try {
            frame = parseFrame(data);
            if (!connection) return await authenticateSocket(frame);
            await countFrame(connection.token);
            const handler = hub.frameHandlers.get(frame.type);
            if (!handler) throw new Refusal('malformed_request');
            await handler(frame, connection);
        } catch (error) {
            const refusal = convertToRefusal(error);
            if (refusal.status >= 500) logger.error({ err: error }, 'socket frame failed');
            sendFrame({
                type: 'error',
                status: refusal.status,
                clientId: frame?.clientId,
                ...refusal.toBody(language),
            });
            if (refusal.code === 'not_signed_in') socket.close(SOCKET_CLOSE_UNAUTHORIZED);
            else if (!connection) socket.close(CLOSE_TRY_AGAIN_LATER);
        }
    }

    // Frames are handled one at a time so that messages are stored in the order they were sent.
    socket.on('message', (data) => {
        pendingFrameCount += 1;
        if (pendingFrameCount > MAX_PENDING_FRAMES) return socket.terminate();
        frameQueue = frameQueue.then(async () => {
            await handleFrame(data);
            pendingFrameCount -= 1;
        });
    });
    socket.on('error', (error) => logger.debug({ err: error }, 'socket protocol error'));
    socket.on('close', () => {
        clearTimeout(authenticationTimer);
        if (connection) hub.removeConnection(connection);
    });
}

/** Accepts sockets at /socket and returns the function that disconnects them all. */
export function startSocketServer(httpServer: Server, dependencies: Dependencies): () => void {
    const server = new WebSocketServer({
        server: httpServer,
        path: '/socket',
        maxPayload: MAX_FRAME_BYTES,
    });
    const socketsAwaitingPong = new WeakSet<WebSocket>();

    server.on('error', (error) =>
        dependencies.logger.error({ err: error }, 'socket server failed'),
    );
    server.on('connection', (socket, request) => {
        socket.on('pong', () => socketsAwaitingPong.delete(socket));
        serveSocket(socket, request.socket, dependencies);
    });

    const heartbeatTimer = setInterval(() => {
        for (const socket of server.clients) {
            if (socketsAwaitingPong.has(socket)) socket.terminate();
            else socket.ping();
            socketsAwaitingPong.add(socket);
        }
    }, HEARTBEAT_INTERVAL_MS);

    return () => {
        clearInterval(heartbeatTimer);
        for (const socket of server.clients) socket.terminate();
        server.close();
    };
}
