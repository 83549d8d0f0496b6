import { Refusal, type Message } from '@zvono/contract';
import { convertToApiError } from '@/src/services/apiError';
import { attachmentStorage } from '@/src/services/attachmentStorage';
import { reportError } from '@/src/services/crashReports';
import {
    createConversation,
    sendClassMessage,
    sendExcuse,
    sendMessage,
    uploadAttachment,
} from '@/src/services/messagesApi';
import { getSocketStatus, subscribeToFrames } from '@/src/services/socket';
import { cacheMessage } from './messageCache';
import {
    loadOutbox,
    removeQueuedMessage,
    updateQueuedMessage,
    useOutbox,
    type QueuedMessage,
} from './outbox';
import { invalidateResources } from './queryClient';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Uploads the attachments that have no `fileId` yet, storing each id for a later attempt. */
async function uploadAttachments(
    message: QueuedMessage,
    signal: AbortSignal,
): Promise<{ fileId: string }[]> {
    const { clientId } = message;
    const attachments = [...message.attachments];
    const references: { fileId: string }[] = [];
    for (const [index, attachment] of message.attachments.entries()) {
        let { fileId } = attachment;
        if (!fileId) {
            const uri = await attachmentStorage.getFileUri(attachment.storageKey);
            const uploaded = await uploadAttachment(
                { ...attachment, uri },
                {
                    signal,
                    onUploadProgress({ progress = 0 }) {
                        const fraction = (index + progress) / attachments.length;
                        useOutbox.setState({ upload: { clientId, fraction } });
                    },
                },
            );
            fileId = uploaded.fileId;
            attachments[index] = { ...attachment, fileId };
            await updateQueuedMessage(clientId, { attachments });
        }
        references.push({ fileId });
    }
    return references;
}

/** Safe to repeat: the server stores one result per `clientId`. A class message returns nothing. */
async function sendQueuedMessage(
    message: QueuedMessage,
    signal: AbortSignal,
): Promise<Message | undefined> {
    const { clientId, conversationId, subject, body, target } = message;
    const content = { clientId, body, attachments: await uploadAttachments(message, signal) };
    if (target.kind === 'class') {
        await sendClassMessage({ ...content, subject, classId: target.classId }, { signal });
        return undefined;
    }
    if (target.kind === 'excuse') {
        const { studentId } = target.recipient;
        return sendExcuse(
            { ...content, ...target.period, conversationId, studentId, subject },
            { signal },
        );
    }
    if (target.kind === 'conversation') {
        const { studentId, participantId } = target.recipient;
        await createConversation(
            { id: conversationId, studentId, participantIds: [participantId], subject },
            { signal },
        );
    }
    // After a sign-out, the socket may already belong to another account.
    if (signal.aborted) throw new Refusal('not_signed_in');
    return sendMessage({ ...content, conversationId });
}

/** Returns false when the message stays queued for another attempt. */
async function attemptDelivery(
    profileId: string,
    message: QueuedMessage,
    signal: AbortSignal,
): Promise<boolean> {
    try {
        const sentMessage = await sendQueuedMessage(message, signal);
        if (sentMessage) cacheMessage(profileId, sentMessage);
        if (message.target.kind !== 'reply')
            await invalidateResources(['conversations', 'excuses']);
        await removeQueuedMessage(message);
        return true;
    } catch (error) {
        const { status, code, message: reason } = convertToApiError(error);
        if (status >= 500 || code === 'not_signed_in') return false;
        // The server deletes unused uploads after a day, so those of an earlier attempt are repeated.
        const hasExpiredUpload =
            code === 'attachment_missing' && message.attachments.some(({ fileId }) => fileId);
        await updateQueuedMessage(message.clientId, {
            attachments: message.attachments.map(({ fileId, ...attachment }) => attachment),
            failure: hasExpiredUpload ? undefined : reason,
        });
        return !hasExpiredUpload;
    } finally {
        useOutbox.setState({ upload: null });
    }
}

/** A message that stays queued delays only its own conversation. */
async function deliverMessages(profileId: string, signal: AbortSignal): Promise<void> {
    const delayedConversationIds = new Set<string>();
    while (!signal.aborted && getSocketStatus() === 'ready') {
        const message = useOutbox
            .getState()
            .messages.find(
                ({ failure, conversationId }) =>
                    !failure && !delayedConversationIds.has(conversationId),
            );
        if (!message) break;
        const isSettled = await attemptDelivery(profileId, message, signal);
        if (!isSettled) delayedConversationIds.add(message.conversationId);
    }
}

/** Sends queued messages whenever the socket is ready, until the returned function is called. */
export function startOutboxDelivery(profileId: string): () => void {
    const controller = new AbortController();
    let isRunning = false;
    let retryDelayMs = MIN_RETRY_DELAY_MS;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function runDelivery(): Promise<void> {
        if (isRunning || controller.signal.aborted) return;
        isRunning = true;
        clearTimeout(retryTimer);
        await deliverMessages(profileId, controller.signal).catch(reportError);
        isRunning = false;

        const hasQueuedMessages = useOutbox.getState().messages.some(({ failure }) => !failure);
        if (hasQueuedMessages && getSocketStatus() === 'ready') {
            retryTimer = setTimeout(runDelivery, retryDelayMs);
            retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        } else {
            retryDelayMs = MIN_RETRY_DELAY_MS;
        }
    }

    const unsubscribeFromOutbox = useOutbox.subscribe(runDelivery);
    const unsubscribeFromFrames = subscribeToFrames(({ type }) => {
        // Loading changes the store, which starts a delivery.
        if (type === 'ready') loadOutbox().catch(reportError);
    });
    loadOutbox().catch(reportError);

    return () => {
        controller.abort();
        clearTimeout(retryTimer);
        unsubscribeFromOutbox();
        unsubscribeFromFrames();
    };
}
