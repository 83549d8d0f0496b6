import type { ScheduledReminder } from '@zvono/contract';
import * as Notifications from 'expo-notifications';
import { reportError } from '../crashReports';
import { createAndroidChannels, REMINDER_CHANNEL_ID } from '../push/androidChannels';
import { getPushPermission } from '../push/permission';
import type { ReminderScheduler, ReminderTarget } from './types';

async function replaceNotifications(reminders: ScheduledReminder[]): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (reminders.length === 0 || (await getPushPermission()) !== 'granted') return;
    await createAndroidChannels();
    for (const { id, title, description, membershipId, date, triggerAt } of reminders) {
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: {
                title,
                body: description,
                sound: true,
                data: { reminder: { membershipId, date } satisfies ReminderTarget },
            },
            trigger: {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: new Date(triggerAt),
                channelId: REMINDER_CHANNEL_ID,
            },
        });
    }
}

function subscribeToTaps(handler: (target: ReminderTarget) => void): () => void {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
        const target = response?.notification.request.content.data?.reminder;
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        handler(target as ReminderTarget);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler | undefined {
    // Calls run in order, so that an earlier one cannot schedule a reminder after a sign-out.
    let lastUpdate = Promise.resolve();
    return {
        subscribeToTaps,
        scheduleReminders(reminders) {
            lastUpdate = lastUpdate.then(() => replaceNotifications(reminders)).catch(reportError);
            return lastUpdate;
        },
    };
}
