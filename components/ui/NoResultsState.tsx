import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function NoResultsState(): ReactNode {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="magnify"
            title={t('common.noResults')}
            message={t('common.noResultsHint')}
        />
    );
}
