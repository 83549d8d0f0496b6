import {
    formatDate,
    formatNumberRanges,
    type Conversation,
    type ExcusePeriod,
    type Language,
    type Participant,
} from '@zvono/contract';
import type { TFunction } from 'i18next';
import { joinDetails } from '@/src/utils/text';

/** "Excuse · 16 Nov, lessons 5–6". */
export function formatExcuseLabel(
    { fromDate, toDate, lessonNos }: ExcusePeriod,
    t: TFunction,
    language: Language,
): string {
    const days = [...new Set([fromDate, toDate])]
        .map((date) => formatDate(date, language))
        .join(' – ');
    const lessons =
        lessonNos &&
        t('messages.excuse.lessons', {
            count: lessonNos.length,
            numbers: formatNumberRanges(lessonNos),
        });
    return joinDetails(t('messages.excuse.label'), lessons ? `${days}, ${lessons}` : days);
}

export function formatRole(
    { role, isClassTeacher }: Pick<Participant, 'role' | 'isClassTeacher'>,
    t: TFunction,
): string {
    return t(isClassTeacher ? 'common.classTeacher' : `common.roles.${role}`);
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
