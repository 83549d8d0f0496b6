import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { createAndroidChannels } from './androidChannels';
import type { PushPermission } from './types';

export async function getPushPermission(): Promise<PushPermission> {
    // `status` is not used: Android 13 reports "denied" before it has ever asked.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'prompt' : 'denied';
}

export async function requestPushPermission(): Promise<void> {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannels();
    if ((await getPushPermission()) === 'prompt') await requestPermissionsAsync();
}
