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
        load: () => import('../family/activities/activities'),
        tile: ActivitiesTile,
    },
    ActivityDetail: {
        path: 'activities/:activityId',
        audiences: FAMILY,
        load: () => import('../family/activities/activity-detail'),
    },
    ManageActivities: {
        path: 'manage-activities',
        audiences: STAFF,
        load: () => import('../teacher/activities/manage-activities'),
        tile: ManageActivitiesTile,
    },
    ManageActivity: {
        path: 'manage-activities/:activityId',
        audiences: STAFF,
        load: () => import('../teacher/activities/manage-activity'),
    },
    ClassActivities: {
        path: 'class-activities/:classId',
        audiences: STAFF,
        load: () => import('../teacher/activities/class-activities'),
    },
} satisfies ScreenTable;
