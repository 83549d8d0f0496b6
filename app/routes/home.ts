import { FAMILY, type ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Home: undefined;
    }
}

export const homeScreens = {
    Home: {
        path: 'home',
        audiences: FAMILY,
        load: () => import('../family/home/home'),
        isStateless: true,
    },
} satisfies ScreenTable;
