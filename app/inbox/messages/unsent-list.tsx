import { groupBy } from '@zvono/contract';
import type { ReactNode } from 'react';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import { useUnsentMessages } from '@/hooks/use-outbox';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import type { QueuedMessage } from '@/src/state/outbox';
import DeliveryDetails from './delivery-details';

function UnsentRow({ message }: { message: QueuedMessage }): ReactNode {
    const { t } = useI18n();
    const { conversationId, failure } = message;
    const tone = failure ? 'danger' : 'warning';
    // A class message has no thread of its own to open.
    const isClassMessage = message.target.kind === 'class';
    return (
        <ListRow
            title={message.title}
            subtitle={message.subject}
            leading={
                <IconWell tone={tone} icon={failure ? 'alert-circle-outline' : 'clock-outline'} />
            }
            trailing={
                <Pill
                    tone={tone}
                    label={t(failure ? 'messages.status.failed' : 'messages.status.sending')}
                />
            }
            onPress={isClassMessage ? undefined : () => openScreen('Thread', { conversationId })}
        >
            {isClassMessage ? <DeliveryDetails message={message} /> : null}
        </ListRow>
    );
}

/** One row for each conversation with messages in the outbox. */
export default function UnsentList(): ReactNode {
    const groups = [...groupBy(useUnsentMessages(), ({ conversationId }) => conversationId)];
    if (groups.length === 0) return null;
    return (
        <ListCard>
            {groups.map(([conversationId, messages]) => (
                <UnsentRow
                    key={conversationId}
                    message={messages.find(({ failure }) => failure) ?? messages[0]}
                />
            ))}
        </ListCard>
    );
}
