import { groupBy, matchesSearch, type Conversation } from '@zvono/contract';
import { listCounterparts } from '@/components/messages/conversationText';
import { joinDetails } from '@/src/utils/text';

/** A row of the list: one conversation, or a class message with the conversations it started. */
export type ConversationEntry = { id: string; conversation: Conversation; copies?: Conversation[] };

export function isUnansweredCopy({ role, classMessageId, lastMessage }: Conversation): boolean {
    return role === 'teacher' && classMessageId !== null && lastMessage?.sequenceNo === 1;
}

/** The unanswered copies of a class message share one row; an answered one has its own. */
export function buildConversationEntries(conversations: Conversation[]): ConversationEntry[] {
    const copiesByMessage = groupBy(conversations, ({ classMessageId }) => classMessageId);
    return conversations.flatMap((conversation) => {
        const entry = { id: conversation.id, conversation };
        if (!isUnansweredCopy(conversation)) return [entry];
        const copies = copiesByMessage.get(conversation.classMessageId) ?? [];
        return copies.find(isUnansweredCopy) === conversation ? [{ ...entry, copies }] : [];
    });
}

export function matchesConversation(conversation: Conversation, search: string): boolean {
    const { subject, studentName, className, lastMessage } = conversation;
    const names = listCounterparts(conversation).map(({ fullName }) => fullName);
    return matchesSearch(
        joinDetails(...names, subject, studentName, className, lastMessage?.preview),
        search,
    );
}
