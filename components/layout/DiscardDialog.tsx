import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

type Props = { onDiscard: () => void; onClose: () => void };

export default function DiscardDialog({ onDiscard, onClose }: Props): ReactNode {
    const { t } = useTranslation();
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
