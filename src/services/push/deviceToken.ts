import { isRunningInExpoGo } from 'expo';
import {
    addPushTokenListener,
    getDevicePushTokenAsync,
    unregisterForNotificationsAsync,
    type DevicePushToken,
} from 'expo-notifications';
import { AppState } from 'react-native';
import { accountStorage } from '../accountStorage';
import { savePushToken } from '../notificationsApi';
import { reportPushError } from './inboxChannel';

const STORAGE_KEY = 'usesPushGateway';

/** True once a server that has a gateway holds this device's token. */
export async function isGatewayActive(): Promise<boolean> {
    return (await accountStorage.getItem(STORAGE_KEY)) === 'true';
}

/** Keeps the server's copy of the token current. `remove` also invalidates the token. */
export function startTokenRegistration(): { remove: () => void } {
    // The token functions throw in Expo Go.
    if (isRunningInExpoGo()) return { remove() {} };
    let savedToken: string | undefined;

    async function saveToken({ type, data: token }: DevicePushToken): Promise<void> {
        if (token === savedToken) return;
        try {
            const { hasGateway } = await savePushToken({
                platform: type === 'ios' ? 'ios' : 'android',
                token,
            });
            await accountStorage.setItem(STORAGE_KEY, String(hasGateway));
            savedToken = token;
        } catch (error) {
            reportPushError(error);
        }
    }

    // Nothing waits for the token, since iOS can hang offline. A build without FCM or APNs
    // credentials rejects, and the background check then delivers its alerts.
    function requestToken(): void {
        if (!savedToken) getDevicePushTokenAsync().then(saveToken, () => {});
    }

    const tokenSubscription = addPushTokenListener(saveToken);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') requestToken();
    });
    requestToken();
    return {
        remove() {
            tokenSubscription.remove();
            appStateSubscription.remove();
            // Stops pushes even if the server never learns of the sign-out. Rejects without a token.
            unregisterForNotificationsAsync().catch(() => {});
        },
    };
}
