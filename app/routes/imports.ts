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
        load: () => import('../admin/imports/import'),
        tile: ImportTile,
    },
} satisfies ScreenTable;
