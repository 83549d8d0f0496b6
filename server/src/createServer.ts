import type { AddressInfo } from 'node:net';
import type { ServerContext, ServerServices } from './context';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { assertGrantsPresent, assertRowSecurityActive, createPool } from './db/pool';
import { createHttpApp } from './http/createHttpApp';
import { startHttpServer } from './http/httpServer';
import { createSessionLimiter } from './http/requestLimit';
import { startJobRunner } from './jobs/runner';
import { createLogger } from './logger';
import { startEventListener } from './realtime/eventListener';
import { createSocketHub } from './realtime/socketHub';
import { startSocketServer } from './realtime/socketServer';
import type { Settings } from './settings';

const OWNER_POOL_SIZE = 4;

export type RunningServer = { port: number; context: ServerContext; close: () => Promise<void> };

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
    await assertGrantsPresent(requestPool);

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

    const stopEventListener = await startEventListener({
        databaseUrl,
        logger,
        onEvent: sockets.dispatchEvent,
        onReconnect: () => sockets.broadcastFrame({ type: 'resync' }),
    });
    const httpServer = await startHttpServer(createHttpApp(context), settings.PORT);
    const stopSocketServer = startSocketServer(httpServer.server, {
        hub: sockets,
        requestPool,
        logger,
        countFrame: createSessionLimiter(settings.SESSION_REQUESTS_PER_SECOND),
    });
    // Started last, so that a server that fails to start leaves no job locked.
    const stopJobRunner = await startJobRunner(context);

    return {
        port: (httpServer.server.address() as AddressInfo).port,
        context,
        async close() {
            stopSocketServer();
            await Promise.all([httpServer.close(), stopJobRunner(), stopEventListener()]);
            await Promise.all([requestPool.end(), ownerPool.end(), services.fileStore.close()]);
        },
    };
}
