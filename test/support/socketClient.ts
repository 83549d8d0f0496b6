import { once } from 'node:events';
import type { SocketFrame } from '@zvono/contract';
import { WebSocket } from 'ws';

/** Resolves after the server's first frame. `frames` collects every frame received. */
export async function openSocket(baseUrl: string, token: string) {
    const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/socket`);
    const frames: SocketFrame[] = [];
    const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
    const sendFrame = (frame: SocketFrame) => socket.send(JSON.stringify(frame));
    socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
    await once(socket, 'open');
    sendFrame({ type: 'auth', token });
    await once(socket, 'message');
    return { socket, frames, closeCode, sendFrame };
}
