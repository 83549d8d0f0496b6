import { IDS } from '../accounts';
import { convertRowsToColumns } from '../columns';

const NO_RECORDS = { finalGrades: [], changes: [] };
const STAFF_NAMES = { [IDS.staff]: 'Jelena Ilić' };
const SUBJECT = { id: IDS.subject, name: 'Mathematics', teacherId: IDS.staff };

export function buildStudentGrades({ grades = [], ...records } = {}) {
    return {
        ...NO_RECORDS,
        grades: convertRowsToColumns(grades),
        yearIds: [IDS.year],
        subjects: [{ ...SUBJECT, key: 'mathematics', isTaken: true }],
        staffNames: STAFF_NAMES,
        seenUntil: {},
        ...records,
    };
}

export function buildGradeBook({ grades = [], ...records } = {}) {
    return {
        ...NO_RECORDS,
        grades: convertRowsToColumns(grades),
        subject: {
            ...SUBJECT,
            schoolId: IDS.school,
            yearId: IDS.year,
            classId: IDS.class,
            className: 'II-3',
            teacherName: 'Jelena Ilić',
            wholeClass: true,
            studentIds: [],
        },
        students: [{ id: IDS.student, fullName: 'Ana Kovač', surname: 'Kovač' }],
        staffNames: STAFF_NAMES,
        ...records,
    };
}

export function setGradesDefaults(api) {
    api.setHandler('GET /student-grades', () => buildStudentGrades());
    api.setHandler('GET /grade-book', () => buildGradeBook());
    api.setHandler('PUT /grade-views', () => null);
    api.setHandler('GET /class-grades', () => ({
        className: 'II-3',
        subjects: [{ key: 'art', name: 'Art' }],
        students: [{ ...buildGradeBook().students[0], gradeValues: { art: [5] }, finalValues: {} }],
    }));
}
