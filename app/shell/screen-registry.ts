import {
    getStateFromPath,
    type LinkingOptions,
    type ParamListBase,
} from '@react-navigation/native';
import {
    getTabRouteName,
    NAVIGATION_BY_AUDIENCE,
    type TabDefinition,
} from '@/src/navigation/audienceNavigation';
import type { Audience, ScreenName } from '@/src/navigation/types';
import { redirectInvitePath } from '../account/invite-link';
import { SCREENS } from '../routes';

export function listScreens(audience: Audience): ScreenName[] {
    return (Object.keys(SCREENS) as ScreenName[]).filter((screen) =>
        SCREENS[screen].audiences.includes(audience),
    );
}

export function listTabs(audience: Audience): TabDefinition[] {
    return NAVIGATION_BY_AUDIENCE[audience].tabs;
}

/** The screens that can be pushed on any tab's stack. */
export function listStackScreens(audience: Audience): ScreenName[] {
    const tabScreens = listTabs(audience).map((tab) => tab.screen);
    return listScreens(audience).filter((screen) => !tabScreens.includes(screen));
}

/** Gives each screen the address /app/<tab path>/<screen path>. */
export function createLinking(audience: Audience): LinkingOptions<ParamListBase> {
    const stackPaths = Object.fromEntries(
        listStackScreens(audience).map((screen) => [screen, SCREENS[screen].path]),
    );
    const tabEntries = listTabs(audience).map(({ screen }) => [
        getTabRouteName(screen),
        {
            path: SCREENS[screen].path,
            initialRouteName: screen,
            screens: { [screen]: '', ...stackPaths },
        },
    ]);
    return {
        prefixes: ['zvono://'],
        getStateFromPath: (path, options) =>
            getStateFromPath(redirectInvitePath(path, audience), options),
        config: { path: 'app', screens: Object.fromEntries(tabEntries) },
    };
}
