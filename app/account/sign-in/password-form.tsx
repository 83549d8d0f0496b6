import type { SignInInput } from '@zvono/contract';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import EmailField from '@/components/account/EmailField';
import FormError from '@/components/forms/FormError';
import PasswordField from '@/components/forms/PasswordField';
import { submitForm } from '@/components/forms/submitForm';
import Column from '@/components/layout/Column';
import Button from '@/components/ui/Button';
import { useI18n } from '@/src/i18n/context';
import { createSession } from '@/src/services/accountApi';
import { startSession } from '@/src/state/session';

type Props = { form: UseFormReturn<SignInInput>; keepSignedIn: boolean; children: ReactNode };

export default function PasswordForm({ form, keepSignedIn, children }: Props): ReactNode {
    const { t } = useI18n();

    function signIn(): Promise<unknown> {
        return submitForm(form, async (input) =>
            startSession(await createSession(input), keepSignedIn),
        );
    }

    return (
        <>
            <EmailField
                control={form.control}
                name="email"
                autoComplete="username"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <Column>
                <PasswordField
                    control={form.control}
                    name="password"
                    label={t('account.password')}
                    autoComplete="current-password"
                    enterKeyHint="go"
                    onSubmitEditing={signIn}
                />
                {children}
            </Column>
            <FormError control={form.control} />
            <Button label={t('account.signInAction')} onPress={signIn} />
        </>
    );
}
