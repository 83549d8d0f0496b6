import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useI18n } from '@/src/i18n/context';
import { getTabRouteName } from '@/src/navigation/audienceNavigation';
import { flushPendingNavigation, navigationRef } from '@/src/navigation/navigate';
import type { Audience } from '@/src/navigation/types';
import { getActiveMembership, useSession, type SessionState } from '@/src/state/session';
import { useColors, useIsDark, useIsWide } from '@/src/theme';
import { createNavigationTheme } from '@/src/theme/libraryThemes';
import { joinDetails } from '@/src/utils/text';
import MainNavigation from './main-navigation';
import { createLinking, listTabs } from './screen-registry';
import SessionEffects from './session-effects';
import SessionProvider from './session-provider';
import StaffPrefetch from './staff-prefetch';
import TabStack from './tab-stack';
import { useScreenPreload } from './use-screen-preload';

// Off by default in a browser, where the controls of inactive tabs would then stay focusable.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator();

function getMembershipId(session: SessionState): string | undefined {
    return getActiveMembership(session)?.id;
}

/** A component of its own, so that a switch of membership does not render the navigators again. */
function PendingNavigation(): null {
    const membershipId = useSession(getMembershipId);
    useEffect(() => flushPendingNavigation(membershipId), [membershipId]);
    return null;
}

export default function RootNavigator(): ReactNode {
    const { t } = useI18n();
    const theme = createNavigationTheme(useColors(), useIsDark());
    const isWide = useIsWide();
    const account = useSession((session) => session.account);
    const role = useSession((session) => getActiveMembership(session)?.role);
    const audience: Audience = role ?? (account ? 'unlinked' : 'guest');
    const preloadedTabCount = useScreenPreload(audience);

    return (
        <>
            <NavigationContainer
                key={audience}
                ref={navigationRef}
                onReady={() => flushPendingNavigation(getMembershipId(useSession.getState()))}
                theme={theme}
                linking={createLinking(audience)}
                documentTitle={{
                    formatter: (options) => joinDetails(options?.title, t('common.appName')),
                }}
            >
                <Tabs.Navigator
                    backBehavior="history"
                    screenOptions={{
                        headerShown: false,
                        tabBarPosition: isWide ? 'left' : 'bottom',
                    }}
                    tabBar={(props) =>
                        role ? (
                            <SessionProvider>
                                <MainNavigation {...props} />
                            </SessionProvider>
                        ) : null
                    }
                >
                    {listTabs(audience).map(({ screen }, index) => (
                        <Tabs.Screen
                            key={screen}
                            name={getTabRouteName(screen)}
                            options={{ lazy: index >= preloadedTabCount }}
                        >
                            {() => <TabStack audience={audience} rootScreen={screen} />}
                        </Tabs.Screen>
                    ))}
                </Tabs.Navigator>
            </NavigationContainer>
            <PendingNavigation />
            {account ? (
                <SessionProvider key={account.id}>
                    <SessionEffects />
                    <StaffPrefetch />
                </SessionProvider>
            ) : null}
        </>
    );
}
