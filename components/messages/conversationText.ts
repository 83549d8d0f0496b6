import {
    getFirstName,
    type Conversation,
    type LastMessage,
    type Participant,
} from '@zvono/contract';
import type { TFunction } from 'i18next';
import { joinDetails } from '@/src/utils/text';

export function formatRole(
    { role, isClassTeacher }: Pick<Participant, 'role' | 'isClassTeacher'>,
    t: TFunction,
): string {
    return t(isClassTeacher ? 'messages.classTeacher' : `common.roles.${role}`);
}

/** The family members for a teacher, and the teachers, class teacher first, for a family member. */
export function listCounterparts({ participants, role }: Conversation): Participant[] {
    return participants
        .filter((participant) => (participant.role === 'teacher') !== (role === 'teacher'))
        .sort((first, second) => Number(second.isClassTeacher) - Number(first.isClassTeacher));
}

export function formatConversationTitle(conversation: Conversation, t: TFunction): string {
    return listCounterparts(conversation)
        .map(({ fullName }) => fullName ?? t('messages.deletedUser'))
        .join(', ');
}

/** "Class teacher · About Ana" for a family, and "Parent · Ana Kovač · II-3" for a teacher. */
export function formatCounterpart(conversation: Conversation, t: TFunction): string {
    const { role, studentName, className } = conversation;
    const [counterpart] = listCounterparts(conversation);
    const studentLabel =
        role === 'teacher'
            ? joinDetails(counterpart.role === 'parent' && studentName, className)
            : t('messages.aboutStudent', { name: getFirstName(studentName) });
    return joinDetails(formatRole(counterpart, t), studentLabel);
}

export function formatPreview({ preview, attachmentCount }: LastMessage, t: TFunction): string {
    return (
        preview.replace(/\s+/g, ' ') || t('messages.attachmentCount', { count: attachmentCount })
    );
}

export function isOpenedByRecipient(conversation: Conversation): boolean {
    return listCounterparts(conversation).some(({ lastReadNo }) => lastReadNo > 0);
}

/** `copies` are the conversations of one class message. */
export function formatReadCount(copies: Conversation[], t: TFunction): string {
    return t('messages.readCount', {
        readTotal: copies.filter(isOpenedByRecipient).length,
        total: copies.length,
    });
}
