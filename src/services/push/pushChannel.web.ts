import type { NotificationItem } from '@zvono/contract';
import { showAlertToast } from './alertToast';
import { createInboxChannel } from './inboxChannel';
import { getPushPermission } from './permission';
import type { PushChannel } from './types';

/** Shows toasts and, while the tab is hidden, the browser's own notifications. */
export function createPushChannel(): PushChannel {
    const browserNotifications: Notification[] = [];

    async function presentAlert(item: NotificationItem, onPress: () => void): Promise<void> {
        showAlertToast(item, onPress);
        if (!document.hidden || (await getPushPermission()) !== 'granted') return;
        const notification = new Notification(item.title, { body: item.body, tag: item.id });
        notification.onclick = () => {
            window.focus();
            notification.close();
            onPress();
        };
        browserNotifications.push(notification);
    }

    const channel = createInboxChannel(presentAlert);
    return {
        ...channel,
        async unregister() {
            for (const notification of browserNotifications.splice(0)) notification.close();
            await channel.unregister();
        },
    };
}
