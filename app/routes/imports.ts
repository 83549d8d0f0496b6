import type { ImportKind } from '@zvono/contract';
import type { ScreenTable } from '@/src/navigation/types';
import { ImportTile } from '../admin/setup/setup-tiles';

declare global {
    interface ScreenParams {
        Import: { kind?: ImportKind; yearId?: string } | undefined;
    }
}

export const importsScreens = {
    Import: {
        path: 'import',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).Import,
        tile: ImportTile,
    },
} satisfies ScreenTable;
