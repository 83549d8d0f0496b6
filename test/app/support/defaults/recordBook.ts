import { IDS } from '../accounts';

export function buildRecordBook(records = {}) {
    const emptyRecords = {
        className: 'II-3',
        classTeacherName: 'Jelena Ilić',
        subjects: [],
        absences: { excused: 0, unexcused: 0, pending: 0 },
        behaviourByTerm: {},
        commendations: [],
        activities: [],
    };
    return {
        studentId: IDS.student,
        fullName: 'Ana Kovač',
        surname: 'Kovač',
        birthDate: '2010-03-04',
        studentNo: '0142',
        programme: 'General programme',
        schoolName: 'Riverside Grammar School',
        timeZone: 'Europe/Sarajevo',
        guardianNames: ['Milica Kovač'],
        classTeacherId: IDS.staff,
        years: [
            {
                yearId: IDS.year,
                label: '2026/27',
                isInProgress: true,
                records: { ...emptyRecords, ...records },
            },
        ],
    };
}

export function setRecordBookDefaults(api) {
    api.setHandler('GET /record-book', () => buildRecordBook());
}
