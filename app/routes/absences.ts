import type { AbsenceStatus } from '@zvono/contract';
import { STAFF, type ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Absences: { status?: AbsenceStatus } | undefined;
        ClassAbsences: { classId?: string } | undefined;
        StudentAbsences: { classId: string; studentId: string };
        Today: undefined;
        /** `studentId` is set for an individual lesson. */
        RollCall: { subjectId: string; date: string; lessonNo: string; studentId?: string };
    }
}

export const absencesScreens = {
    RollCall: {
        path: 'roll-call/:subjectId/:date/:lessonNo',
        audiences: STAFF,
        hidesTabBar: true,
        load: () => import('../teacher/roll-call/roll-call'),
    },
} satisfies ScreenTable;
