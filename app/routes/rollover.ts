import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        NewYear: undefined;
    }
}

export const rolloverScreens = {} satisfies ScreenTable;
