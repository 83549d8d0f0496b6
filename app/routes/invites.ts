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
        load: () => import('../admin/invites/class-invites'),
        tile: ClassInvitesTile,
    },
} satisfies ScreenTable;
