import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Links: undefined;
        ManageLinks: undefined;
    }
}

export const linksScreens = {} satisfies ScreenTable;
