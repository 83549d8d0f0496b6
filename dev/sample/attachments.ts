import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { findAttachmentMime, type Attachment } from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import { PDF_FONTS, renderPdf } from '../../server/src/documents/pdf';
import { directoryFileStore } from '../server-services/directoryFileStore';
import type { SeedContext } from './types';

async function insertFile(
    { transaction }: SeedContext,
    ownerId: string,
    name: string,
    content: Buffer,
): Promise<Attachment> {
    const file = { name, mime: findAttachmentMime(name) ?? '', size: content.length };
    const fileId = await insertRow(transaction, 'files', { ...file, ownerId, status: 'attached' });
    await directoryFileStore.writeFile(fileId, Readable.from(content));
    // A copy for the PostgreSQL store, so that the production server can serve the sample too.
    await transaction.queryRows('insert into file_chunks values ($1, 0, $2)', [fileId, content]);
    return { fileId, ...file };
}

export async function insertDoctorNote(context: SeedContext): Promise<Attachment> {
    const content = await readFile(join(__dirname, 'files/doctor-note.jpg'));
    return insertFile(context, context.profileIds.parent, 'Ljekarska potvrda.jpg', content);
}

export async function insertTripConsent(context: SeedContext): Promise<Attachment> {
    const title = 'Saglasnost za izlet';
    const content = await renderPdf({ title, language: 'sr-Latn' }, (document) => {
        document.font(PDF_FONTS.heavy).fontSize(20).text(title).moveDown();
        document.font(PDF_FONTS.medium).fontSize(12);
        document.text('Dajem saglasnost da moje dijete učestvuje u jednodnevnom izletu na Kozaru.');
        document.moveDown(3).text('Potpis roditelja: ______________________');
    });
    return insertFile(context, context.profileIds.teacher, `${title}.pdf`, content);
}
