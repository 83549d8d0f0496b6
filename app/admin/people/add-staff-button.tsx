import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import { useI18n } from '@/src/i18n/context';
import StaffForm from './staff-form';

export default function AddStaffButton(): ReactNode {
    const { t } = useI18n();
    const [isFormOpen, setIsFormOpen] = useState(false);
    return (
        <>
            <Button icon="plus" label={t('setup.staff.add')} onPress={() => setIsFormOpen(true)} />
            {isFormOpen ? <StaffForm onClose={() => setIsFormOpen(false)} /> : null}
        </>
    );
}
