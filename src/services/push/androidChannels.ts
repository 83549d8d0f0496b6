import { ALERT_CATEGORIES } from '@zvono/contract';
import {
    AndroidImportance,
    AndroidNotificationVisibility,
    setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/src/i18n';

export const REMINDER_CHANNEL_ID = 'reminders';

async function createChannel(id: string, name: string): Promise<void> {
    await setNotificationChannelAsync(id, {
        name,
        importance: AndroidImportance.HIGH,
        lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
    });
}

/** An alert's channel has its category as its id. A repeated call updates the names. */
export async function createAndroidChannels(): Promise<void> {
    if (Platform.OS !== 'android') return;
    for (const category of ALERT_CATEGORIES) {
        await createChannel(category, i18n.t(`notifications.categories.${category}`));
    }
    await createChannel(REMINDER_CHANNEL_ID, i18n.t('calendar.reminders'));
}
