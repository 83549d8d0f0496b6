import { useState, type ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useAccount } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { confirmEmail, requestEmailConfirmation } from '@/src/services/accountApi';
import { setAccount } from '@/src/state/session';
import EmailCodeForm from '../email-code-form';
import AddCodeForm from './add-code-form';
import ChangeEmailForm from './change-email-form';
import ChangeNameForm from './change-name-form';
import ChangePasswordForm from './change-password-form';

type SheetName = 'code' | 'name' | 'email' | 'password';

/** A non-empty `linkedCode` opens "Add a code" filled in. */
type Props = { linkedCode: string };

export default function AccountSection({ linkedCode }: Props): ReactNode {
    const { t } = useI18n();
    const { fullName, email, emailConfirmed } = useAccount();
    const [sheetName, setSheetName] = useState<SheetName | null>(linkedCode ? 'code' : null);
    const [emailToConfirm, setEmailToConfirm] = useState<string | null>(null);
    const closeSheet = (): void => setSheetName(null);

    async function sendConfirmationCode(): Promise<void> {
        await requestEmailConfirmation();
        setEmailToConfirm(email);
    }

    return (
        <Section title={t('settings.account')}>
            {email === null ? (
                <Banner
                    tone="danger"
                    icon="email-alert-outline"
                    message={t('settings.emailClaimed')}
                />
            ) : null}
            {email !== null && !emailConfirmed ? (
                <Banner icon="email-alert-outline" message={t('settings.emailUnconfirmed')}>
                    <Button
                        compact
                        label={t('account.confirmEmail')}
                        onPress={sendConfirmationCode}
                    />
                </Banner>
            ) : null}
            <ListCard>
                <ListRow
                    leading={<IconWell icon="ticket-confirmation-outline" />}
                    title={t('account.addCode')}
                    subtitle={t('settings.addCodeHint')}
                    onPress={() => setSheetName('code')}
                />
                <ListRow
                    leading={<IconWell icon="account-outline" />}
                    title={t('account.fullName')}
                    subtitle={fullName}
                    onPress={() => setSheetName('name')}
                />
                <ListRow
                    leading={<IconWell icon="email-outline" />}
                    title={t('settings.changeEmail')}
                    subtitle={email}
                    onPress={() => setSheetName('email')}
                />
                <ListRow
                    leading={<IconWell icon="lock-outline" />}
                    title={t('settings.changePassword')}
                    onPress={() => setSheetName('password')}
                />
            </ListCard>
            {sheetName === 'code' ? <AddCodeForm code={linkedCode} onClose={closeSheet} /> : null}
            {sheetName === 'name' ? <ChangeNameForm onClose={closeSheet} /> : null}
            {sheetName === 'email' ? <ChangeEmailForm onClose={closeSheet} /> : null}
            {sheetName === 'password' ? <ChangePasswordForm onClose={closeSheet} /> : null}
            {emailToConfirm ? (
                <EmailCodeForm
                    email={emailToConfirm}
                    onSubmit={async (input) => setAccount(await confirmEmail(input))}
                    onClose={() => setEmailToConfirm(null)}
                />
            ) : null}
        </Section>
    );
}
