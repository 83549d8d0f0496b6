import type { ReactNode } from 'react';
import EmptyState from '@/components/ui/EmptyState';
import { useI18n } from '@/src/i18n/context';

export default function NoStudentsState(): ReactNode {
    const { t } = useI18n();
    return (
        <EmptyState
            icon="account-group-outline"
            title={t('classBook.noStudents')}
            message={t('classBook.noStudentsHint')}
        />
    );
}
