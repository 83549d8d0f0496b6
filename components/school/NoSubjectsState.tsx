import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState';

export default function NoSubjectsState(): ReactNode {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="notebook-outline"
            title={t('classBook.noSubjects')}
            message={t('classBook.noSubjectsHint')}
        />
    );
}
