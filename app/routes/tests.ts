import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Tests: undefined;
    }
}

export const testsScreens = {} satisfies ScreenTable;
