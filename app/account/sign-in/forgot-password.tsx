import {
    forgotPasswordSchema,
    resetPasswordSchema,
    type ForgotPasswordInput,
    type ResetPasswordInput,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CodeField from '@/components/account/CodeField';
import EmailField from '@/components/account/EmailField';
import FormSheet from '@/components/forms/FormSheet';
import PasswordField from '@/components/forms/PasswordField';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { requestPasswordReset, resetPassword } from '@/src/services/accountApi';
import { startSession } from '@/src/state/session';

type StepProps<Input> = {
    email: string;
    onSubmit: (input: Input) => Promise<void>;
    onClose: () => void;
};

function RequestCodeSheet({ email, ...sheet }: StepProps<ForgotPasswordInput>): ReactNode {
    const { t } = useTranslation();
    const form = useSchemaForm(forgotPasswordSchema, { email });
    return (
        <FormSheet
            {...sheet}
            title={t('account.forgotPassword')}
            form={form}
            submitLabel={t('account.sendCode')}
            successMessage={t('account.checkEmail')}
        >
            <AppText color="muted">{t('account.forgotPasswordHint')}</AppText>
            <EmailField control={form.control} name="email" />
        </FormSheet>
    );
}

function NewPasswordSheet({ email, ...sheet }: StepProps<ResetPasswordInput>): ReactNode {
    const { t } = useTranslation();
    const form = useSchemaForm(resetPasswordSchema, { email, emailCode: '', password: '' });
    return (
        <FormSheet
            {...sheet}
            title={t('account.setPassword')}
            form={form}
            successMessage={t('account.passwordChanged')}
        >
            <AppText color="muted">{t('account.resetCodeSentTo', { email })}</AppText>
            <CodeField control={form.control} name="emailCode" label={t('account.emailCode')} />
            <PasswordField
                control={form.control}
                name="password"
                label={t('account.newPassword')}
                hint={t('account.newPasswordHint')}
                autoComplete="new-password"
            />
            <Banner tone="gold" message={t('account.noResetMail')} />
        </FormSheet>
    );
}

type Props = { getEmail: () => string; keepSignedIn: boolean };

export default function ForgotPassword({ getEmail, keepSignedIn }: Props): ReactNode {
    const { t } = useTranslation();
    const [typedEmail, setTypedEmail] = useState<string | null>(null);
    const [recipientEmail, setRecipientEmail] = useState<string | null>(null);

    async function sendCode(input: ForgotPasswordInput): Promise<void> {
        await requestPasswordReset(input);
        setRecipientEmail(input.email);
    }

    async function savePassword(input: ResetPasswordInput): Promise<void> {
        await startSession(await resetPassword(input), keepSignedIn);
    }

    return (
        <>
            <Button
                variant="text"
                label={t('account.forgotPassword')}
                onPress={() => setTypedEmail(getEmail())}
            />
            {typedEmail !== null ? (
                <RequestCodeSheet
                    email={typedEmail}
                    onSubmit={sendCode}
                    onClose={() => setTypedEmail(null)}
                />
            ) : null}
            {recipientEmail !== null ? (
                <NewPasswordSheet
                    email={recipientEmail}
                    onSubmit={savePassword}
                    onClose={() => setRecipientEmail(null)}
                />
            ) : null}
        </>
    );
}
