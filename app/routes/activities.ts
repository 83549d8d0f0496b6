import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Activities: undefined;
        ActivityDetail: { activityId: string };
        ManageActivities: undefined;
        ManageActivity: { activityId: string };
        ClassActivities: { classId: string };
    }
}

export const activitiesScreens = {} satisfies ScreenTable;
