import type { PushPermission } from './types';

export async function getPushPermission(): Promise<PushPermission> {
    // Mobile browsers show notifications only from a service worker, which the web app does not have.
    const isSupported =
        'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);
    if (!isSupported) return 'unsupported';
    return Notification.permission === 'default' ? 'prompt' : Notification.permission;
}

export async function requestPushPermission(): Promise<void> {
    await Notification.requestPermission();
}
