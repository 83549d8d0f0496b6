import type { NotificationItem, SocketFrame } from '@zvono/contract';
import { ApiError } from '../apiError';
import { reportError } from '../crashReports';
import { subscribeToFrames } from '../socket';
import type { PushChannel, PushEvent, PushHandler } from './types';
import { claimUnshownAlerts } from './unshownAlerts';

type AlertPresenter = (item: NotificationItem, onPress: () => void) => unknown;

type InboxChannel = PushChannel & {
    showNewAlerts: () => Promise<void>;
    emitOpened: (notificationId: string) => void;
};

/** A failed request is not reported: the next socket event or app start repeats it. */
export function reportPushError(error: unknown): void {
    if (!(error instanceof ApiError)) reportError(error);
}

/** For when the app opens: its bell already counts what arrived while it was closed. */
export async function skipMissedAlerts(): Promise<void> {
    await claimUnshownAlerts().catch(reportPushError);
}

function mayHaveNewAlerts({ type, resource }: SocketFrame): boolean {
    return type === 'ready' || type === 'resync' || resource === 'notifications';
}

/** A PushChannel that passes each new inbox item to `presentAlert` when the socket announces it. */
export function createInboxChannel(presentAlert: AlertPresenter): InboxChannel {
    const handlers = new Set<PushHandler>();
    let unsubscribeFromFrames: (() => void) | undefined;
    // Android can deliver a tap before it has mounted the app again.
    const unhandledTaps: PushEvent[] = [];

    function emitEvent(event: PushEvent): void {
        for (const handler of handlers) handler(event);
    }

    function emitOpened(notificationId: string): void {
        const event: PushEvent = { type: 'opened', notificationId };
        if (handlers.size === 0) unhandledTaps.push(event);
        emitEvent(event);
    }

    async function showNewAlerts(): Promise<void> {
        for (const item of await claimUnshownAlerts()) {
            let isSuppressed = false;
            emitEvent({
                type: 'received',
                item,
                suppress() {
                    isSuppressed = true;
                },
            });
            if (!isSuppressed) await presentAlert(item, () => emitOpened(item.id));
        }
    }

    return {
        showNewAlerts,
        emitOpened,
        async register() {
            if (unsubscribeFromFrames) return;
            unsubscribeFromFrames = subscribeToFrames((frame) => {
                if (mayHaveNewAlerts(frame)) showNewAlerts().catch(reportPushError);
            });
            await skipMissedAlerts();
        },
        async unregister() {
            unsubscribeFromFrames?.();
            unsubscribeFromFrames = undefined;
        },
        onNotification(handler) {
            handlers.add(handler);
            for (const event of unhandledTaps.splice(0)) handler(event);
            return () => handlers.delete(handler);
        },
    };
}
