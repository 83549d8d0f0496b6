import type { Conversation } from '@zvono/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import StaleBanner from '@/components/layout/StaleBanner';
import {
    formatConversationTitle,
    formatCounterpart,
    listCounterparts,
} from '@/components/messages/conversationText';
import NotJoinedBanner from '@/components/messages/NotJoinedBanner';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useConversation } from '@/hooks/use-conversations';
import { useUnsentMessages } from '@/hooks/use-outbox';
import { useAccount, useMembership } from '@/hooks/use-session';
import { useReadReceipt, useThreadMessages } from '@/hooks/use-thread';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import type { MessageAddress, MessageTarget, QueuedMessage } from '@/src/state/outbox';
import Page from '../../shell/page';
import Composer from './composer';
import MessageList from './message-list';

const REPLY: MessageTarget = { kind: 'reply' };

function buildReplyAddress(t: TFunction, conversation: Conversation): MessageAddress {
    const { id, subject } = conversation;
    return {
        conversationId: id,
        title: formatConversationTitle(t, conversation),
        subject,
        target: REPLY,
    };
}

/** Any message can start a plain conversation, but an excuse must be sent only once. */
function buildFollowUpAddress({
    conversationId,
    title,
    subject,
    target,
}: QueuedMessage): MessageAddress {
    return {
        conversationId,
        title,
        subject,
        target: target.kind === 'conversation' ? target : REPLY,
    };
}

function ThreadNotices({ conversation }: { conversation: Conversation }): ReactNode {
    const { t } = useI18n();
    const profileId = useAccount().id;
    const { role } = useMembership();
    const { isExcuse, classId, participants } = conversation;
    const recipient = listCounterparts(conversation).find(({ isActive }) => isActive);
    const isClassTeacher = participants.some(
        (participant) => participant.profileId === profileId && participant.isClassTeacher,
    );
    return (
        <>
            {recipient ? <NotJoinedBanner recipient={recipient} /> : null}
            {isExcuse && isClassTeacher && classId && role === 'teacher' ? (
                <Button
                    compact
                    variant="secondary"
                    icon="account-clock-outline"
                    label={t('messages.excuse.review')}
                    onPress={() =>
                        openScreen('ClassAbsences', { classId, studentId: conversation.studentId })
                    }
                />
            ) : null}
        </>
    );
}

function ThreadPage({ conversationId }: { conversationId: string }): ReactNode {
    const { t } = useI18n();
    const unsentMessages = useUnsentMessages().filter(
        (message) => message.conversationId === conversationId,
    );
    // While this message is queued, the server may not know the conversation.
    const openingMessage = unsentMessages.find(({ target }) => target.kind !== 'reply');
    const conversationQuery = useConversation(conversationId, !openingMessage);
    const conversation = conversationQuery.data;
    const messagesQuery = useThreadMessages(
        conversationId,
        !openingMessage || conversation !== undefined,
    );
    useReadReceipt(conversationId, messagesQuery.data?.at(0)?.sequenceNo);

    const address = conversation
        ? buildReplyAddress(t, conversation)
        : openingMessage && buildFollowUpAddress(openingMessage);
    const heading = address ?? unsentMessages.at(0);

    const messageList = (
        <MessageList
            subject={heading?.subject}
            participants={conversation?.participants}
            query={messagesQuery}
            unsentMessages={unsentMessages}
        />
    );
    const footer = conversation?.isClosed ? (
        <Banner tone="neutral" icon="lock-outline" message={t('messages.closed')} />
    ) : (
        address && <Composer address={address} />
    );
    const hasMessages = messagesQuery.data !== undefined || unsentMessages.length > 0;
    return (
        <Page
            title={heading?.title ?? t('messages.title')}
            eyebrow={conversation && formatCounterpart(t, conversation)}
            scroll={false}
            footer={footer}
        >
            <StaleBanner query={messagesQuery} />
            {conversation ? <ThreadNotices conversation={conversation} /> : null}
            {hasMessages ? messageList : <QueryView query={messagesQuery}>{() => null}</QueryView>}
        </Page>
    );
}

export default function ThreadScreen(): ReactNode {
    const { conversationId } = useScreenParams<'Thread'>();
    // An alert can replace the parameter, and a draft must not follow it to another conversation.
    return <ThreadPage key={conversationId} conversationId={conversationId} />;
}
