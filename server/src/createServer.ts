import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerContext, ServerServices } from './context';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { assertRowSecurityActive, createPool } from './db/pool';
import { createHttpApp } from './http/createHttpApp';
import { startJobRunner } from './jobs/runner';
import { createLogger } from './logger';
import { startEventListener } from './realtime/eventListener';
import { createSocketHub } from './realtime/socketHub';
import { startSocketServer } from './realtime/socketServer';
import type { Settings } from './settings';

const OWNER_POOL_SIZE = 4;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export type RunningServer = { port: number; context: ServerContext; close: () => Promise<void> };

/** Lets requests in progress finish, up to SHUTDOWN_TIMEOUT_MS. */
async function closeHttpServer(httpServer: http.Server): Promise<void> {
    const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearTimeout(timer);
}

/** Migrates the database and starts the API, the socket server and the job runner. */
export async function createServer(
    settings: Settings,
    services: ServerServices,
): Promise<RunningServer> {
    const databaseUrl = settings.DATABASE_URL;
    const logger = createLogger(settings.LOG_LEVEL);
    const role = await migrateDatabase(databaseUrl);
    const requestPool = createPool({
        databaseUrl,
        logger,
        role,
        size: settings.DATABASE_POOL_SIZE,
    });
    await assertRowSecurityActive(requestPool);

    const ownerPool = createPool({ databaseUrl, logger, size: OWNER_POOL_SIZE });
    const sockets = createSocketHub(logger);
    const context: ServerContext = {
        ...services,
        settings,
        logger,
        ownerPool,
        sockets,
        db: createDatabase(requestPool),
    };

    const httpServer = http.createServer(createHttpApp(context));
    const stopSocketServer = startSocketServer(httpServer, { hub: sockets, requestPool, logger });
    const stopEventListener = await startEventListener({
        databaseUrl,
        logger,
        onEvent: sockets.dispatchEvent,
        onReconnect: () => sockets.broadcastFrame({ type: 'resync' }),
    });
    const jobRunner = await startJobRunner(context);
    await once(httpServer.listen(settings.PORT), 'listening');

    return {
        port: (httpServer.address() as AddressInfo).port,
        context,
        async close() {
            stopSocketServer();
            await Promise.all([closeHttpServer(httpServer), jobRunner.stop(), stopEventListener()]);
            await Promise.all([requestPool.end(), ownerPool.end(), services.fileStore.close()]);
        },
    };
}
