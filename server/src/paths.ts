import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// src/ and the bundled dist/ are siblings, so these resolve from either.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));
export const SPREADSHEET_WORKER_PATH = fileURLToPath(
    new URL(`./spreadsheet-worker${extname(import.meta.url)}`, import.meta.url),
);
