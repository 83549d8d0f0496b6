import { deleteAccountSchema, type DeleteAccountInput } from '@zvono/contract';
import type { ReactNode } from 'react';
import FormError from '@/components/forms/FormError';
import PasswordField from '@/components/forms/PasswordField';
import SaveButton from '@/components/forms/SaveButton';
import { submitForm } from '@/components/forms/submitForm';
import Column from '@/components/layout/Column';
import Sheet from '@/components/layout/Sheet';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAccount } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { deleteAccount } from '@/src/services/accountApi';
import { deleteSuspendedOutbox } from '@/src/state/outbox';
import { endSession } from '@/src/state/session';
import { showSuccess } from '@/src/utils/toast';

type Props = { onClose: () => void };

export default function DeleteAccountForm({ onClose }: Props): ReactNode {
    const { t } = useI18n();
    const account = useAccount();
    const form = useSchemaForm(deleteAccountSchema, { password: '' });

    async function submitDeletion(input: DeleteAccountInput): Promise<void> {
        await deleteAccount(input);
        await endSession();
        // The socket can report the revoked session before the response arrives.
        await deleteSuspendedOutbox(account);
        showSuccess(t('settings.accountDeleted'));
    }

    const footer = (
        <>
            <FormError control={form.control} />
            <SaveButton
                variant="danger"
                label={t('settings.deleteAccountAction')}
                onPress={() => submitForm(form, submitDeletion)}
            />
        </>
    );
    return (
        <Sheet title={t('settings.deleteAccount')} footer={footer} onClose={onClose}>
            <Column>
                <ListRow
                    leading={<IconWell icon="trash-can-outline" tone="danger" />}
                    title={t('settings.deletedTitle')}
                    subtitle={t('settings.deletedText')}
                />
                <ListRow
                    leading={<IconWell icon="town-hall" />}
                    title={t('settings.keptTitle')}
                    subtitle={t('settings.keptText')}
                />
            </Column>
            <PasswordField
                control={form.control}
                name="password"
                label={t('account.password')}
                hint={t('settings.deleteHint')}
                autoComplete="current-password"
            />
        </Sheet>
    );
}
