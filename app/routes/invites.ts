import { STAFF, type ScreenTable } from '@/src/navigation/types';
import ClassInvitesTile from '../admin/invites/class-invites-tile';

declare global {
    interface ScreenParams {
        ClassInvites: { classId?: string; group?: 'parents' | 'students' | 'staff' } | undefined;
    }
}

export const invitesScreens = {
    ClassInvites: {
        path: 'invites',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).ClassInvites,
        tile: ClassInvitesTile,
    },
} satisfies ScreenTable;
