import type { RedeemCodeInput } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import CodeField from '@/components/account/CodeField';
import EmailField from '@/components/account/EmailField';
import FormError from '@/components/forms/FormError';
import PasswordField from '@/components/forms/PasswordField';
import { submitForm } from '@/components/forms/submitForm';
import TextField from '@/components/forms/TextField';
import Column from '@/components/layout/Column';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useI18n } from '@/src/i18n/context';
import { redeemCode, requestEmailClaim } from '@/src/services/accountApi';
import { convertToApiError } from '@/src/services/apiError';
import { selectMembership, startSession } from '@/src/state/session';
import EmailCodeForm from '../email-code-form';
import { markCodeRedeemed } from '../invite-link';

type Props = { form: UseFormReturn<RedeemCodeInput>; keepSignedIn: boolean; children: ReactNode };

export default function RedeemForm({ form, keepSignedIn, children }: Props): ReactNode {
    const { t } = useI18n();
    const [isEmailInUse, setIsEmailInUse] = useState(false);
    const [pendingClaim, setPendingClaim] = useState<RedeemCodeInput | null>(null);

    async function redeemInvite(input: RedeemCodeInput): Promise<void> {
        const result = await redeemCode(input).catch((error: unknown) => {
            if (convertToApiError(error).code === 'existing_password_required')
                setIsEmailInUse(true);
            throw error;
        });
        markCodeRedeemed(input.code);
        await startSession(result, keepSignedIn);
        selectMembership(result.membershipId);
    }

    async function startClaim(input: RedeemCodeInput): Promise<void> {
        await requestEmailClaim({ code: input.code, email: input.email });
        setPendingClaim(input);
    }

    return (
        <>
            <CodeField control={form.control} name="code" label={t('account.inviteCode')} />
            <TextField
                control={form.control}
                name="fullName"
                label={t('account.fullName')}
                autoComplete="name"
                autoCapitalize="words"
            />
            <EmailField control={form.control} name="email" />
            <Column>
                <PasswordField
                    control={form.control}
                    name="password"
                    label={t('account.password')}
                    hint={t('account.redeemPasswordHint')}
                    autoComplete="new-password"
                    enterKeyHint="go"
                    onSubmitEditing={() => submitForm(form, redeemInvite)}
                />
                {children}
            </Column>
            <FormError control={form.control} />
            {isEmailInUse ? (
                <Banner tone="gold" message={t('account.claimHint')}>
                    <Button
                        variant="text"
                        icon="email-check-outline"
                        label={t('account.claimEmail')}
                        onPress={() => submitForm(form, startClaim)}
                    />
                </Banner>
            ) : null}
            <Button label={t('account.join')} onPress={() => submitForm(form, redeemInvite)} />
            {pendingClaim ? (
                <EmailCodeForm
                    email={pendingClaim.email}
                    onSubmit={({ emailCode }) => redeemInvite({ ...pendingClaim, emailCode })}
                    onClose={() => setPendingClaim(null)}
                />
            ) : null}
        </>
    );
}
