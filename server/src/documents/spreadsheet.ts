import { fork } from 'node:child_process';
import { Refusal, sumBy } from '@zvono/contract';
import pLimit from 'p-limit';
import { SPREADSHEET_WORKER_PATH } from '../paths';
import { writeWorkbook, type Worksheet } from './workbook';

export type { SpreadsheetColumn, SpreadsheetValue, Worksheet } from './workbook';

const MAX_IN_PROCESS_CELLS = 5000;
const MAX_QUEUED_WORKBOOKS = 5;
const WORKER_TIMEOUT_MS = 120_000;

// One worker at a time bounds the memory that exports take.
const workerQueue = pLimit(1);

function writeInWorker(worksheets: Worksheet[]): Promise<Buffer> {
    return new Promise((resolve, reject) => {
        const worker = fork(SPREADSHEET_WORKER_PATH, {
            serialization: 'advanced',
            timeout: WORKER_TIMEOUT_MS,
        });
        worker.on('error', reject);
        worker.on('exit', (code, signal) =>
            reject(
                new Error(`The spreadsheet worker exited with ${signal ?? code} and no result.`),
            ),
        );
        worker.once('message', (content: Buffer) => {
            resolve(content);
            worker.disconnect();
        });
        worker.send(worksheets);
    });
}

/** An XLSX file. Each worksheet starts with a fixed row of column titles. */
export async function createSpreadsheet(worksheets: Worksheet[]): Promise<Buffer> {
    const cellCount = sumBy(worksheets, ({ columns, rows }) => columns.length * rows.length);
    if (cellCount <= MAX_IN_PROCESS_CELLS) return writeWorkbook(worksheets);
    if (workerQueue.pendingCount >= MAX_QUEUED_WORKBOOKS) throw new Refusal('too_many_requests');
    return workerQueue(writeInWorker, worksheets);
}
