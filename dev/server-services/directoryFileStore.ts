import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from '../../server/src/adapters/fileStore';

const FILES_DIRECTORY = join(__dirname, '../.data/files');

export const directoryFileStore: FileStore = {
    async writeFile(fileId, content) {
        await mkdir(FILES_DIRECTORY, { recursive: true });
        await writeFile(join(FILES_DIRECTORY, fileId), content);
    },
    readFile: (fileId) => createReadStream(join(FILES_DIRECTORY, fileId)),
    deleteFile: (fileId) => rm(join(FILES_DIRECTORY, fileId), { force: true }),
    async close() {},
};
