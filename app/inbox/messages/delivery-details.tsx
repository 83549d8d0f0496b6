import type { ReactNode } from 'react';
import ConfirmButton from '@/components/forms/ConfirmButton';
import Row from '@/components/layout/Row';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import ProgressMeter from '@/components/ui/ProgressMeter';
import { useUploadFraction } from '@/hooks/use-outbox';
import { useI18n } from '@/src/i18n/context';
import { removeQueuedMessage, retryQueuedMessage, type QueuedMessage } from '@/src/state/outbox';

type Props = { message: QueuedMessage };

/** The upload progress of a queued message, or why it was refused and what can be done about it. */
export default function DeliveryDetails({ message }: Props): ReactNode {
    const { t } = useI18n();
    const uploadFraction = useUploadFraction(message.clientId);
    if (!message.failure) {
        return uploadFraction === undefined ? null : (
            <ProgressMeter
                onHero
                label={t('messages.status.sending')}
                value={uploadFraction}
                max={1}
            />
        );
    }
    return (
        <Banner tone="danger" icon="alert-circle-outline" message={message.failure}>
            <Row wrap>
                <Button
                    compact
                    label={t('common.retry')}
                    onPress={() => retryQueuedMessage(message)}
                />
                <ConfirmButton
                    compact
                    label={t('common.delete')}
                    title={t('messages.discardTitle')}
                    message={t('messages.discardMessage')}
                    onConfirm={() => removeQueuedMessage(message)}
                />
            </Row>
        </Banner>
    );
}
