import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import EmptyState from '../ui/EmptyState';

export default function NoSubjectsState(): ReactNode {
    const { t } = useI18n();
    return (
        <EmptyState
            icon="notebook-outline"
            title={t('classBook.noSubjects')}
            message={t('classBook.noSubjectsHint')}
        />
    );
}
