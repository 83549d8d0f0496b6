import { emailCodeSchema, type EmailCodeInput } from '@zvono/contract';
import type { ReactNode } from 'react';
import CodeField from '@/components/account/CodeField';
import FormSheet from '@/components/forms/FormSheet';
import AppText from '@/components/ui/AppText';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';

type Props = {
    email: string;
    onSubmit: (input: EmailCodeInput) => Promise<void>;
    onClose: () => void;
};

/** Asks for the code that was mailed to `email`. */
export default function EmailCodeForm({ email, onSubmit, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(emailCodeSchema, { emailCode: '' });
    return (
        <FormSheet
            title={t('account.confirmEmail')}
            form={form}
            submitLabel={t('account.confirm')}
            successMessage={t('account.emailConfirmed')}
            onSubmit={onSubmit}
            onClose={onClose}
        >
            <AppText color="muted">{t('account.codeSentTo', { email })}</AppText>
            <CodeField control={form.control} name="emailCode" label={t('account.emailCode')} />
        </FormSheet>
    );
}
