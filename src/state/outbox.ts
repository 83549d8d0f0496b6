import {
    messageBodySchema,
    parseInput,
    type Account,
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
import { suspendedOutboxStorage } from '@/src/services/suspendedOutboxStorage';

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

let lastTask: Promise<unknown> = Promise.resolve();

function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
}

function parseMessages(json: string | null): QueuedMessage[] {
    return JSON.parse(json ?? '[]');
}

/** Every update starts from the stored list, which other browser tabs share. */
async function readMessages(): Promise<QueuedMessage[]> {
    return parseMessages(await accountStorage.getItem(STORAGE_KEY));
}

async function writeMessages(messages: QueuedMessage[]): Promise<void> {
    if (messages.length === 0) await accountStorage.removeItem(STORAGE_KEY);
    else await accountStorage.setItem(STORAGE_KEY, JSON.stringify(messages));
    useOutbox.setState({ messages });
}

function updateOutbox(update: (messages: QueuedMessage[]) => QueuedMessage[]): Promise<void> {
    return runExclusively(async () => writeMessages(update(await readMessages())));
}

async function deleteAttachments({ attachments }: QueuedMessage): Promise<void> {
    for (const { storageKey } of attachments) await attachmentStorage.deleteFile(storageKey);
}

export function loadOutbox(): Promise<void> {
    return updateOutbox((messages) => messages);
}

/** Resolves once the message and its attachments are stored on the device. */
export function enqueueMessage(
    membershipId: string,
    address: MessageAddress,
    content: MessageContent,
): Promise<void> {
    // One task, so that a session that ends while the files are copied suspends this message too.
    return runExclusively(async () => {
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
        await writeMessages([...(await readMessages()), message]);
    });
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

export async function removeQueuedMessage(message: QueuedMessage): Promise<void> {
    await updateOutbox((messages) =>
        messages.filter(({ clientId }) => clientId !== message.clientId),
    );
    await deleteAttachments(message);
}

export function clearOutbox(): Promise<void> {
    return runExclusively(async () => {
        const messages = await readMessages();
        await writeMessages([]);
        for (const message of messages) await deleteAttachments(message);
    });
}

/** Moves the messages to storage that outlives the session, and returns their count. */
export function suspendOutbox(account: Account): Promise<number> {
    return runExclusively(async () => {
        // Emptied first, so that a failed write leaves nothing in memory for the next account.
        useOutbox.setState({ messages: [] });
        const messages = await readMessages();
        if (messages.length > 0)
            await suspendedOutboxStorage.addItem(account, JSON.stringify(messages));
        await writeMessages([]);
        return messages.length;
    });
}

/** Queues the messages that earlier sessions of `account` suspended. */
export function resumeOutbox(account: Account): Promise<void> {
    return runExclusively(async () => {
        const items = await suspendedOutboxStorage.listItems(account);
        if (items.length === 0) return;
        const suspendedMessages = items.flatMap(({ value }) => parseMessages(value));
        const messages = [...suspendedMessages, ...(await readMessages())];
        // Browser tabs that share a session each suspend a copy of its outbox.
        const messagesById = new Map(messages.map((message) => [message.clientId, message]));
        await writeMessages(
            [...messagesById.values()].sort((first, second) =>
                first.queuedAt.localeCompare(second.queuedAt),
            ),
        );
        for (const { key } of items) await suspendedOutboxStorage.removeItem(key);
    });
}

export function deleteSuspendedOutbox(account: Account): Promise<void> {
    return runExclusively(async () => {
        for (const { key, value } of await suspendedOutboxStorage.listItems(account)) {
            await suspendedOutboxStorage.removeItem(key);
            for (const message of parseMessages(value)) await deleteAttachments(message);
        }
    });
}
