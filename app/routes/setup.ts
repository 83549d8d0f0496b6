import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Overview: undefined;
        SchoolSetup: undefined;
        People: undefined;
        Years: undefined;
        Classes: undefined;
    }
}

export const setupScreens = {} satisfies ScreenTable;
