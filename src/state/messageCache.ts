import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { List, Message, ReadReceipt, SocketFrame } from '@zvono/contract';
import { subscribeToFrames } from '@/src/services/socket';
import { invalidateQueries, invalidateResources, queryClient } from './queryClient';

// A class message raises one event for each parent; they cause one refetch of the list.
const LIST_REFETCH_DELAY_MS = 150;

/** Pages and their messages are both newest first. */
type ThreadData = InfiniteData<List<Message>, string | null>;

export function getThreadKey(profileId: string, conversationId: string): QueryKey {
    return [profileId, 'messages', { conversationId }];
}

function writeThread(queryKey: QueryKey, thread: ThreadData | undefined): void {
    const state = queryClient.getQueryState(queryKey);
    // A local edit must not move the "Last updated" time.
    queryClient.setQueryData(queryKey, thread, { updatedAt: state?.dataUpdatedAt || Date.now() });
    // setQueryData clears the invalidated flag, and a fetch in progress would overwrite `thread`.
    if (!thread || state?.isInvalidated || state?.fetchStatus === 'fetching') {
        void invalidateQueries({ queryKey });
    }
}

/** Adds `message` to its cached thread, or refetches the thread when that would leave a gap. */
export function cacheMessage(profileId: string, message: Message): void {
    const queryKey = getThreadKey(profileId, message.conversationId);
    const thread = queryClient.getQueryData<ThreadData>(queryKey) ?? {
        pages: [{ items: [] }],
        pageParams: [null],
    };
    const [newestPage, ...olderPages] = thread.pages;
    const expectedNo = (newestPage.items.at(0)?.sequenceNo ?? 0) + 1;
    if (message.sequenceNo === expectedNo) {
        const pages = [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages];
        writeThread(queryKey, { ...thread, pages });
    } else if (message.sequenceNo > expectedNo) {
        void invalidateQueries({ queryKey });
    }
}

function applyReceipt(message: Message, { profileId, sequenceNo }: ReadReceipt): Message {
    const isNewlyRead =
        message.sequenceNo <= sequenceNo &&
        message.senderId !== profileId &&
        !message.readBy.includes(profileId);
    return isNewlyRead ? { ...message, readBy: [...message.readBy, profileId] } : message;
}

function cacheReceipt(profileId: string, receipt: ReadReceipt): void {
    const queryKey = getThreadKey(profileId, receipt.conversationId);
    const thread = queryClient.getQueryData<ThreadData>(queryKey);
    const applyToPage = (page: List<Message>): List<Message> => ({
        ...page,
        items: page.items.map((message) => applyReceipt(message, receipt)),
    });
    writeThread(queryKey, thread && { ...thread, pages: thread.pages.map(applyToPage) });
}

/** Applies message events to the cache until the returned function is called. */
export function startMessageUpdates(profileId: string): () => void {
    let isRefetchScheduled = false;

    function refetchConversations(): void {
        isRefetchScheduled = false;
        void invalidateResources(['conversations']);
    }

    return subscribeToFrames((frame) => {
        if (frame.type === 'message.new') cacheMessage(profileId, frame.message as Message);
        else if (frame.type === 'message.read')
            cacheReceipt(profileId, frame as SocketFrame & ReadReceipt);
        else return;
        if (!isRefetchScheduled) setTimeout(refetchConversations, LIST_REFETCH_DELAY_MS);
        isRefetchScheduled = true;
    });
}
