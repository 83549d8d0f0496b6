import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import ConfirmDialog from './ConfirmDialog';

type Props = { onDiscard: () => void; onClose: () => void };

export default function DiscardDialog({ onDiscard, onClose }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <ConfirmDialog
            title={t('common.discardTitle')}
            message={t('common.discardMessage')}
            confirmLabel={t('common.discard')}
            onConfirm={onDiscard}
            onClose={onClose}
        />
    );
}
