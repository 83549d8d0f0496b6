import { forgotPasswordSchema, resetPasswordSchema } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import CodeField from '@/components/account/CodeField';
import EmailField from '@/components/account/EmailField';
import FormError from '@/components/forms/FormError';
import PasswordField from '@/components/forms/PasswordField';
import { submitForm } from '@/components/forms/submitForm';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { requestPasswordReset, resetPassword } from '@/src/services/accountApi';
import { startSession } from '@/src/state/session';
import { showSuccess } from '@/src/utils/toast';
import { useAndroidBack } from '@/src/utils/useAndroidBack';

type RequestCodeProps = { email: string; onCodeSent: (email: string) => void };

function RequestCodeForm({ email, onCodeSent }: RequestCodeProps): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(forgotPasswordSchema, { email });

    function sendCode(): Promise<unknown> {
        return submitForm(form, async (input) => {
            await requestPasswordReset(input);
            onCodeSent(input.email);
        });
    }

    return (
        <>
            <AppText color="muted">{t('account.forgotPasswordHint')}</AppText>
            <EmailField
                control={form.control}
                name="email"
                enterKeyHint="send"
                onSubmitEditing={sendCode}
            />
            <FormError control={form.control} />
            <Button label={t('account.sendCode')} onPress={sendCode} />
        </>
    );
}

type NewPasswordProps = { email: string; keepSignedIn: boolean };

function NewPasswordForm({ email, keepSignedIn }: NewPasswordProps): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(resetPasswordSchema, { email, emailCode: '', password: '' });

    function savePassword(): Promise<unknown> {
        return submitForm(form, async (input) => {
            await startSession(await resetPassword(input), keepSignedIn);
            showSuccess(t('account.passwordChanged'));
        });
    }

    return (
        <>
            <AppText color="muted">{t('account.resetCodeSentTo', { email })}</AppText>
            <CodeField control={form.control} name="emailCode" label={t('account.emailCode')} />
            <PasswordField
                control={form.control}
                name="password"
                label={t('account.newPassword')}
                hint={t('account.newPasswordHint')}
                autoComplete="new-password"
                enterKeyHint="go"
                onSubmitEditing={savePassword}
            />
            <FormError control={form.control} />
            <Button label={t('account.saveAndSignIn')} onPress={savePassword} />
            <Banner tone="gold" message={t('account.noResetMail')} />
        </>
    );
}

type Props = { email: string; keepSignedIn: boolean; onCancel: () => void };

export default function ForgotPassword({ email, keepSignedIn, onCancel }: Props): ReactNode {
    const { t } = useI18n();
    const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
    useAndroidBack(onCancel);
    return (
        <>
            <AppText variant="title" role="heading" aria-level={2}>
                {t('account.setPassword')}
            </AppText>
            {recipientEmail ? (
                <NewPasswordForm email={recipientEmail} keepSignedIn={keepSignedIn} />
            ) : (
                <RequestCodeForm email={email} onCodeSent={setRecipientEmail} />
            )}
            <Button
                variant="text"
                icon="chevron-left"
                label={t('common.back')}
                onPress={onCancel}
            />
        </>
    );
}
