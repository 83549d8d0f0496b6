import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useI18n } from '@/src/i18n/context';
import { getTabRouteName } from '@/src/navigation/audienceNavigation';
import { flushPendingNavigation, navigationRef } from '@/src/navigation/navigate';
import type { Audience, ScreenName } from '@/src/navigation/types';
import { useColors, useIsDark, useIsWide } from '@/src/theme';
import { createNavigationTheme } from '@/src/theme/libraryThemes';
import { joinDetails } from '@/src/utils/text';
import MainNavigation from './main-navigation';
import ScreenHost from './screen-host';
import { createLinking, listStackScreens, listTabs } from './screen-registry';
import SessionEffects from './session-effects';
import SessionProvider from './session-provider';
import { useRouteSessionValue, useSessionValue } from './session-value';
import StaffPrefetch from './staff-prefetch';
import { useScreenPreload } from './use-screen-preload';

// Off by default in a browser, where the controls of inactive tabs would then stay focusable.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

type TabStackProps = { audience: Audience; rootScreen: ScreenName };

function TabStack({ audience, rootScreen }: TabStackProps): ReactNode {
    const membershipId = useRouteSessionValue().membership?.id;
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={rootScreen} component={ScreenHost} />
            {/* Pushed screens hold ids of one membership's records, so a switch closes them. */}
            <Stack.Group navigationKey={membershipId}>
                {listStackScreens(audience).map((screen) => (
                    <Stack.Screen key={screen} name={screen} component={ScreenHost} />
                ))}
            </Stack.Group>
        </Stack.Navigator>
    );
}

export default function RootNavigator(): ReactNode {
    const { t } = useI18n();
    const theme = createNavigationTheme(useColors(), useIsDark());
    const isWide = useIsWide();
    const { account, membership } = useSessionValue();
    const hasMembership = membership !== undefined;
    const audience: Audience = membership?.role ?? (account ? 'unlinked' : 'guest');
    const preloadedTabCount = useScreenPreload(audience);

    useEffect(() => flushPendingNavigation(membership?.id), [membership?.id]);

    return (
        <>
            <NavigationContainer
                key={audience}
                ref={navigationRef}
                onReady={() => flushPendingNavigation(membership?.id)}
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
                        hasMembership ? (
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
            {account ? (
                <SessionProvider key={account.id}>
                    <SessionEffects />
                    <StaffPrefetch />
                </SessionProvider>
            ) : null}
        </>
    );
}
