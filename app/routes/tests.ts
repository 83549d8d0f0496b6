import { FAMILY, type ScreenTable } from '@/src/navigation/types';
import TestsTile from '../family/tests/tests-tile';

declare global {
    interface ScreenParams {
        Tests: undefined;
    }
}

export const testsScreens = {
    Tests: {
        path: 'tests',
        audiences: FAMILY,
        load: async () => (await import('../bundles/family')).Tests,
        tile: TestsTile,
    },
} satisfies ScreenTable;
