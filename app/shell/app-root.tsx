import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from '@/components/layout/CrashBoundary';
import InputProviders from '@/components/layout/InputProviders';
import { RefreshContext } from '@/components/layout/RefreshArea';
import ToastHost from '@/components/layout/ToastHost';
import { I18nProvider } from '@/src/i18n/context';
import { reportError } from '@/src/services/crashReports';
import { startLiveUpdates } from '@/src/state/liveUpdates';
import { restorePreferences } from '@/src/state/preferences';
import { invalidateQueries, queryClient } from '@/src/state/queryClient';
import { restoreSession } from '@/src/state/session';
import { FONT_ASSETS } from '@/src/theme/fontAssets';
import DiscardRequestDialog from './discard-request-dialog';
import RootNavigator from './root-navigator';
import ThemeProvider from './theme-provider';

/** Reads only local data. A step that fails is reported and does not stop the app from opening. */
async function restoreApp(): Promise<void> {
    await Promise.all([
        loadFonts(FONT_ASSETS).catch(reportError),
        restorePreferences().then(restoreSession).catch(reportError),
    ]);
}

export default function AppRoot(): ReactNode {
    const [isRestored, setIsRestored] = useState(false);

    useEffect(() => {
        void restoreApp().then(() => {
            setIsRestored(true);
            hideSplashScreen();
        });
        return startLiveUpdates();
    }, []);

    if (!isRestored) return null;
    return (
        <InputProviders>
            <SafeAreaProvider>
                <I18nProvider>
                    <ThemeProvider>
                        <QueryClientProvider client={queryClient}>
                            <RefreshContext value={invalidateQueries}>
                                <CrashBoundary onError={reportError}>
                                    <RootNavigator />
                                </CrashBoundary>
                            </RefreshContext>
                        </QueryClientProvider>
                        <DiscardRequestDialog />
                        <ToastHost />
                    </ThemeProvider>
                </I18nProvider>
            </SafeAreaProvider>
        </InputProviders>
    );
}
