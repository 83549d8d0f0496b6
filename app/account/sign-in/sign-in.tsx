import { formatCode, redeemCodeSchema, signInSchema } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import CheckRow from '@/components/ui/CheckRow';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import { useSignOutNotice } from '@/src/state/signOutNotice';
import BrandPage from '../brand-page';
import { getUnredeemedCode } from '../invite-link';
import ForgotPassword from './forgot-password';
import PasswordForm from './password-form';
import RedeemForm from './redeem-form';

type Method = 'password' | 'code';

function SignInForms({ linkedCode }: { linkedCode: string }): ReactNode {
    const { t } = useI18n();
    const [method, setMethod] = useState<Method>(linkedCode ? 'code' : 'password');
    const [keepSignedIn, setKeepSignedIn] = useState(false);
    const [resetEmail, setResetEmail] = useState<string | null>(null);
    // Both forms live here, so that switching between them keeps what was typed.
    const passwordForm = useSchemaForm(signInSchema, { email: '', password: '' });
    const redeemForm = useSchemaForm(redeemCodeSchema, {
        code: linkedCode && formatCode(linkedCode),
        fullName: '',
        email: '',
        password: '',
    });

    function startPasswordReset(): void {
        const activeForm = method === 'password' ? passwordForm : redeemForm;
        setResetEmail(activeForm.getValues().email);
    }

    if (resetEmail !== null) {
        return (
            <ForgotPassword
                email={resetEmail}
                keepSignedIn={keepSignedIn}
                onCancel={() => setResetEmail(null)}
            />
        );
    }

    // A phone always keeps the session.
    const keepSignedInRow =
        Platform.OS === 'web' ? (
            <CheckRow
                title={t('account.keepSignedIn')}
                checked={keepSignedIn}
                onPress={() => setKeepSignedIn(!keepSignedIn)}
            />
        ) : null;

    return (
        <>
            <SegmentedControl<Method>
                options={[
                    { value: 'password', label: t('account.signIn') },
                    { value: 'code', label: t('account.haveCode') },
                ]}
                value={method}
                onChange={setMethod}
            />
            {method === 'password' ? (
                <PasswordForm form={passwordForm} keepSignedIn={keepSignedIn}>
                    {keepSignedInRow}
                </PasswordForm>
            ) : (
                <RedeemForm form={redeemForm} keepSignedIn={keepSignedIn}>
                    {keepSignedInRow}
                </RedeemForm>
            )}
            <Button
                variant="text"
                label={t('account.forgotPassword')}
                onPress={startPasswordReset}
            />
        </>
    );
}

function SignOutBanner(): ReactNode {
    const { t } = useI18n();
    const { isRevoked, unsentMessageCount } = useSignOutNotice();
    if (!isRevoked) return null;
    return unsentMessageCount > 0 ? (
        <Banner message={t('account.signedOutWithUnsent', { count: unsentMessageCount })} />
    ) : (
        <Banner tone="info" message={t('account.signedOut')} />
    );
}

export default function SignInScreen(): ReactNode {
    const { t } = useI18n();
    const { code } = useScreenParams<'SignIn'>();
    return (
        <BrandPage title={t('account.signIn')}>
            <SignOutBanner />
            <SignInForms key={code} linkedCode={getUnredeemedCode(code)} />
        </BrandPage>
    );
}
