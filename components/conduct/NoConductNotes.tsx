import type { ReactNode } from 'react';
import EmptyState from '@/components/ui/EmptyState';
import { useI18n } from '@/src/i18n/context';

export default function NoConductNotes(): ReactNode {
    const { t } = useI18n();
    return (
        <EmptyState
            icon="medal-outline"
            title={t('conduct.noNotes')}
            message={t('conduct.noNotesHint')}
        />
    );
}
