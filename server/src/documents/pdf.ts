import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import type { Language } from '@zvono/contract';
import PDFDocument from 'pdfkit';

export type PdfDocument = PDFKit.PDFDocument;

/** In points, on every side. */
export const PDF_MARGIN = 48;

/** The names to pass to `document.font()`. */
export const PDF_FONTS = { medium: '500Medium', bold: '700Bold', heavy: '800ExtraBold' };

export const PDF_COLORS = {
    text: '#0A1F3A',
    muted: '#566173',
    accent: '#7F5A0C',
    gold: '#E2B94B',
    border: '#EBDDB0',
    well: '#FAF5E8',
};

export type PdfTextStyle = { font: string; size: number; color: string };

type PdfMetadata = { title: string; language: Language };

const resolveModule = createRequire(import.meta.url).resolve;

/**
 * Renders an A4 document in Manrope, which has every Serbian letter. The first page exists when
 * `drawContent` is called, and pages stay buffered so that it can use `switchToPage()`.
 */
export async function renderPdf(
    { title, language }: PdfMetadata,
    drawContent: (document: PdfDocument) => void | Promise<void>,
): Promise<Buffer> {
    const document = new PDFDocument({
        size: 'A4',
        margin: PDF_MARGIN,
        bufferPages: true,
        lang: language,
        displayTitle: true,
        info: { Title: title, Creator: 'Zvono' },
    });
    for (const name of Object.values(PDF_FONTS)) {
        const path = resolveModule(`@expo-google-fonts/manrope/${name}/Manrope_${name}.ttf`);
        document.registerFont(name, path);
    }
    document.font(PDF_FONTS.medium).fontSize(10).fillColor(PDF_COLORS.text);

    await drawContent(document);
    document.end();
    return buffer(document);
}

export function applyTextStyle(
    document: PdfDocument,
    { font, size, color }: PdfTextStyle,
): PdfDocument {
    return document.font(font).fontSize(size).fillColor(color);
}
