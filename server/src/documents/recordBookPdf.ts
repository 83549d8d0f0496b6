import { setImmediate } from 'node:timers/promises';
import { getSchoolClock, Refusal, type Language, type RecordBook } from '@zvono/contract';
import { renderPdf, type PdfDocument } from './pdf';
import { drawRowAt, drawRowGroup, type PdfCell } from './pdfRows';
import { buildRecordPage, type RecordPage } from './recordBookLayout';
import { getRecordBookTexts } from './recordBookTexts';

/** Names the student on every sheet of a year, so that a class's printout can be handed out. */
function drawFooters(
    document: PdfDocument,
    { texts, book, year }: RecordPage,
    firstPageIndex: number,
): void {
    const pageCount = document.bufferedPageRange().count - firstPageIndex;
    for (let offset = 0; offset < pageCount; offset += 1) {
        document.switchToPage(firstPageIndex + offset);
        const reference = `${book.fullName} · ${year.label} · ${offset + 1}/${pageCount}`;
        const cells: PdfCell[] = [
            { text: texts.disclaimer, style: 'caption', flex: 1.6 },
            { text: reference, style: 'caption', align: 'right' },
        ];
        drawRowAt(document, { cells, paddingTop: 6 }, document.page.maxY());
    }
}

/** Each readable year of each book starts a new page. */
export function renderRecordBooks(
    books: RecordBook[],
    ministryName: string,
    language: Language,
): Promise<Buffer> {
    const texts = getRecordBookTexts(language);
    const pages = books.flatMap((book): RecordPage[] => {
        const issueDate = getSchoolClock(book.timeZone, new Date()).date;
        return book.years.flatMap((year) =>
            year.records
                ? { ministryName, issueDate, language, texts, book, year, records: year.records }
                : [],
        );
    });
    if (pages.length === 0) throw new Refusal('no_record_books');

    return renderPdf({ title: texts.title, language }, async (document) => {
        for (const [index, page] of pages.entries()) {
            if (index > 0) document.addPage();
            const firstPageIndex = document.bufferedPageRange().count - 1;
            for (const rows of buildRecordPage(page)) drawRowGroup(document, rows);
            drawFooters(document, page, firstPageIndex);
            // Yields to the event loop, so that a whole class does not delay other requests.
            await setImmediate();
        }
    });
}
