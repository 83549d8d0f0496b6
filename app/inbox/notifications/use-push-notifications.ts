import type { NotificationItem } from '@zvono/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { navigationRef } from '@/src/navigation/navigate';
import { getAppServices } from '@/src/services/appServices';
import { reportError } from '@/src/services/crashReports';
import type { PushEvent } from '@/src/services/push/types';
import { addSessionCleanup } from '@/src/state/session';
import { openPushedNotification } from './open-notification';

// Not on unmount: Android unmounts a closed app, whose alerts must keep arriving.
addSessionCleanup(() => getAppServices().pushChannel.unregister());

function isThreadOnScreen({ targetId }: NotificationItem): boolean {
    if (AppState.currentState !== 'active' || !navigationRef.isReady()) return false;
    const route = navigationRef.getCurrentRoute();
    return (
        route?.name === 'Thread' &&
        (route.params as ScreenParams['Thread']).conversationId === targetId
    );
}

function handlePushEvent(event: PushEvent): void {
    if (event.type === 'opened') void openPushedNotification(event.notificationId);
    else if (isThreadOnScreen(event.item)) event.suppress();
}

export function usePushNotifications(): void {
    useEffect(() => {
        const { pushChannel } = getAppServices();
        const removeHandler = pushChannel.onNotification(handlePushEvent);
        pushChannel.register().catch(reportError);
        return removeHandler;
    }, []);
}
