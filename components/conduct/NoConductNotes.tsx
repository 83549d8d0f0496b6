import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';

export default function NoConductNotes(): ReactNode {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="medal-outline"
            title={t('conduct.noNotes')}
            message={t('conduct.noNotesHint')}
        />
    );
}
