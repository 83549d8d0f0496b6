import type { SocketFrame } from '@zvono/contract';
import type pg from 'pg';
import type { Logger } from 'pino';
import { connectClient } from '../db/connection';

const RECONNECT_DELAY_MS = 500;

/** The payload of the SQL function publish_event(). */
export type PublishedEvent = { profileIds: string[]; event: SocketFrame };

type ListenerOptions = {
    databaseUrl: string;
    logger: Logger;
    onEvent: (published: PublishedEvent) => void;
    /** Events published while the connection was down are lost. */
    onReconnect: () => void;
};

/** Keeps a LISTEN connection open and returns the function that closes it. */
export async function startEventListener(options: ListenerOptions): Promise<() => Promise<void>> {
    const { databaseUrl, logger, onEvent, onReconnect } = options;
    let client: pg.Client;
    let reconnectTimer: NodeJS.Timeout | undefined;
    let isStopped = false;

    async function openConnection(): Promise<void> {
        client = await connectClient(databaseUrl);
        if (isStopped) return client.end();
        client.on('error', (error) => logger.warn({ err: error }, 'event listener disconnected'));
        client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload)));
        await client.query('listen zvono_events');
        client.once('end', scheduleReconnect);
    }

    function scheduleReconnect(): void {
        if (isStopped) return;
        reconnectTimer = setTimeout(
            () => openConnection().then(onReconnect, scheduleReconnect),
            RECONNECT_DELAY_MS,
        );
    }

    await openConnection();
    return async () => {
        isStopped = true;
        clearTimeout(reconnectTimer);
        await client.end();
    };
}
