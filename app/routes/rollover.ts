import type { ScreenTable } from '@/src/navigation/types';
import NewYearTile from '../admin/rollover/new-year-tile';

declare global {
    interface ScreenParams {
        NewYear: undefined;
    }
}

export const rolloverScreens = {
    NewYear: {
        path: 'new-year',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).NewYear,
        tile: NewYearTile,
    },
} satisfies ScreenTable;
