import type { Conversation } from '@zvono/contract';
import type { ReactNode } from 'react';
import Column from '@/components/layout/Column';
import Sheet from '@/components/layout/Sheet';
import {
    formatConversationTitle,
    formatReadCount,
    isOpenedByRecipient,
} from '@/components/messages/conversationText';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

type Props = { copies: Conversation[]; onClose: () => void };

/** Who has read a class message, with a way into each parent's conversation. */
export default function ClassMessageSheet({ copies, onClose }: Props): ReactNode {
    const { t } = useI18n();

    function openThread(conversationId: string): void {
        onClose();
        openScreen('Thread', { conversationId });
    }

    return (
        <Sheet title={copies[0].subject} eyebrow={formatReadCount(t, copies)} onClose={onClose}>
            <Column>
                {copies.map((copy) => (
                    <ListRow
                        key={copy.id}
                        title={formatConversationTitle(t, copy)}
                        subtitle={copy.studentName}
                        trailing={
                            isOpenedByRecipient(copy) ? (
                                <Pill
                                    tone="success"
                                    icon="check-all"
                                    label={t('messages.status.read')}
                                />
                            ) : (
                                <Pill
                                    tone="neutral"
                                    icon="check"
                                    label={t('messages.status.sent')}
                                />
                            )
                        }
                        onPress={() => openThread(copy.id)}
                    />
                ))}
            </Column>
        </Sheet>
    );
}
