import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Activities: undefined;
        ManageActivities: undefined;
        ClassActivities: { classId: string };
    }
}

export const activitiesScreens = {} satisfies ScreenTable;
