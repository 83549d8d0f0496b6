import type pg from 'pg';
import type { Logger } from 'pino';
import type { FileStore } from './adapters/fileStore';
import type { Mailer } from './adapters/mailer';
import type { Database } from './db/database';
import type { SocketHub } from './realtime/socketHub';
import type { Settings } from './settings';

/** The adapters that an entry point supplies. */
export type ServerServices = { mailer: Mailer; fileStore: FileStore };

export type ServerContext = ServerServices & {
    settings: Settings;
    logger: Logger;
    db: Database;
    /** Bypasses row-level security. Only for jobs and for credentials, which requests cannot read. */
    ownerPool: pg.Pool;
    sockets: SocketHub;
};
