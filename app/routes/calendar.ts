import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Calendar: { date?: string } | undefined;
    }
}

export const calendarScreens = {} satisfies ScreenTable;
