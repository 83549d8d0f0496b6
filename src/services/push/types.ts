import type { NotificationItem } from '@zvono/contract';

export type PushEvent =
    /** Sent before an item is shown. `suppress` keeps it from being shown. */
    | { type: 'received'; item: NotificationItem; suppress: () => void }
    | { type: 'opened'; notificationId: string };

export type PushHandler = (event: PushEvent) => void;

export type PushChannel = {
    /** Starts delivering the signed-in account's alerts. A repeated call does nothing. */
    register: () => Promise<void>;
    unregister: () => Promise<void>;
    /** Returns the function that removes `handler`. */
    onNotification: (handler: PushHandler) => () => void;
};

export type PushChannelOptions = {
    /** Applies the stored language, for a background task that runs without the app's UI. */
    restoreLanguage: () => Promise<void>;
};

/** `prompt` means not granted, but the system can still ask. */
export type PushPermission = 'granted' | 'prompt' | 'denied' | 'unsupported';
