import { ALL_ROLES, type ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Notifications: { tab?: 'inbox' | 'settings' } | undefined;
    }
}

export const notificationsScreens = {
    Notifications: {
        path: 'notifications',
        audiences: ALL_ROLES,
        load: async () => (await import('../bundles/common')).Notifications,
    },
} satisfies ScreenTable;
