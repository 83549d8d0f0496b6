import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Import: { kind?: 'students' | 'staff' | 'subjects' | 'timetable' } | undefined;
    }
}

export const importsScreens = {} satisfies ScreenTable;
