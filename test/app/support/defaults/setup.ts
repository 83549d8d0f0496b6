import { IDS, TODAY } from '../accounts';

const CLASS_SUMMARY = {
    id: IDS.class,
    yearId: IDS.year,
    name: 'II-3',
    classTeacherName: 'Jelena Ilić',
    studentCount: 28,
    subjectCount: 12,
    lessonCount: 0,
    unassignedSubjectNames: ['Art'],
    joinedFamilyCount: 20,
    invitedFamilyCount: 28,
};
const STUDENT_DETAILS = {
    id: IDS.student,
    classId: IDS.class,
    className: 'II-3',
    fullName: 'Ana Kovač',
    surname: 'Kovač',
    birthDate: '2010-03-04',
    studentNo: '0142',
    programme: '',
    enrolments: [
        {
            id: '1',
            classId: IDS.class,
            className: 'II-3',
            yearLabel: '2026/27',
            startDate: TODAY,
            endDate: null,
            endReason: null,
        },
    ],
};

export function setSetupDefaults(api) {
    api.setRows('/class-summaries', [CLASS_SUMMARY]);
    api.setHandler(`GET /students/${IDS.student}`, () => STUDENT_DETAILS);
}
