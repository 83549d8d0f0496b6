import { compareNames, groupBy, type Contact } from '@zvono/contract';
import type { TFunction } from 'i18next';
import { formatRole } from '@/components/messages/conversationText';
import type { Option } from '@/components/ui/option';
import type { MessageTarget } from '@/src/state/outbox';
import { joinDetails } from '@/src/utils/text';

export type RecipientOption = Option<string> & { target: MessageTarget };

export function getContactKey({ studentId, participantId }: Contact): string {
    return `${studentId}/${participantId}`;
}

function describeContact(t: TFunction, contact: Contact): string {
    const { role, isClassTeacher, topics, profileId, studentName, className } = contact;
    return role === 'teacher'
        ? joinDetails(
              isClassTeacher && t('common.classTeacher'),
              ...topics,
              !profileId && t('messages.notJoinedShort'),
          )
        : joinDetails(formatRole(t, contact), role === 'parent' && studentName, className);
}

export function listContactOptions(t: TFunction, contacts: Contact[]): RecipientOption[] {
    return contacts.map((contact) => ({
        value: getContactKey(contact),
        label: contact.fullName,
        description: describeContact(t, contact),
        target: { kind: 'conversation', recipient: contact },
    }));
}

export function listClassOptions(t: TFunction, contacts: Contact[]): RecipientOption[] {
    const parents = contacts.filter(({ role }) => role === 'parent');
    const options: RecipientOption[] = [];
    for (const [classId, classParents] of groupBy(parents, (parent) => parent.classId)) {
        if (!classId) continue;
        options.push({
            value: classId,
            label: t('messages.classParents', { className: classParents[0].className }),
            description: t('messages.recipientCount', { count: classParents.length }),
            target: { kind: 'class', classId },
        });
    }
    return options.sort((first, second) => compareNames(first.label, second.label));
}
