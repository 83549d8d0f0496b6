import { STAFF_ROLES, staffSchema, type Staff } from '@zvono/contract';
import type { ReactNode } from 'react';
import ChoiceField from '@/components/forms/ChoiceField';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { goBack } from '@/src/navigation/navigate';
import { staffApi } from '@/src/services/schoolApi';

type Props = { staff?: Staff; onClose: () => void };

export default function StaffForm({ staff, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { schoolId } = useMembership();
    const { saveRow, deleteRow } = useRowActions(staffApi, staff?.id);
    const form = useSchemaForm(staffSchema, staff ?? { schoolId, fullName: '', role: 'teacher' });
    return (
        <FormSheet
            title={t(staff ? 'setup.staff.edit' : 'setup.staff.add')}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow && (() => deleteRow().then(goBack))}
            onClose={onClose}
        >
            <TextField
                control={form.control}
                name="fullName"
                label={t('common.fullName')}
                autoCapitalize="words"
                autoCorrect={false}
            />
            <ChoiceField
                control={form.control}
                name="role"
                label={t('setup.staff.role')}
                hint={t('setup.staff.roleHint')}
                options={STAFF_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
            />
        </FormSheet>
    );
}
