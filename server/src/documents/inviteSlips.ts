import { setImmediate } from 'node:timers/promises';
import {
    formatCode,
    formatDate,
    localizeText,
    type Language,
    type LocalizedText,
} from '@zvono/contract';
import QRCode from 'qrcode';
import { buildInviteUrl } from '../routes/accounts/codes';
import { getAddresseeLabel, type InviteDetails } from '../routes/invites/inviteDetails';
import {
    applyTextStyle,
    PDF_COLORS,
    PDF_FONTS,
    PDF_MARGIN,
    renderPdf,
    type PdfDocument,
    type PdfTextStyle,
} from './pdf';

type InviteSlip = InviteDetails & { code: string };

const SLIPS_PER_PAGE = 4;
const SLIP_PADDING = 26;
const QR_SIZE = 104;
const CODE_COLUMN_WIDTH = 150;
const COLUMN_GAP = 20;

const TEXT_STYLES = {
    label: { font: PDF_FONTS.heavy, size: 9, color: PDF_COLORS.accent },
    title: { font: PDF_FONTS.heavy, size: 17, color: PDF_COLORS.text },
    strong: { font: PDF_FONTS.bold, size: 10, color: PDF_COLORS.text },
    body: { font: PDF_FONTS.medium, size: 9, color: PDF_COLORS.muted },
} satisfies Record<string, PdfTextStyle>;

const TEXTS = {
    title: { en: 'Zvono · Invitation to the e-diary', sr: 'Звоно · Позивница за е-дневник' },
    instructions: {
        en: '1. Scan the QR code, or open {{host}} and choose “I have a code”.\n2. Enter your e-mail and choose a password. If you already use Zvono, enter the ones you have.\nThe code works once and is for one person. Keep it private.',
        sr: '1. Скенирајте QR код или отворите {{host}} и изаберите „Имам код“.\n2. Унесите имејл и изаберите лозинку. Ако већ користите Звоно, унесите постојеће податке.\nКод важи једном и за једну особу. Не показујте га другима.',
    },
    expiry: { en: 'Valid until {{date}}', sr: 'Важи до {{date}}' },
} satisfies Record<string, LocalizedText>;

/** Drawn as vector squares, which stay sharp on any printer. */
function drawQrCode(document: PdfDocument, url: string, left: number, top: number): void {
    const { modules } = QRCode.create(url);
    document
        .save()
        .translate(left, top)
        .scale(QR_SIZE / modules.size);
    for (let row = 0; row < modules.size; row += 1) {
        for (let column = 0; column < modules.size; column += 1) {
            if (modules.get(row, column)) document.rect(column, row, 1, 1);
        }
    }
    document.fill(PDF_COLORS.text).restore();
}

type SlipContext = { top: number; publicUrl: string; language: Language };

function drawDescription(
    document: PdfDocument,
    slip: InviteSlip,
    { top, publicUrl, language }: SlipContext,
): void {
    const width = document.page.width - 2 * PDF_MARGIN - CODE_COLUMN_WIDTH - COLUMN_GAP;
    const bottom = top + document.page.height / SLIPS_PER_PAGE - SLIP_PADDING;
    const addressee = [slip.guardianName, getAddresseeLabel(slip.role, language)].filter(Boolean);
    const details = [slip.className, slip.schoolName].filter(Boolean);
    const { host } = new URL(publicUrl);

    function drawParagraph(text: string, style: PdfTextStyle, marginBottom: number): void {
        // With a height, pdfkit truncates overlong text instead of starting a page.
        const options = { width, height: Math.max(bottom - document.y, 1), ellipsis: true };
        applyTextStyle(document, style).text(text, PDF_MARGIN, document.y, options);
        document.y += marginBottom;
    }

    document.y = top;
    drawParagraph(localizeText(TEXTS.title, language).toUpperCase(), TEXT_STYLES.label, 10);
    drawParagraph(addressee.join(' · '), TEXT_STYLES.strong, 0);
    drawParagraph(slip.personName, TEXT_STYLES.title, 0);
    drawParagraph(details.join(' · '), TEXT_STYLES.strong, 10);
    drawParagraph(localizeText(TEXTS.instructions, language, { host }), TEXT_STYLES.body, 0);
}

function drawCodeColumn(
    document: PdfDocument,
    slip: InviteSlip,
    { top, publicUrl, language }: SlipContext,
): void {
    const left = document.page.width - PDF_MARGIN - CODE_COLUMN_WIDTH;
    const options = { width: CODE_COLUMN_WIDTH, height: SLIP_PADDING, align: 'center' } as const;
    const date = formatDate(slip.expiryDate, language, 'numeric');
    const qrLeft = left + (CODE_COLUMN_WIDTH - QR_SIZE) / 2;
    drawQrCode(document, buildInviteUrl(publicUrl, slip.code), qrLeft, top);
    applyTextStyle(document, TEXT_STYLES.title);
    document.text(formatCode(slip.code), left, top + QR_SIZE + 10, options);
    applyTextStyle(document, TEXT_STYLES.body);
    document.text(localizeText(TEXTS.expiry, language, { date }), options);
}

function drawCutLine(document: PdfDocument, y: number): void {
    document.save().lineWidth(0.5).dash(4, { space: 4 });
    document.moveTo(0, y).lineTo(document.page.width, y).stroke(PDF_COLORS.muted).restore();
}

export function renderInviteSlips(
    slips: InviteSlip[],
    publicUrl: string,
    language: Language,
): Promise<Buffer> {
    return renderPdf({ title: localizeText(TEXTS.title, language), language }, async (document) => {
        const slipHeight = document.page.height / SLIPS_PER_PAGE;
        for (const [index, slip] of slips.entries()) {
            const rowIndex = index % SLIPS_PER_PAGE;
            if (rowIndex > 0) drawCutLine(document, rowIndex * slipHeight);
            else if (index > 0) document.addPage();
            const context = { top: rowIndex * slipHeight + SLIP_PADDING, publicUrl, language };
            drawDescription(document, slip, context);
            drawCodeColumn(document, slip, context);
            // Yields to other requests, since a large batch takes seconds of CPU time.
            await setImmediate();
        }
    });
}
