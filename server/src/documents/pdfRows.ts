import { sumBy } from '@zvono/contract';
import { applyTextStyle, PDF_COLORS, PDF_FONTS, PDF_MARGIN, type PdfDocument } from './pdf';

const CELL_PADDING = 8;

const TEXT_STYLES = {
    title: { font: PDF_FONTS.heavy, size: 18, color: PDF_COLORS.text },
    heading: { font: PDF_FONTS.heavy, size: 12, color: PDF_COLORS.text },
    label: { font: PDF_FONTS.heavy, size: 8, color: PDF_COLORS.accent },
    strong: { font: PDF_FONTS.bold, size: 9.5, color: PDF_COLORS.text },
    body: { font: PDF_FONTS.medium, size: 9.5, color: PDF_COLORS.text },
    caption: { font: PDF_FONTS.medium, size: 8, color: PDF_COLORS.muted },
};

export type PdfCell = {
    text: string;
    style: keyof typeof TEXT_STYLES;
    /** Share of the row's width; 1 by default. */
    flex?: number;
    align?: 'center' | 'right';
};

export type PdfRow = {
    cells: PdfCell[];
    paddingTop?: number;
    paddingBottom?: number;
    backgroundColor?: string;
    borderColor?: string;
};

function getRowWidth(document: PdfDocument): number {
    return document.page.width - 2 * PDF_MARGIN;
}

function getCellWidth(document: PdfDocument, { cells }: PdfRow, { flex = 1 }: PdfCell): number {
    const totalFlex = sumBy(cells, (cell) => cell.flex ?? 1);
    return (getRowWidth(document) * flex) / totalFlex;
}

// Typed line breaks could make a row taller than a page.
function collapseWhitespace(text: string): string {
    return text.replace(/\s+/g, ' ');
}

function measureRowHeight(document: PdfDocument, row: PdfRow): number {
    const textHeights = row.cells.map((cell) =>
        applyTextStyle(document, TEXT_STYLES[cell.style]).heightOfString(
            collapseWhitespace(cell.text),
            {
                width: getCellWidth(document, row, cell) - 2 * CELL_PADDING,
            },
        ),
    );
    return (row.paddingTop ?? 0) + Math.max(0, ...textHeights) + (row.paddingBottom ?? 0);
}

/** Draws `row` at `top` without a page break, also inside the page's margin. */
export function drawRowAt(document: PdfDocument, row: PdfRow, top: number): void {
    const width = getRowWidth(document);
    const height = measureRowHeight(document, row);
    if (row.backgroundColor)
        document.rect(PDF_MARGIN, top, width, height).fill(row.backgroundColor);
    if (row.borderColor)
        document.rect(PDF_MARGIN, top + height - 0.6, width, 0.6).fill(row.borderColor);

    let left = PDF_MARGIN;
    for (const cell of row.cells) {
        const cellWidth = getCellWidth(document, row, cell);
        applyTextStyle(document, TEXT_STYLES[cell.style]).text(
            collapseWhitespace(cell.text),
            left + CELL_PADDING,
            top + (row.paddingTop ?? 0),
            {
                width: cellWidth - 2 * CELL_PADDING,
                // With an explicit height, pdfkit adds no page of its own.
                height: document.page.height,
                align: cell.align,
            },
        );
        left += cellWidth;
    }
    document.y = top + height;
}

/** Draws `rows` below the previous ones, on a new page unless all of them fit. */
export function drawRowGroup(document: PdfDocument, rows: PdfRow[]): void {
    const height = sumBy(rows, (row) => measureRowHeight(document, row));
    if (document.y + height > document.page.maxY()) document.addPage();
    for (const row of rows) drawRowAt(document, row, document.y);
}
