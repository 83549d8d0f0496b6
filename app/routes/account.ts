import { ALL_ROLES, type Audience, type ScreenTable } from '@/src/navigation/types';
import SettingsTile from '../account/settings/settings-tile';

declare global {
    interface ScreenParams {
        SignIn: { code?: string } | undefined;
        Unlinked: { code?: string } | undefined;
        Settings: { code?: string } | undefined;
        About: undefined;
    }
}

const SIGNED_IN: Audience[] = [...ALL_ROLES, 'unlinked'];

export const accountScreens = {
    SignIn: {
        path: 'sign-in',
        audiences: ['guest'],
        load: () => import('../account/sign-in/sign-in'),
    },
    Unlinked: {
        path: 'welcome',
        audiences: ['unlinked'],
        load: () => import('../account/unlinked'),
    },
    Settings: {
        path: 'settings',
        audiences: SIGNED_IN,
        load: async () => (await import('../bundles/common')).Settings,
        tile: SettingsTile,
    },
    About: {
        path: 'about',
        audiences: SIGNED_IN,
        load: async () => (await import('../bundles/common')).About,
    },
} satisfies ScreenTable;
