import { onlineManager } from '@tanstack/react-query';
import {
    Refusal,
    SOCKET_CLOSE_UNAUTHORIZED,
    type RefusalBody,
    type SocketFrame,
} from '@zvono/contract';
import { getLanguage } from '@/src/i18n';
import { ApiError } from './apiError';
import { getAppServices, type SocketTransport } from './appServices';
import { getToken, reportRejectedToken } from './credentials';

const MIN_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;
const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

type SocketStatus = 'closed' | 'connecting' | 'ready';
type FrameListener = (frame: SocketFrame) => void;

const frameListeners = new Set<FrameListener>();
let socket: SocketTransport | undefined;
let status: SocketStatus = 'closed';
let failureCount = 0;
// The next ping, the response timeout or the next reconnect: only one is pending at a time.
let timer: ReturnType<typeof setTimeout> | undefined;

function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
}

function emitFrame(frame: SocketFrame): void {
    for (const listener of frameListeners) listener(frame);
}

function handleDisconnect(): void {
    closeSocket();
    // Jitter keeps clients from reconnecting together after a server restart.
    const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    setTimer(connectSocket, backoffMs * (0.5 + Math.random() / 2));
    failureCount += 1;
    if (failureCount === 1) emitFrame({ type: 'disconnected' });
}

function sendPing(): void {
    sendFrame({ type: 'ping' });
    setTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
}

export function closeSocket(): void {
    clearTimeout(timer);
    status = 'closed';
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = undefined;
}

/** Replaces any current socket, and keeps reconnecting until closeSocket is called. */
export function connectSocket(): void {
    closeSocket();
    const token = getToken();
    if (!token) return;

    const { apiUrl, openSocket } = getAppServices();
    status = 'connecting';
    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`);
    socket.onopen = () =>
        socket?.send(JSON.stringify({ type: 'auth', token, language: getLanguage() }));
    socket.onmessage = ({ data }) => {
        const frame: SocketFrame = JSON.parse(data);
        if (frame.type === 'ready') {
            status = 'ready';
            failureCount = 0;
        }
        onlineManager.setOnline(true);
        setTimer(sendPing, PING_INTERVAL_MS);
        emitFrame(frame);
    };
    socket.onclose = ({ code }) => {
        if (code === SOCKET_CLOSE_UNAUTHORIZED) reportRejectedToken(token);
        else handleDisconnect();
    };
    setTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
}

/** A socket can die silently in the background or on a network change. */
export function verifySocket(): void {
    if (status === 'ready') sendPing();
    else if (status === 'closed') connectSocket();
}

export function getSocketStatus(): SocketStatus {
    return status;
}

/** Returns false, without sending, unless the socket is ready. */
export function sendFrame(frame: SocketFrame): boolean {
    if (status !== 'ready') return false;
    socket?.send(JSON.stringify(frame));
    return true;
}

/** Receives every server frame, and a local `disconnected` frame when the connection is lost. */
export function subscribeToFrames(listener: FrameListener): () => void {
    frameListeners.add(listener);
    return () => frameListeners.delete(listener);
}

/** Sends `request` and resolves with the frame that answers its `clientId`. */
export function sendFrameRequest(
    request: SocketFrame & { clientId: string },
): Promise<SocketFrame> {
    return new Promise((resolve, reject) => {
        const timeoutTimer = setTimeout(settleRequest, RESPONSE_TIMEOUT_MS);
        const unsubscribe = subscribeToFrames((frame) => {
            if (frame.clientId === request.clientId) settleRequest(frame);
            // Either frame means that the socket that carried the request has closed.
            else if (frame.type === 'disconnected' || frame.type === 'ready') settleRequest();
        });

        function settleRequest(reply?: SocketFrame): void {
            clearTimeout(timeoutTimer);
            unsubscribe();
            if (!reply) reject(new Refusal('unavailable'));
            else if (reply.type !== 'error') resolve(reply);
            else reject(new ApiError(Number(reply.status), reply as SocketFrame & RefusalBody));
        }

        if (!sendFrame(request)) settleRequest();
    });
}
