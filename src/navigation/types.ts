import type { Role } from '@zvono/contract';
import type { ComponentType } from 'react';

declare global {
    /** Route parameters by screen name. Each file in app/routes/ adds its own screens. */
    interface ScreenParams {
        More: undefined;
    }
}

export type ScreenName = keyof ScreenParams;

/** `guest` is signed out; `unlinked` is signed in without any membership. */
export type Audience = Role | 'guest' | 'unlinked';

export const FAMILY: Audience[] = ['parent', 'student'];
export const STAFF: Audience[] = ['teacher', 'admin'];
export const ALL_ROLES: Audience[] = [...FAMILY, ...STAFF];

export type ScreenDefinition = {
    /** The web address below the tab's own. `:name` is a parameter; others go in the query string. */
    path: string;
    audiences: Audience[];
    load: () => Promise<{ default: ComponentType }>;
    /** The screen's entry in the menus of audienceNavigation.ts. */
    tile?: ComponentType;
    hidesTabBar?: boolean;
    /** Holds no state about a membership, so a switch renders it again instead of remounting it. */
    isStateless?: boolean;
};

export type ScreenTable = Partial<Record<ScreenName, ScreenDefinition>>;
