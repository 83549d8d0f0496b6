import { FAMILY, STAFF, type ScreenTable } from '@/src/navigation/types';
import ActivitiesTile from '../family/activities/activities-tile';
import ManageActivitiesTile from '../teacher/activities/manage-activities-tile';

declare global {
    interface ScreenParams {
        Activities: undefined;
        ActivityDetail: { activityId: string };
        ManageActivities: undefined;
        ManageActivity: { activityId: string };
        ClassActivities: { classId: string };
    }
}

export const activitiesScreens = {
    Activities: {
        path: 'activities',
        audiences: FAMILY,
        load: async () => (await import('../bundles/family')).Activities,
        tile: ActivitiesTile,
    },
    ActivityDetail: {
        path: 'activities/:activityId',
        audiences: FAMILY,
        load: async () => (await import('../bundles/family')).ActivityDetail,
    },
    ManageActivities: {
        path: 'manage-activities',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).ManageActivities,
        tile: ManageActivitiesTile,
    },
    ManageActivity: {
        path: 'manage-activities/:activityId',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).ManageActivity,
    },
    ClassActivities: {
        path: 'class-activities/:classId',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).ClassActivities,
    },
} satisfies ScreenTable;
