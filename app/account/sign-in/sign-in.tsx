import { formatCode, redeemCodeSchema, signInSchema } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import CheckRow from '@/components/ui/CheckRow';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useScreenParams } from '@/src/navigation/navigate';
import BrandPage from '../brand-page';
import { getUnredeemedCode } from '../invite-link';
import PasswordForm from './password-form';
import RedeemForm from './redeem-form';

type Method = 'password' | 'code';

function SignInForms({ linkedCode }: { linkedCode: string }): ReactNode {
    const { t } = useTranslation();
    const [method, setMethod] = useState<Method>(linkedCode ? 'code' : 'password');
    const [keepSignedIn, setKeepSignedIn] = useState(false);
    // Both forms live here, so that switching between them keeps what was typed.
    const passwordForm = useSchemaForm(signInSchema, { email: '', password: '' });
    const redeemForm = useSchemaForm(redeemCodeSchema, {
        code: linkedCode && formatCode(linkedCode),
        fullName: '',
        email: '',
        password: '',
    });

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
        </>
    );
}

export default function SignInScreen(): ReactNode {
    const { t } = useTranslation();
    const { code } = useScreenParams<'SignIn'>();
    return (
        <BrandPage title={t('account.signIn')}>
            <SignInForms key={code} linkedCode={getUnredeemedCode(code)} />
        </BrandPage>
    );
}
