import {
    enqueueMessage,
    useOutbox,
    type MessageAddress,
    type MessageContent,
    type QueuedMessage,
} from '@/src/state/outbox';
import { useAccount, useMembership } from './use-session';

/** Queued and refused messages of every membership. */
export function useUnsentMessageCount(): number {
    return useOutbox((outbox) => outbox.messages.length);
}

/** Those of the active membership, and those of a lost membership, which no other list would show. */
export function useUnsentMessages(): QueuedMessage[] {
    const activeId = useMembership().id;
    const otherIds = useAccount()
        .memberships.map(({ id }) => id)
        .filter((id) => id !== activeId);
    const messages = useOutbox((outbox) => outbox.messages);
    return messages.filter(({ membershipId }) => !otherIds.includes(membershipId));
}

/** From 0 to 1 while the message's attachments upload, and otherwise undefined. */
export function useUploadFraction(clientId: string): number | undefined {
    return useOutbox(({ upload }) => (upload?.clientId === clientId ? upload.fraction : undefined));
}

export function useEnqueueMessage(): (
    address: MessageAddress,
    content: MessageContent,
) => Promise<void> {
    const { id } = useMembership();
    return (address, content) => enqueueMessage(id, address, content);
}
