import {
    buildClassOverview,
    formatSurnameFirst,
    GRADE_LABELS,
    localizeText,
    type ClassGrades,
    type Hundredths,
    type Language,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import {
    createSpreadsheet,
    type SpreadsheetColumn,
    type Worksheet,
} from '../../documents/spreadsheet';
import { getRequestLanguage } from '../../http/request';
import { sendDownload } from '../../http/response';
import { readClassGrades } from '../grades/classGrades';

const MIN_SUBJECT_COLUMN_WIDTH = 10;

const TEXTS = {
    averages: { en: 'Averages', sr: 'Просјеци' },
    finalGrades: { en: 'Final grades', sr: 'Закључне оцјене' },
    student: { en: 'Student', sr: 'Ученик' },
    overallAverage: { en: 'Overall average', sr: 'Укупан просјек' },
    failingSubjects: { en: 'Failing in', sr: 'Недовољне оцјене' },
    success: { en: 'Overall success', sr: 'Општи успјех' },
};

function convertToDecimal(average: Hundredths | null): number | null {
    return average === null ? null : average / 100;
}

function buildWorksheets(classGrades: ClassGrades, language: Language): Worksheet[] {
    const getText = (name: keyof typeof TEXTS): string => localizeText(TEXTS[name], language);
    const buildColumns = (
        subjectType: SpreadsheetColumn['type'],
        lastTitle: string,
    ): SpreadsheetColumn[] => [
        { title: getText('student'), width: 28 },
        ...classGrades.subjects.map(({ name }) => ({
            title: name,
            width: Math.max(name.length + 2, MIN_SUBJECT_COLUMN_WIDTH),
            type: subjectType,
        })),
        { title: getText('overallAverage'), width: 16, type: 'decimal' },
        { title: lastTitle, width: 28 },
    ];
    const students = buildClassOverview(classGrades);
    return [
        {
            name: getText('averages'),
            columns: buildColumns('decimal', getText('failingSubjects')),
            rows: students.map((student) => [
                formatSurnameFirst(student),
                ...student.cells.map(({ average }) => convertToDecimal(average)),
                convertToDecimal(student.overallAverage),
                student.failingSubjectNames.join(', '),
            ]),
        },
        {
            name: getText('finalGrades'),
            columns: buildColumns(undefined, getText('success')),
            rows: students.map(({ success, ...student }) => [
                formatSurnameFirst(student),
                ...student.cells.map(({ finalValue }) => finalValue),
                success && convertToDecimal(success.average),
                success && localizeText(GRADE_LABELS[success.grade], language),
            ]),
        },
    ];
}

export function registerClassOverviewExport(router: Router, { db }: ServerContext): void {
    router.get('/exports/class-overview', async (request, response) => {
        const classGrades: ClassGrades = JSON.parse(await readClassGrades(db, request));
        const worksheets = buildWorksheets(classGrades, getRequestLanguage(request));
        sendDownload(
            response,
            `${classGrades.className}.xlsx`,
            await createSpreadsheet(worksheets),
        );
    });
}
