import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';

export default function NoStudentsState(): ReactNode {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="account-group-outline"
            title={t('classBook.noStudents')}
            message={t('classBook.noStudentsHint')}
        />
    );
}
