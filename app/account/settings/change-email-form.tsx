import { changeEmailSchema, type ChangeEmailInput, type EmailCodeInput } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import EmailField from '@/components/account/EmailField';
import FormError from '@/components/forms/FormError';
import PasswordField from '@/components/forms/PasswordField';
import SaveButton from '@/components/forms/SaveButton';
import { submitForm } from '@/components/forms/submitForm';
import Sheet from '@/components/layout/Sheet';
import AppText from '@/components/ui/AppText';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { confirmEmail, requestEmailChange } from '@/src/services/accountApi';
import { setAccount } from '@/src/state/session';
import EmailCodeForm from '../email-code-form';

type Props = { onClose: () => void };

export default function ChangeEmailForm({ onClose }: Props): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(changeEmailSchema, { email: '', password: '' });
    const [newEmail, setNewEmail] = useState<string | null>(null);

    async function sendCode(input: ChangeEmailInput): Promise<void> {
        await requestEmailChange(input);
        setNewEmail(input.email);
    }

    async function confirmNewEmail(input: EmailCodeInput): Promise<void> {
        setAccount(await confirmEmail(input));
        onClose();
    }

    const footer = (
        <SaveButton label={t('account.sendCode')} onPress={() => submitForm(form, sendCode)} />
    );
    return (
        <Sheet title={t('settings.changeEmail')} footer={footer} onClose={onClose}>
            <AppText color="muted">{t('settings.changeEmailMessage')}</AppText>
            <EmailField control={form.control} name="email" />
            <PasswordField
                control={form.control}
                name="password"
                label={t('account.password')}
                autoComplete="current-password"
            />
            <FormError control={form.control} />
            {newEmail ? (
                <EmailCodeForm
                    email={newEmail}
                    onSubmit={confirmNewEmail}
                    onClose={() => setNewEmail(null)}
                />
            ) : null}
        </Sheet>
    );
}
