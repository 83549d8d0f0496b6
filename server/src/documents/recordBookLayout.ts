import {
    ABSENCE_STATUSES,
    formatAverage,
    formatDate,
    formatMemberDates,
    formatRecordBehaviour,
    formatRecordSuccess,
    GRADE_LABELS,
    localizeText,
    summarizeYearRecords,
    type IsoDate,
    type Language,
    type RecordBook,
    type RecordYear,
    type YearRecords,
} from '@zvono/contract';
import { PDF_COLORS } from './pdf';
import type { PdfCell, PdfRow } from './pdfRows';
import type { RecordBookTexts } from './recordBookTexts';

export type RecordPage = {
    ministryName: string;
    issueDate: IsoDate;
    language: Language;
    texts: RecordBookTexts;
    book: RecordBook;
    year: RecordYear;
    records: YearRecords;
};

/** Rows that stay together on one page. */
type RowGroup = PdfRow[];

const GRADE_COLUMN_FLEX = [3.3, 1.2, 2.1, 2.1];
const SPACER: PdfRow = { cells: [], paddingTop: 10 };

function buildTableRow(cells: PdfCell[]): PdfRow {
    return { cells, paddingTop: 2, paddingBottom: 2, borderColor: PDF_COLORS.border };
}

function buildGradeRow(style: PdfCell['style'], values: string[]): PdfRow {
    return buildTableRow(
        values.map((text, index) => ({ text, style, flex: GRADE_COLUMN_FLEX[index] })),
    );
}

/** The heading stays with the first row. A section without rows is omitted. */
function buildSection(heading: PdfRow, rows: PdfRow[]): RowGroup[] {
    const headingRow = { ...heading, borderColor: PDF_COLORS.gold };
    return rows.map((row, index) => (index === 0 ? [SPACER, headingRow, row] : [row]));
}

function buildTitledSection(title: string, rows: PdfRow[]): RowGroup[] {
    return buildSection(buildTableRow([{ text: title.toUpperCase(), style: 'label' }]), rows);
}

function buildLetterhead({ ministryName, issueDate, language, texts, book }: RecordPage): RowGroup {
    return [
        {
            cells: [
                { text: ministryName.toUpperCase(), style: 'label', flex: 2 },
                { text: texts.informative.toUpperCase(), style: 'label', align: 'right' },
            ],
        },
        {
            cells: [
                { text: book.schoolName, style: 'heading', flex: 2 },
                { text: formatDate(issueDate, language, 'long'), style: 'body', align: 'right' },
            ],
            paddingTop: 2,
            paddingBottom: 8,
            borderColor: PDF_COLORS.text,
        },
        { cells: [{ text: texts.title.toUpperCase(), style: 'label' }], paddingTop: 14 },
        { cells: [{ text: book.fullName, style: 'title' }], paddingBottom: 8 },
    ];
}

function buildIdentity({ language, texts, book, year, records }: RecordPage): RowGroup {
    const yearLabel = year.isInProgress ? `${year.label} (${texts.inProgress})` : year.label;
    const lines: { label: string; value: string | null; flex?: number }[][] = [
        [
            { label: texts.schoolYear, value: yearLabel },
            { label: texts.className, value: records.className },
            { label: texts.studentNo, value: book.studentNo },
            { label: texts.birthDate, value: formatDate(book.birthDate, language, 'long') },
        ],
        [
            { label: texts.programme, value: book.programme },
            { label: texts.classTeacher, value: records.classTeacherName },
            { label: texts.guardians, value: book.guardianNames.join(', '), flex: 2 },
        ],
    ];
    const backgroundColor = PDF_COLORS.well;
    return lines.flatMap((fields): PdfRow[] => [
        {
            cells: fields.map(({ label, flex }) => ({ text: label, style: 'caption', flex })),
            paddingTop: 5,
            backgroundColor,
        },
        {
            cells: fields.map(({ value, flex }) => ({ text: value || '–', style: 'strong', flex })),
            paddingBottom: 5,
            backgroundColor,
        },
    ]);
}

function formatFinalGrade(value: number | null, language: Language): string {
    return value === null ? '–' : `${localizeText(GRADE_LABELS[value], language)} (${value})`;
}

function buildGradeTable({ language, texts, records }: RecordPage): RowGroup[] {
    const { subjects, overallAverage, term1Success, yearSuccess } = summarizeYearRecords(records);
    const columnTitles = [texts.subject, texts.average, texts.term1, texts.yearEnd];
    const heading = buildGradeRow(
        'label',
        columnTitles.map((title) => title.toUpperCase()),
    );
    const subjectRows = subjects.map(({ name, average, term1FinalValue, finalValue }) =>
        buildGradeRow('body', [
            name,
            formatAverage(average, language),
            formatFinalGrade(term1FinalValue, language),
            formatFinalGrade(finalValue, language),
        ]),
    );
    const summaryRows = [
        [
            texts.overall,
            formatAverage(overallAverage, language),
            formatRecordSuccess(term1Success, language),
            formatRecordSuccess(yearSuccess, language),
        ],
        [
            texts.behaviour,
            '',
            formatRecordBehaviour(records.behaviourByTerm[1], language),
            formatRecordBehaviour(records.behaviourByTerm[2], language),
        ],
    ].map((values) => ({ ...buildGradeRow('strong', values), backgroundColor: PDF_COLORS.well }));
    return buildSection(heading, [...subjectRows, ...summaryRows]);
}

function buildDatedRow(text: string, dates: string): PdfRow {
    return buildTableRow([
        { text, style: 'body', flex: 2.6 },
        { text: dates, style: 'body', align: 'right' },
    ]);
}

function buildOmissionNotice({ book, texts }: RecordPage): RowGroup {
    const labels = book.years.filter(({ records }) => !records).map(({ label }) => label);
    if (labels.length === 0) return [];
    const text = `${texts.omittedYears}: ${labels.join(', ')}`;
    return [{ cells: [{ text, style: 'caption' }], paddingTop: 4 }];
}

/** The content of one student's year, from top to bottom. */
export function buildRecordPage(page: RecordPage): RowGroup[] {
    const { language, texts, records } = page;
    const absenceRow = buildTableRow(
        ABSENCE_STATUSES.map((status) => ({
            text: `${texts[status]}: ${records.absences[status]}`,
            style: 'body',
        })),
    );
    const activityRows = records.activities.map((activity) =>
        buildDatedRow(activity.name, formatMemberDates(activity, language)),
    );
    const commendationRows = records.commendations.map(({ value, reason, date }) =>
        buildDatedRow(`${value}: ${reason}`, formatDate(date, language, 'numeric')),
    );
    return [
        buildLetterhead(page),
        buildIdentity(page),
        buildOmissionNotice(page),
        ...buildGradeTable(page),
        ...buildTitledSection(texts.absences, [absenceRow]),
        ...buildTitledSection(texts.activities, activityRows),
        ...buildTitledSection(texts.commendations, commendationRows),
    ];
}
