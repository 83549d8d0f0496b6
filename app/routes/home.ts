import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Home: undefined;
    }
}

export const homeScreens = {} satisfies ScreenTable;
