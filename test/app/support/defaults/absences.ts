import { IDS } from '../accounts';

export const STUDENT = { id: IDS.student, fullName: 'Ana Kovač', surname: 'Kovač' };

export function setAbsencesDefaults(api) {
    api.setHandler('GET /push-status', () => ({ hasGateway: false }));
    api.setHandler('GET /roll-sheet', () => ({
        className: 'II-3',
        subjectName: 'Mathematics',
        isTaken: false,
        students: [{ ...STUDENT, isAbsent: false, isLocked: false, missedPreviousLesson: true }],
    }));
}
