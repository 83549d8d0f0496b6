import {
    ABSENCE_STATUS_LABELS,
    FINAL_PERIOD_LABELS,
    GRADE_KIND_LABELS,
    type ExportKind,
    type LocalizedText,
} from '@zvono/contract';
import type { SpreadsheetColumn } from '../../documents/spreadsheet';

export type ColumnDefinition = Omit<SpreadsheetColumn, 'title'> & {
    title: LocalizedText;
    sql: string;
    /** Replaces each stored value with its wording. */
    labels?: Record<string, LocalizedText>;
};

/** `from` names the exported table `r`; the query joins its class as `c` and its student as `s`. */
export type SheetDefinition = {
    name: LocalizedText;
    from: string;
    /** Orders the rows of one student. */
    orderBy: string;
    columns: ColumnDefinition[];
};

const STUDENT_COLUMNS: ColumnDefinition[] = [
    { title: { en: 'Class', sr: 'Одјељење' }, sql: 'c.name', width: 11 },
    { title: { en: 'Student number', sr: 'Евиденциони број' }, sql: 's.student_no', width: 18 },
    { title: { en: 'Full name', sr: 'Име и презиме' }, sql: 's.full_name', width: 28 },
];
const DATE_COLUMNS: ColumnDefinition[] = [
    { title: { en: 'Date', sr: 'Датум' }, sql: 'r.date', width: 12, type: 'date' },
    { title: { en: 'Term', sr: 'Полугодиште' }, sql: 'get_term(r.date, y.term_split)', width: 13 },
];
const SUBJECT_COLUMN = { title: { en: 'Subject', sr: 'Предмет' }, sql: 'subject.name', width: 28 };
const VALUE_COLUMN = { title: { en: 'Grade', sr: 'Оцјена' }, sql: 'r.value', width: 9 };

const STUDENTS_SHEET: SheetDefinition = {
    name: { en: 'Students', sr: 'Ученици' },
    from: 'class_members r',
    orderBy: 's.student_no',
    columns: [
        ...STUDENT_COLUMNS,
        {
            title: { en: 'Date of birth', sr: 'Датум рођења' },
            sql: 's.birth_date',
            width: 14,
            type: 'date',
        },
        { title: { en: 'Programme', sr: 'Смјер' }, sql: 's.programme', width: 28 },
    ],
};

const GRADES_SHEET: SheetDefinition = {
    name: { en: 'Grades', sr: 'Оцјене' },
    from: `grades r join subjects subject on subject.id = r.subject_id
        join staff author on author.id = r.created_by`,
    orderBy: 'subject.name, r.date, r.created_at',
    columns: [
        ...STUDENT_COLUMNS,
        SUBJECT_COLUMN,
        VALUE_COLUMN,
        ...DATE_COLUMNS,
        { title: { en: 'Kind', sr: 'Врста' }, sql: 'r.kind', width: 12, labels: GRADE_KIND_LABELS },
        { title: { en: 'Teacher', sr: 'Наставник' }, sql: 'author.full_name', width: 24 },
        { title: { en: 'Note', sr: 'Биљешка' }, sql: 'r.note', width: 40 },
    ],
};

const FINAL_GRADES_SHEET: SheetDefinition = {
    name: { en: 'Final grades', sr: 'Закључне оцјене' },
    from: 'final_grades r join subjects subject on subject.id = r.subject_id',
    orderBy: 'subject.name, r.period',
    columns: [
        ...STUDENT_COLUMNS,
        SUBJECT_COLUMN,
        VALUE_COLUMN,
        {
            title: { en: 'Period', sr: 'Период' },
            sql: 'r.period',
            width: 18,
            labels: FINAL_PERIOD_LABELS,
        },
    ],
};

const ABSENCES_SHEET: SheetDefinition = {
    name: { en: 'Absences', sr: 'Изостанци' },
    from: 'absences r',
    orderBy: 'r.date, r.lesson_no',
    columns: [
        ...STUDENT_COLUMNS,
        ...DATE_COLUMNS,
        { title: { en: 'Lesson', sr: 'Час' }, sql: 'r.lesson_no', width: 8 },
        { ...SUBJECT_COLUMN, sql: 'r.subject_name' },
        {
            title: { en: 'Status', sr: 'Статус' },
            sql: 'r.status',
            width: 14,
            labels: ABSENCE_STATUS_LABELS,
        },
    ],
};

export const SHEETS_BY_EXPORT: Record<ExportKind, SheetDefinition[]> = {
    students: [STUDENTS_SHEET],
    grades: [GRADES_SHEET, FINAL_GRADES_SHEET],
    absences: [ABSENCES_SHEET],
};
