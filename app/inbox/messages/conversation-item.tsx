import { getSchoolClock, type Conversation } from '@zvono/contract';
import type { ReactNode } from 'react';
import ConversationRow from '@/components/messages/ConversationRow';
import {
    formatConversationTitle,
    formatCounterpart,
    formatPreview,
    formatReadCount,
} from '@/components/messages/conversationText';
import Avatar from '@/components/ui/Avatar';
import IconWell from '@/components/ui/IconWell';
import { useToday } from '@/hooks/use-clock';
import { useAccount, useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import type { ConversationEntry } from './conversation-entries';

type Props = { entry: ConversationEntry; onOpenClassMessage: (conversation: Conversation) => void };

export default function ConversationItem({ entry, onOpenClassMessage }: Props): ReactNode {
    const { t, formatDay } = useI18n();
    const profileId = useAccount().id;
    const today = useToday();
    const { conversation, copies } = entry;
    const { lastMessage } = conversation;
    const { date, time } = getSchoolClock(useMembership().timeZone, conversation.lastMessageAt);
    const text = lastMessage ? formatPreview(t, lastMessage) : '';
    const summary = {
        subject: conversation.subject,
        preview: lastMessage?.senderId === profileId ? t('messages.ownPreview', { text }) : text,
        time: date === today ? time : formatDay(date, today, 'short'),
    };

    if (copies) {
        return (
            <ConversationRow
                {...summary}
                title={t('messages.classParents', { className: conversation.className })}
                caption={formatReadCount(t, copies)}
                leading={<IconWell icon="account-group" tone="info" />}
                onPress={() => onOpenClassMessage(conversation)}
            />
        );
    }
    const title = formatConversationTitle(t, conversation);
    return (
        <ConversationRow
            {...summary}
            title={title}
            caption={formatCounterpart(t, conversation)}
            leading={
                <Avatar name={title} variant={conversation.unreadCount > 0 ? 'gold' : 'well'} />
            }
            unreadCount={conversation.unreadCount}
            onPress={() => openScreen('Thread', { conversationId: conversation.id })}
        />
    );
}
