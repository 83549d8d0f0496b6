import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import EmptyState from './EmptyState';

export default function NoResultsState(): ReactNode {
    const { t } = useI18n();
    return (
        <EmptyState
            icon="magnify"
            title={t('common.noResults')}
            message={t('common.noResultsHint')}
        />
    );
}
