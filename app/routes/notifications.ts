import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Notifications: undefined;
    }
}

export const notificationsScreens = {} satisfies ScreenTable;
