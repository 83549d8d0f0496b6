import {
    getFirstName,
    type Conversation,
    type LastMessage,
    type Participant,
} from '@zvono/contract';
import type { TFunction } from 'i18next';
import { joinDetails } from '@/src/utils/text';

export function formatRole(
    t: TFunction,
    { role, isClassTeacher }: Pick<Participant, 'role' | 'isClassTeacher'>,
): string {
    return t(isClassTeacher ? 'messages.classTeacher' : `common.roles.${role}`);
}

/** The family members for a teacher, and the teachers, class teacher first, for a family member. */
export function listCounterparts({ participants, role }: Conversation): Participant[] {
    return participants
        .filter((participant) => (participant.role === 'teacher') !== (role === 'teacher'))
        .sort((first, second) => Number(second.isClassTeacher) - Number(first.isClassTeacher));
}

export function formatConversationTitle(t: TFunction, conversation: Conversation): string {
    return listCounterparts(conversation)
        .map(({ fullName }) => fullName ?? t('messages.deletedUser'))
        .join(', ');
}

/** "Class teacher · About Ana" for a family, and "Parent · Ana Kovač · II-3" for a teacher. */
export function formatCounterpart(t: TFunction, conversation: Conversation): string {
    const { role, studentName, className } = conversation;
    const [counterpart] = listCounterparts(conversation);
    const studentLabel =
        role === 'teacher'
            ? joinDetails(counterpart.role === 'parent' && studentName, className)
            : t('messages.aboutStudent', { name: getFirstName(studentName) });
    return joinDetails(formatRole(t, counterpart), studentLabel);
}

export function formatPreview(t: TFunction, { preview, attachmentCount }: LastMessage): string {
    return (
        preview.replace(/\s+/g, ' ') || t('messages.attachmentCount', { count: attachmentCount })
    );
}

export function isOpenedByRecipient(conversation: Conversation): boolean {
    return listCounterparts(conversation).some(({ lastReadNo }) => lastReadNo > 0);
}

/** `copies` are the conversations of one class message. */
export function formatReadCount(t: TFunction, copies: Conversation[]): string {
    return t('messages.readCount', {
        readTotal: copies.filter(isOpenedByRecipient).length,
        total: copies.length,
    });
}
