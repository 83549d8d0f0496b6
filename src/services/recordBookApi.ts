import type { RecordBook } from '@zvono/contract';
import { downloadFile } from './fileTransfer';
import { sendRequest, type RequestOptions } from './http';
import { fetchList } from './resourceClient';

export function fetchRecordBook(
    params: { studentId: string },
    options?: RequestOptions,
): Promise<RecordBook> {
    return sendRequest({ ...options, url: '/record-book', params });
}

export function fetchClassRecordBooks(
    filter: { classId: string },
    options?: RequestOptions,
): Promise<RecordBook[]> {
    return fetchList('/record-books', filter, options);
}

export function downloadRecordBook(studentId: string, title: string): Promise<void> {
    return downloadFile({ url: '/record-book/pdf', params: { studentId } }, `${title}.pdf`);
}

export function downloadClassRecordBooks(classId: string, title: string): Promise<void> {
    return downloadFile({ url: '/record-books/pdf', params: { classId } }, `${title}.pdf`);
}
