import type { NotificationItem } from '@zvono/contract';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import {
    defineBackgroundCheck,
    startBackgroundCheck,
    stopBackgroundCheck,
} from './backgroundCheck';
import { isGatewayActive, startTokenRegistration } from './deviceToken';
import { createInboxChannel, reportPushError, skipMissedAlerts } from './inboxChannel';
import { getPushPermission, requestPushPermission } from './permission';
import type { PushChannel, PushChannelOptions } from './types';

async function presentAlert({ id, title, body, category }: NotificationItem): Promise<void> {
    // In the background, the system shows the gateway's copy.
    if (AppState.currentState === 'background' && (await isGatewayActive())) return;
    if ((await getPushPermission()) !== 'granted') return;
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { notificationId: id } },
        trigger: { channelId: category },
    });
}

function isRemote({ request: { trigger } }: Notifications.Notification): boolean {
    return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

/** Must be called while the entry module loads, because it defines the background task. */
export function createPushChannel({ restoreLanguage }: PushChannelOptions): PushChannel {
    const inbox = createInboxChannel(presentAlert);
    const subscriptions: { remove: () => void }[] = [];

    defineBackgroundCheck(async () => {
        if (await isGatewayActive()) return;
        await restoreLanguage();
        await inbox.showNewAlerts();
    });

    Notifications.setNotificationHandler({
        // In the foreground, the inbox item with its full text replaces the gateway's generic copy.
        async handleNotification(notification) {
            const isShown = !isRemote(notification);
            if (!isShown) inbox.showNewAlerts().catch(reportPushError);
            return {
                shouldShowBanner: isShown,
                shouldShowList: isShown,
                shouldPlaySound: isShown,
                shouldSetBadge: false,
            };
        },
    });

    function handleResponse(response: Notifications.NotificationResponse | null): void {
        const notificationId = response?.notification.request.content.data?.notificationId;
        if (typeof notificationId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        inbox.emitOpened(notificationId);
    }

    return {
        onNotification: inbox.onNotification,
        async register() {
            // The tap that launched the app.
            handleResponse(Notifications.getLastNotificationResponse());
            if (subscriptions.length > 0) return;
            subscriptions.push(
                Notifications.addNotificationResponseReceivedListener(handleResponse),
                AppState.addEventListener('change', (state) => {
                    if (state === 'active') void skipMissedAlerts();
                }),
                startTokenRegistration(),
            );
            await Promise.all([inbox.register(), requestPushPermission(), startBackgroundCheck()]);
        },
        async unregister() {
            for (const subscription of subscriptions.splice(0)) subscription.remove();
            await Promise.all([
                inbox.unregister(),
                stopBackgroundCheck(),
                Notifications.dismissAllNotificationsAsync(),
            ]);
        },
    };
}
