import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Conduct: undefined;
        ClassConduct: { classId: string };
    }
}

export const conductScreens = {} satisfies ScreenTable;
