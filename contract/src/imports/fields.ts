import type { LocalizedText } from '../core';

export const IMPORT_KINDS = ['staff', 'students', 'subjects', 'timetable'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_FIELD_LABELS = {
    studentNo: { en: 'Student number', sr: 'Евиденциони број' },
    surname: { en: 'Surname', sr: 'Презиме' },
    givenName: { en: 'Given name', sr: 'Име' },
    fullName: { en: 'Full name', sr: 'Име и презиме' },
    surnameFirstName: { en: 'Surname and given name', sr: 'Презиме и име' },
    birthDate: { en: 'Date of birth', sr: 'Датум рођења' },
    className: { en: 'Class', sr: 'Одјељење' },
    programme: { en: 'Programme', sr: 'Смјер' },
    guardianName: { en: 'Guardian', sr: 'Родитељ' },
    guardianEmail: { en: 'Guardian e-mail', sr: 'Имејл родитеља' },
    secondGuardianName: { en: 'Second guardian', sr: 'Други родитељ' },
    secondGuardianEmail: { en: 'Second guardian e-mail', sr: 'Имејл другог родитеља' },
    role: { en: 'Role', sr: 'Улога' },
    email: { en: 'E-mail', sr: 'Имејл' },
    subjectName: { en: 'Subject', sr: 'Предмет' },
    teacherName: { en: 'Teacher', sr: 'Наставник' },
    roster: { en: 'Group members', sr: 'Ученици у групи' },
    weekday: { en: 'Day', sr: 'Дан' },
    lessonNo: { en: 'Lesson', sr: 'Час' },
    room: { en: 'Room', sr: 'Учионица' },
    start: { en: 'Start', sr: 'Почетак' },
    end: { en: 'End', sr: 'Крај' },
} satisfies Record<string, LocalizedText>;
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

const NAME_FIELDS: ImportField[] = ['surname', 'givenName', 'fullName', 'surnameFirstName'];

export const IMPORT_FIELDS: Record<ImportKind, ImportField[]> = {
    students: [
        'studentNo',
        ...NAME_FIELDS,
        'birthDate',
        'className',
        'programme',
        'guardianName',
        'guardianEmail',
        'secondGuardianName',
        'secondGuardianEmail',
    ],
    staff: [...NAME_FIELDS, 'role', 'email'],
    subjects: ['className', 'subjectName', 'teacherName', 'roster'],
    timetable: [
        'className',
        'weekday',
        'lessonNo',
        'subjectName',
        'teacherName',
        'room',
        'start',
        'end',
        'studentNo',
    ],
};

/** `fullName` stands for any of the ways to give a name. */
export const REQUIRED_IMPORT_FIELDS: Record<ImportKind, ImportField[]> = {
    students: ['studentNo', 'fullName', 'birthDate', 'className'],
    staff: ['fullName'],
    subjects: ['className', 'subjectName'],
    timetable: ['className', 'weekday', 'lessonNo', 'subjectName'],
};

export function listOptionalImportFields(kind: ImportKind): ImportField[] {
    const excludedFields = [...REQUIRED_IMPORT_FIELDS[kind], ...NAME_FIELDS];
    return IMPORT_FIELDS[kind].filter((field) => !excludedFields.includes(field));
}
