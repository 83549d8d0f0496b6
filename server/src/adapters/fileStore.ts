import { Readable } from 'node:stream';
import { createPool } from '../db/pool';
import { prepareStatement } from '../db/statement';
import { createLogger } from '../logger';
import type { Settings } from '../settings';

/** Holds the content of the rows in `files`. It checks no permissions. */
export type FileStore = {
    writeFile: (fileId: string, content: AsyncIterable<Buffer>) => Promise<void>;
    readFile: (fileId: string) => Readable;
    /** Also deletes a partly written file, and ignores a missing one. */
    deleteFile: (fileId: string) => Promise<void>;
    close: () => Promise<void>;
};

// pg reads a chunk as hex text. At this size it fits in one 64 KB socket read, which lowers peak memory.
const CHUNK_BYTES = 30 * 1024;
// Transfers have their own pool so that they never keep other requests waiting for a connection.
const POOL_SIZE = 3;

async function* splitIntoChunks(content: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    // The buffer is reused, so a chunk is valid only until the next one is requested.
    const chunk = Buffer.allocUnsafe(CHUNK_BYTES);
    let chunkLength = 0;
    for await (const part of content) {
        for (let offset = 0; offset < part.length;) {
            const copiedBytes = part.copy(chunk, chunkLength, offset);
            offset += copiedBytes;
            chunkLength += copiedBytes;
            if (chunkLength < CHUNK_BYTES) continue;
            yield chunk;
            chunkLength = 0;
        }
    }
    if (chunkLength > 0) yield chunk.subarray(0, chunkLength);
}

/** Each chunk is one statement, so a slow client holds no connection between chunks. */
export function createPostgresFileStore(settings: Settings): FileStore {
    const pool = createPool({
        databaseUrl: settings.DATABASE_URL,
        size: POOL_SIZE,
        logger: createLogger(settings.LOG_LEVEL),
    });

    async function* readChunks(fileId: string): AsyncGenerator<Buffer> {
        for (let chunkIndex = 0; ; chunkIndex += 1) {
            const { rows } = await pool.query<{ content: Buffer }>(
                prepareStatement(
                    'select content from file_chunks where file_id = $1 and chunk_index = $2',
                    [fileId, chunkIndex],
                ),
            );
            if (rows.length === 0) return;
            yield rows[0].content;
        }
    }

    return {
        async writeFile(fileId, content) {
            let chunkIndex = 0;
            for await (const chunk of splitIntoChunks(content)) {
                await pool.query(
                    prepareStatement(
                        'insert into file_chunks (file_id, chunk_index, content) values ($1, $2, $3)',
                        [fileId, chunkIndex, chunk],
                    ),
                );
                chunkIndex += 1;
            }
        },
        readFile: (fileId) => Readable.from(readChunks(fileId), { objectMode: false }),
        async deleteFile(fileId) {
            await pool.query('delete from file_chunks where file_id = $1', [fileId]);
        },
        close: () => pool.end(),
    };
}
