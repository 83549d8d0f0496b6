import { useIsFocused } from '@react-navigation/native';
import {
    focusManager,
    useInfiniteQuery,
    type QueryKey,
    type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import type { List, Message } from '@zvono/contract';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { accountStorage } from '@/src/services/accountStorage';
import { reportError } from '@/src/services/crashReports';
import { fetchMessages, sendReadReceipt } from '@/src/services/messagesApi';
import { subscribeToFrames } from '@/src/services/socket';
import { getThreadKey, trimThread, type ThreadData } from '@/src/state/messageCache';
import { flattenPages, type PagedQueryState } from '@/src/utils/pagedQuery';
import { useAccount } from './use-session';

type ThreadOptions = UseInfiniteQueryOptions<
    List<Message>,
    Error,
    ThreadData,
    QueryKey,
    string | null
>;

export function buildThreadOptions(profileId: string, conversationId: string): ThreadOptions {
    return {
        queryKey: getThreadKey(profileId, conversationId),
        queryFn: ({ pageParam, signal }) =>
            fetchMessages({ conversationId, before: pageParam ?? undefined }, { signal }),
        initialPageParam: null,
        getNextPageParam: (page) => page.next,
    };
}

/** Newest first. Does not fetch unless `enabled`. */
export function useThreadMessages(
    conversationId: string,
    enabled: boolean,
): PagedQueryState<Message> {
    const profileId = useAccount().id;
    const query = useInfiniteQuery({ ...buildThreadOptions(profileId, conversationId), enabled });
    useEffect(() => () => trimThread(profileId, conversationId), [profileId, conversationId]);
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

/** The unsent text of a conversation, kept on the device. */
export function useDraft(conversationId: string): [string, (text: string) => void] {
    const storageKey = `draft.${conversationId}`;
    const [draft, setDraft] = useState('');

    useEffect(() => {
        accountStorage
            .getItem(storageKey)
            .then((stored) => setDraft((typed) => typed || (stored ?? '')), reportError);
    }, [storageKey]);

    function saveDraft(text: string): void {
        setDraft(text);
        const write = text
            ? accountStorage.setItem(storageKey, text)
            : accountStorage.removeItem(storageKey);
        write.catch(reportError);
    }

    return [draft, saveDraft];
}
