import { addCodeSchema } from '@zvono/contract';
import type { ReactNode } from 'react';
import CodeField from '@/components/account/CodeField';
import FormError from '@/components/forms/FormError';
import { submitForm } from '@/components/forms/submitForm';
import Column from '@/components/layout/Column';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAccount } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import { addInviteToAccount } from './add-invite';
import BrandPage from './brand-page';
import { getUnredeemedCode } from './invite-link';
import SignOutButton from './sign-out-button';

export default function UnlinkedScreen(): ReactNode {
    const { t } = useI18n();
    const { email, fullName } = useAccount();
    const { code } = useScreenParams<'Unlinked'>();
    const form = useSchemaForm(addCodeSchema, { code: getUnredeemedCode(code) });
    const submitCode = (): Promise<unknown> => submitForm(form, addInviteToAccount);

    return (
        <BrandPage title={t('account.addCode')}>
            <AppText variant="title" role="heading" aria-level={2}>
                {t('account.unlinkedTitle')}
            </AppText>
            <AppText color="muted">
                {t('account.unlinkedMessage', { account: email ?? fullName })}
            </AppText>
            <CodeField
                control={form.control}
                name="code"
                label={t('account.inviteCode')}
                enterKeyHint="go"
                onSubmitEditing={submitCode}
            />
            <FormError control={form.control} />
            <Column gap="xxs">
                <Button label={t('account.addCode')} onPress={submitCode} />

                <Button
                    variant="text"
                    icon="cog-outline"
                    label={t('settings.title')}
                    onPress={() => openScreen('Settings')}
                />
                <SignOutButton variant="text" />
            </Column>
        </BrandPage>
    );
}
