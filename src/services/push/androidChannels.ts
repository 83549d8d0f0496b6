import { ALERT_CATEGORIES } from '@zvono/contract';
import {
    AndroidImportance,
    AndroidNotificationVisibility,
    setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/src/i18n';

/** One channel per category, with the category as its id. A repeated call updates the names. */
export async function createAndroidChannels(): Promise<void> {
    if (Platform.OS !== 'android') return;
    for (const category of ALERT_CATEGORIES) {
        await setNotificationChannelAsync(category, {
            name: i18n.t(`notifications.categories.${category}`),
            importance: AndroidImportance.HIGH,
            lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
        });
    }
}
