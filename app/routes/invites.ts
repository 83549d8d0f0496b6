import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        ClassInvites: { classId?: string } | undefined;
    }
}

export const invitesScreens = {} satisfies ScreenTable;
