import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Timetable: { date?: string } | undefined;
        TeacherTimetable: { date?: string } | undefined;
        TimetableEditor: { classId?: string } | undefined;
        BellSchedules: undefined;
        TimetableChanges: undefined;
    }
}

export const timetableScreens = {} satisfies ScreenTable;
