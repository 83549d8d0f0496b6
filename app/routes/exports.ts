import type { ScreenTable } from '@/src/navigation/types';
import ExportsTile from '../admin/exports/exports-tile';

declare global {
    interface ScreenParams {
        Exports: undefined;
    }
}

export const exportsScreens = {
    Exports: {
        path: 'export',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).Exports,
        tile: ExportsTile,
    },
} satisfies ScreenTable;
