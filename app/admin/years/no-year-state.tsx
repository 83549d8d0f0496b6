import { useState, type ReactNode } from 'react';
import EmptyState from '@/components/ui/EmptyState';
import { useI18n } from '@/src/i18n/context';
import YearForm from './year-form';

/** The empty state of a screen that needs a school year. */
export default function NoYearState(): ReactNode {
    const { t } = useI18n();
    const [isFormOpen, setIsFormOpen] = useState(false);
    return (
        <>
            <EmptyState
                icon="calendar-range"
                title={t('setup.years.empty')}
                message={t('setup.years.emptyHint')}
                action={{
                    label: t('setup.years.add'),
                    icon: 'plus',
                    onPress: () => setIsFormOpen(true),
                }}
            />
            {isFormOpen ? <YearForm onClose={() => setIsFormOpen(false)} /> : null}
        </>
    );
}
