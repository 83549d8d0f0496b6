import type { AbsenceStatus } from '@zvono/contract';
import { FAMILY, STAFF, type ScreenTable } from '@/src/navigation/types';
import AbsencesTile from '../family/absences/absences-tile';
import ClassAbsencesTile from '../teacher/absences/class-absences-tile';

declare global {
    interface ScreenParams {
        Absences: { status?: AbsenceStatus } | undefined;
        /** The pending absences of `studentId` are listed first. */
        ClassAbsences: { classId?: string; studentId?: string } | undefined;
        StudentAbsences: { classId: string; studentId: string };
        Today: undefined;
        /** `studentId` is set for an individual lesson. */
        RollCall: { subjectId: string; date: string; lessonNo: string; studentId?: string };
    }
}

export const absencesScreens = {
    Absences: {
        path: 'absences',
        audiences: FAMILY,
        tile: AbsencesTile,
        load: async () => (await import('../bundles/family')).Absences,
    },
    ClassAbsences: {
        path: 'class-absences',
        audiences: STAFF,
        tile: ClassAbsencesTile,
        load: async () => (await import('../bundles/staff')).ClassAbsences,
    },
    StudentAbsences: {
        path: 'class-absences/:classId/:studentId',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).StudentAbsences,
    },
    Today: {
        path: 'today',
        audiences: ['teacher'],
        load: async () => (await import('../bundles/staff')).Today,
    },
    RollCall: {
        path: 'roll-call/:subjectId/:date/:lessonNo',
        audiences: STAFF,
        hidesTabBar: true,
        load: async () => (await import('../bundles/staff')).RollCall,
    },
} satisfies ScreenTable;
