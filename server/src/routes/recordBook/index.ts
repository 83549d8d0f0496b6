import {
    classQuerySchema,
    parseInput,
    studentQuerySchema,
    type List,
    type RecordBook,
} from '@zvono/contract';
import type { Request, Router } from 'express';
import type { ServerContext } from '../../context';
import { renderRecordBooks } from '../../documents/recordBookPdf';
import { createConcurrencyLimit } from '../../http/concurrencyLimit';
import { getRequestLanguage } from '../../http/request';
import { sendDownload, sendJson } from '../../http/response';

const SELECT_STUDENT_BOOK = 'select * from list_record_books(array[$1::uuid])';

const SELECT_CLASS_BOOKS = `
    select * from list_record_books(
        array(select student_id from class_members where class_id = $1),
        (select year_id from classes where id = $1)
    )`;

export function registerRecordBookRoutes(router: Router, { db, settings }: ServerContext): void {
    const limitConcurrency = createConcurrencyLimit(db, { maxRunning: 2, maxQueued: 200 });

    function readStudentBook(request: Request): Promise<string> {
        const { studentId } = parseInput(studentQuerySchema, request.query);
        return db.readRow(request, SELECT_STUDENT_BOOK, [studentId]);
    }

    function readClassBooks(request: Request): Promise<string> {
        const { classId } = parseInput(classQuerySchema, request.query);
        return db.readList(request, SELECT_CLASS_BOOKS, [classId]);
    }

    function renderBooks(request: Request, books: RecordBook[]): Promise<Buffer> {
        return renderRecordBooks(books, settings.MINISTRY_NAME, getRequestLanguage(request));
    }

    router.get('/record-book', async (request, response) => {
        sendJson(response, await readStudentBook(request));
    });

    router.get(
        '/record-book/pdf',
        limitConcurrency(async (request, response) => {
            const book: RecordBook = JSON.parse(await readStudentBook(request));
            sendDownload(response, 'record-book.pdf', await renderBooks(request, [book]));
        }),
    );

    router.get('/record-books', async (request, response) => {
        sendJson(response, await readClassBooks(request));
    });

    router.get(
        '/record-books/pdf',
        limitConcurrency(async (request, response) => {
            const { items }: List<RecordBook> = JSON.parse(await readClassBooks(request));
            sendDownload(response, 'record-books.pdf', await renderBooks(request, items));
        }),
    );
}
