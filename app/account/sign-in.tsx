import { signInSchema } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import FormError from '@/components/forms/FormError';
import PasswordField from '@/components/forms/PasswordField';
import { submitForm } from '@/components/forms/submitForm';
import TextField from '@/components/forms/TextField';
import ScreenLayout from '@/components/layout/ScreenLayout';
import BellMark from '@/components/ui/BellMark';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { createSession } from '@/src/services/accountApi';
import { startSession } from '@/src/state/session';

export default function SignInScreen(): ReactNode {
    const { t } = useTranslation();
    const form = useSchemaForm(signInSchema, { email: '', password: '' });
    const signIn = (): Promise<unknown> =>
        submitForm(form, async (input) => startSession(await createSession(input), false));
    return (
        <ScreenLayout>
            <BellMark size={96} />
            <Card>
                <TextField
                    control={form.control}
                    name="email"
                    label={t('account.email')}
                    inputMode="email"
                    autoCapitalize="none"
                />
                <PasswordField
                    control={form.control}
                    name="password"
                    label={t('account.password')}
                    onSubmitEditing={signIn}
                />
                <FormError control={form.control} />
                <Button label={t('account.signIn')} onPress={signIn} />
            </Card>
        </ScreenLayout>
    );
}
