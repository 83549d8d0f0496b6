import { addDays, type Attachment, type ClockTime, type ParticipantRole } from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import { runWithMutedAlerts } from './mutedAlerts';
import type { SeedContext } from './types';

export type SampleParticipant = { role: ParticipantRole; profileId: string; staffId?: string };

export type SampleMessage = {
    from: 'family' | 'teacher';
    daysAgo: number;
    time: ClockTime;
    body: string;
    attachment?: Attachment;
    isUnread?: boolean;
};

type SampleConversation = {
    studentId: string;
    subject: string;
    classMessageId?: string;
    family: SampleParticipant;
    teacher: SampleParticipant;
    messages: SampleMessage[];
};

/** Returns the id of the conversation. Only its unread messages raise alerts. */
export async function insertConversation(
    { transaction, today }: SeedContext,
    { family, teacher, messages, ...conversation }: SampleConversation,
): Promise<string> {
    const conversationId = await insertRow(transaction, 'conversations', conversation);
    const participants = { family, teacher };
    for (const [side, { role, staffId, profileId }] of Object.entries(participants)) {
        await insertRow(transaction, 'conversation_participants', {
            conversationId,
            studentId: conversation.studentId,
            role,
            ...(staffId ? { staffId } : { profileId }),
            lastReadNo: messages.filter(({ from, isUnread }) => from === side || !isUnread).length,
        });
    }

    for (const { from, daysAgo, time, body, attachment, isUnread } of messages) {
        const recipient = from === 'family' ? teacher : family;
        const insertMessage = async (): Promise<void> => {
            await transaction.queryRows(
                `insert into messages (conversation_id, sender_id, body, attachments, read_by, sent_at)
             values ($1, $2, $3, $4, $5, least(now(), $6::timestamp at time zone 'Europe/Sarajevo'))`,
                [
                    conversationId,
                    participants[from].profileId,
                    body,
                    JSON.stringify(attachment ? [attachment] : []),
                    isUnread ? [] : [recipient.profileId],
                    `${addDays(today, -daysAgo)} ${time}`,
                ],
            );
        };
        await (isUnread ? insertMessage() : runWithMutedAlerts(transaction, insertMessage));
        if (attachment) {
            await transaction.queryRows('insert into conversation_files values ($1, $2)', [
                attachment.fileId,
                conversationId,
            ]);
        }
    }
    return conversationId;
}
