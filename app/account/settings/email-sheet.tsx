import { changeEmailSchema, type ChangeEmailInput } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmailField from '@/components/account/EmailField';
import FormSheet from '@/components/forms/FormSheet';
import PasswordField from '@/components/forms/PasswordField';
import AppText from '@/components/ui/AppText';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { requestEmailChange } from '@/src/services/accountApi';

type Props = { onCodeSent: (email: string) => void; onClose: () => void };

export default function EmailSheet({ onCodeSent, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const form = useSchemaForm(changeEmailSchema, { email: '', password: '' });

    async function sendCode(input: ChangeEmailInput): Promise<void> {
        await requestEmailChange(input);
        onCodeSent(input.email);
    }

    return (
        <FormSheet
            title={t('settings.changeEmail')}
            form={form}
            submitLabel={t('account.sendCode')}
            successMessage={t('account.checkEmail')}
            onSubmit={sendCode}
            onClose={onClose}
        >
            <AppText color="muted">{t('settings.changeEmailMessage')}</AppText>
            <EmailField control={form.control} name="email" />
            <PasswordField
                control={form.control}
                name="password"
                label={t('account.password')}
                autoComplete="current-password"
            />
        </FormSheet>
    );
}
