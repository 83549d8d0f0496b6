import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Absences: { status?: 'pending' | 'excused' | 'unexcused' } | undefined;
        ClassAbsences: { classId?: string } | undefined;
        Today: undefined;
    }
}

export const absencesScreens = {} satisfies ScreenTable;
