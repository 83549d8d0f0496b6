import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Exports: undefined;
    }
}

export const exportsScreens = {} satisfies ScreenTable;
