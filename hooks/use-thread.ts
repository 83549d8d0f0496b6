import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import type { Message } from '@zvono/contract';
import { useEffect, useSyncExternalStore } from 'react';
import { fetchMessages, sendReadReceipt } from '@/src/services/messagesApi';
import { subscribeToFrames } from '@/src/services/socket';
import { getThreadKey } from '@/src/state/messageCache';
import { evictOlderPages } from '@/src/state/queryClient';
import { flattenPages, type PagedQueryState } from '@/src/utils/pagedQuery';
import { defineQuery } from './use-api-query';
import { usePagedQuery } from './use-paged-query';
import { useAccount } from './use-session';

// Socket events update a thread in place, so no resource invalidates it.
export const messagesQuery = defineQuery('messages', fetchMessages, []);

/** Newest first. Does not fetch unless `enabled`. */
export function useThreadMessages(
    conversationId: string,
    enabled: boolean,
): PagedQueryState<Message> {
    const profileId = useAccount().id;
    const query = usePagedQuery(messagesQuery, { conversationId }, enabled);
    useEffect(
        () => () => evictOlderPages(getThreadKey(profileId, conversationId)),
        [profileId, conversationId],
    );
    return flattenPages(query);
}

/** Marks messages up to `sequenceNo` as read while the screen is in front of the user. */
export function useReadReceipt(conversationId: string, sequenceNo: number | undefined): void {
    const isScreenFocused = useIsFocused();
    const isAppFocused = useSyncExternalStore(focusManager.subscribe, () =>
        focusManager.isFocused(),
    );
    useEffect(() => {
        if (!sequenceNo || !isScreenFocused || !isAppFocused) return;
        sendReadReceipt(conversationId, sequenceNo);
        return subscribeToFrames(({ type }) => {
            if (type === 'ready') sendReadReceipt(conversationId, sequenceNo);
        });
    }, [conversationId, sequenceNo, isScreenFocused, isAppFocused]);
}
