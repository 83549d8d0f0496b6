import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import StaffForm from './staff-form';

export default function AddStaffButton(): ReactNode {
    const { t } = useTranslation();
    const [isFormOpen, setIsFormOpen] = useState(false);
    return (
        <>
            <Button icon="plus" label={t('setup.staff.add')} onPress={() => setIsFormOpen(true)} />
            {isFormOpen ? <StaffForm onClose={() => setIsFormOpen(false)} /> : null}
        </>
    );
}
