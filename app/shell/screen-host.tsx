import { useIsFocused, useRoute } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { AboveTabBarContext } from '@/components/layout/bottomInset';
import CrashBoundary from '@/components/layout/CrashBoundary';
import { SessionContext } from '@/hooks/use-session';
import type { ScreenName } from '@/src/navigation/types';
import { reportError } from '@/src/services/crashReports';
import { useIsWide } from '@/src/theme';
import { PremountedScreenContext } from '@/src/utils/useProgressiveList';
import { SCREENS } from '../routes';
import { useScreenModule } from './screen-loader';
import { useRouteSessionValue } from './session-value';

function ScreenContent({ screen }: { screen: ScreenName }): ReactNode {
    const module = useScreenModule(screen);
    const isFocused = useIsFocused();
    const [isPremounted, setIsPremounted] = useState(!isFocused);
    useEffect(() => {
        if (isFocused) startTransition(() => setIsPremounted(false));
    }, [isFocused]);
    return (
        <PremountedScreenContext value={isPremounted}>
            {module ? <module.default /> : null}
        </PremountedScreenContext>
    );
}

function ScreenEffects({ screen }: { screen: ScreenName }): ReactNode {
    const Effects = useScreenModule(screen)?.Effects;
    return Effects ? <Effects /> : null;
}

/** Renders the current route's screen. Switching membership remounts it, which resets its state. */
export default function ScreenHost(): ReactNode {
    const screen = useRoute().name as ScreenName;
    const { hidesTabBar, isStateless } = SCREENS[screen];
    const session = useRouteSessionValue();
    const { membership } = session;
    const isWide = useIsWide();
    const isFocused = useIsFocused();
    const [mountedMembershipId, setMountedMembershipId] = useState<string | null | undefined>(
        membership?.id,
    );

    // After a switch, a hidden screen is emptied, and is mounted again once the visible one is complete.
    const isCurrent = mountedMembershipId === membership?.id;
    if (!isCurrent && isFocused) setMountedMembershipId(membership?.id);
    // Null keeps it empty after a switch back to the membership that it last showed.
    if (!isCurrent && !isFocused && mountedMembershipId !== null) setMountedMembershipId(null);
    useEffect(() => {
        if (!isCurrent) startTransition(() => setMountedMembershipId(membership?.id));
    }, [isCurrent, membership?.id]);
    return (
        <AboveTabBarContext value={membership !== undefined && !isWide && !hidesTabBar}>
            <CrashBoundary onError={reportError}>
                {isCurrent ? (
                    <CrashBoundary
                        key={isStateless ? screen : membership?.id}
                        onError={reportError}
                    >
                        <SessionContext value={session}>
                            <ScreenContent screen={screen} />
                        </SessionContext>
                    </CrashBoundary>
                ) : null}
                <ScreenEffects screen={screen} />
            </CrashBoundary>
        </AboveTabBarContext>
    );
}
