import { FAMILY, STAFF, type ScreenTable } from '@/src/navigation/types';
import ConductTile from '../family/conduct/conduct-tile';

declare global {
    interface ScreenParams {
        Conduct: undefined;
        ClassConduct: { classId: string };
    }
}

export const conductScreens = {
    Conduct: {
        path: 'conduct',
        audiences: FAMILY,
        load: async () => (await import('../bundles/family')).Conduct,
        tile: ConductTile,
    },
    ClassConduct: {
        path: 'class-conduct/:classId',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).ClassConduct,
    },
} satisfies ScreenTable;
