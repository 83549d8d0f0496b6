import { focusManager, onlineManager } from '@tanstack/react-query';
import { ACCESS_RESOURCE, type SocketFrame } from '@zvono/contract';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { connectSocket, subscribeToFrames, verifySocket } from '@/src/services/socket';
import { invalidateQueries, invalidateResources } from './queryClient';

// One save can change several resources; their events are merged into one round of refetches.
const BATCH_DELAY_MS = 40;

const changedResources = new Set<string>();

function flushChanges(): void {
    const resources = [...changedResources];
    changedResources.clear();
    void (resources.includes(ACCESS_RESOURCE)
        ? invalidateQueries()
        : invalidateResources(resources));
}

function handleFrame(frame: SocketFrame): void {
    if (frame.type === 'changed') {
        if (changedResources.size === 0) setTimeout(flushChanges, BATCH_DELAY_MS);
        changedResources.add(String(frame.resource));
    } else if (['ready', 'resync', 'disconnected'].includes(frame.type)) {
        void invalidateQueries();
    }
}

/** Keeps cached queries current as the server, the network and the app's state change. */
export function startLiveUpdates(): () => void {
    const unsubscribeFromFrames = subscribeToFrames(handleFrame);
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
        if (!isConnected) onlineManager.setOnline(false);
        else if (onlineManager.isOnline()) verifySocket();
        else connectSocket();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
        focusManager.setFocused(state === 'active');
        if (state === 'active') verifySocket();
    });
    return () => {
        unsubscribeFromFrames();
        networkSubscription.remove();
        appStateSubscription.remove();
    };
}
