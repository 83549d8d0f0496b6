import { changePasswordSchema } from '@zvono/contract';
import type { ReactNode } from 'react';
import FormSheet from '@/components/forms/FormSheet';
import PasswordField from '@/components/forms/PasswordField';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { changePassword } from '@/src/services/accountApi';

type Props = { onClose: () => void };

export default function ChangePasswordForm({ onClose }: Props): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(changePasswordSchema, { password: '', newPassword: '' });
    return (
        <FormSheet
            title={t('settings.changePassword')}
            form={form}
            successMessage={t('account.passwordChanged')}
            onSubmit={changePassword}
            onClose={onClose}
        >
            <PasswordField
                control={form.control}
                name="password"
                label={t('settings.currentPassword')}
                autoComplete="current-password"
            />
            <PasswordField
                control={form.control}
                name="newPassword"
                label={t('account.newPassword')}
                hint={t('account.newPasswordHint')}
                autoComplete="new-password"
            />
        </FormSheet>
    );
}
