import { getSchoolClock, type Message, type Participant } from '@zvono/contract';
import type { ReactNode } from 'react';
import ExcusePill from '@/components/messages/ExcusePill';
import MessageBubble from '@/components/messages/MessageBubble';
import { useAccount, useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import type { QueuedMessage } from '@/src/state/outbox';
import AttachmentList from './attachment-list';
import DeliveryDetails from './delivery-details';

type Props = {
    message: Message | QueuedMessage;
    participants: Participant[] | undefined;
};

export default function MessageRow({ message, participants = [] }: Props): ReactNode {
    const { t } = useI18n();
    const profileId = useAccount().id;
    const { timeZone } = useMembership();

    if ('queuedAt' in message) {
        return (
            <MessageBubble
                isOwn
                body={message.body}
                status={message.failure ? 'failed' : 'sending'}
                footer={<DeliveryDetails message={message} />}
            >
                <AttachmentList onHero attachments={message.attachments} />
                {message.target.kind === 'excuse' ? (
                    <ExcusePill period={message.target.period} />
                ) : null}
            </MessageBubble>
        );
    }

    const { senderId } = message;
    const isOwn = senderId === profileId;
    const status = message.readBy.length > 0 ? 'read' : 'sent';
    // Between two people, the screen's title already names the sender.
    const namedSenders = isOwn || participants.length <= 2 ? [] : participants;
    const senderName = senderId
        ? namedSenders.find((participant) => participant.profileId === senderId)?.fullName
        : t('messages.deletedUser');
    return (
        <MessageBubble
            isOwn={isOwn}
            senderName={senderName}
            body={message.body}
            time={getSchoolClock(timeZone, message.sentAt).time}
            status={isOwn ? status : undefined}
        >
            <AttachmentList onHero={isOwn} attachments={message.attachments} />
            {message.excuse ? <ExcusePill period={message.excuse} /> : null}
        </MessageBubble>
    );
}
