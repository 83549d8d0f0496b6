import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** True while the device has no network or the server does not answer. */
export function useIsOffline(): boolean {
    return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
