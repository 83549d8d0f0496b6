import { EventEmitter } from 'node:events';

/** An in-process socket server. It emits each client frame under the frame's type. */
export function createFakeSocketServer() {
    const emitter = new EventEmitter();
    let client;

    function sendToClient(frame) {
        client?.onmessage?.({ data: JSON.stringify(frame) });
    }

    function openSocket() {
        client = {
            close() {},
            send(data) {
                const frame = JSON.parse(data);
                queueMicrotask(() => emitter.emit(frame.type, frame));
            },
        };
        queueMicrotask(() => client.onopen?.());
        return client;
    }

    emitter.on('auth', () => sendToClient({ type: 'ready' }));
    emitter.on('ping', () => sendToClient({ type: 'pong' }));
    return {
        emitter,
        openSocket,
        sendToClient,
        disconnectClient: () => client.onclose?.({ code: 1006 }),
    };
}
