import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        SignIn: { code?: string } | undefined;
        Unlinked: undefined;
        Settings: undefined;
    }
}

export const accountScreens = {
    SignIn: { path: 'sign-in', audiences: ['guest'], load: () => import('../account/sign-in') },
} satisfies ScreenTable;
