import {
    messageBodySchema,
    parseInput,
    type Attachment,
    type Contact,
    type ExcusePeriod,
    type Timestamp,
} from '@zvono/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { accountStorage } from '@/src/services/accountStorage';
import type { PickedAttachment } from '@/src/services/attachmentPicker';
import { attachmentStorage } from '@/src/services/attachmentStorage';
import { addSessionCleanup } from './session';
import { useSignOutNotice } from './signOutNotice';

const STORAGE_KEY = 'outbox';

/** `fileId` is set once the file is uploaded. */
export type QueuedAttachment = Omit<Attachment, 'fileId'> & { storageKey: string; fileId?: string };

export type MessageTarget =
    | { kind: 'reply' }
    | { kind: 'conversation'; recipient: Contact }
    | { kind: 'excuse'; recipient: Contact; period: ExcusePeriod }
    | { kind: 'class'; classId: string };

export type MessageContent = { body: string; attachments: PickedAttachment[] };

/** Where a message goes. `title` and `subject` describe it while the server does not know it yet. */
export type MessageAddress = {
    conversationId: string;
    title: string;
    subject: string;
    target: MessageTarget;
};

export type QueuedMessage = MessageAddress & {
    clientId: string;
    membershipId: string;
    body: string;
    attachments: QueuedAttachment[];
    queuedAt: Timestamp;
    /** Why the server refused the message. It is then skipped until the user retries it. */
    failure?: string;
};

type OutboxState = {
    /** Oldest first. */
    messages: QueuedMessage[];
    /** The upload in progress; `fraction` covers all attachments of the message. */
    upload: { clientId: string; fraction: number } | null;
};

export const useOutbox = create<OutboxState>(() => ({ messages: [], upload: null }));

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Updates run one at a time and start from the stored list, which other browser tabs share. */
function updateOutbox(update: (messages: QueuedMessage[]) => QueuedMessage[]): Promise<void> {
    const result = lastUpdate.then(async () => {
        const messages = update(JSON.parse((await accountStorage.getItem(STORAGE_KEY)) ?? '[]'));
        if (messages.length === 0) await accountStorage.removeItem(STORAGE_KEY);
        else await accountStorage.setItem(STORAGE_KEY, JSON.stringify(messages));
        useOutbox.setState({ messages });
    });
    lastUpdate = result.catch(() => {});
    return result;
}

export function loadOutbox(): Promise<void> {
    return updateOutbox((messages) => messages);
}

/** Resolves once the message and its attachments are stored on the device. */
export async function enqueueMessage(
    membershipId: string,
    address: MessageAddress,
    content: MessageContent,
): Promise<void> {
    const body = parseInput(messageBodySchema, content.body);
    const attachments: QueuedAttachment[] = [];
    for (const { uri, ...details } of content.attachments) {
        attachments.push({ ...details, storageKey: await attachmentStorage.storeFile(uri) });
    }
    const message: QueuedMessage = {
        ...address,
        clientId: randomUUID(),
        membershipId,
        body,
        attachments,
        queuedAt: new Date().toISOString(),
    };
    await updateOutbox((messages) => [...messages, message]);
}

export function updateQueuedMessage(
    clientId: string,
    changes: Partial<QueuedMessage>,
): Promise<void> {
    return updateOutbox((messages) =>
        messages.map((message) =>
            message.clientId === clientId ? { ...message, ...changes } : message,
        ),
    );
}

export function retryQueuedMessage({ clientId }: QueuedMessage): Promise<void> {
    return updateQueuedMessage(clientId, { failure: undefined });
}

export async function removeQueuedMessage({ clientId, attachments }: QueuedMessage): Promise<void> {
    await updateOutbox((messages) => messages.filter((message) => message.clientId !== clientId));
    for (const { storageKey } of attachments) await attachmentStorage.deleteFile(storageKey);
}

function clearOutbox(): Promise<void> {
    return updateOutbox((messages) => {
        useSignOutNotice.setState({ deletedMessageCount: messages.length });
        return [];
    });
}

addSessionCleanup(clearOutbox);
addSessionCleanup(attachmentStorage.clear);
