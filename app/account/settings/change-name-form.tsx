import { accountPatchSchema } from '@zvono/contract';
import type { ReactNode } from 'react';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAccount } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { updateAccount } from '@/src/services/accountApi';
import { setAccount } from '@/src/state/session';

type Props = { onClose: () => void };

export default function ChangeNameForm({ onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { fullName } = useAccount();
    const form = useSchemaForm(accountPatchSchema, { fullName });
    return (
        <FormSheet
            title={t('settings.changeName')}
            form={form}
            onSubmit={async (patch) => setAccount(await updateAccount(patch))}
            onClose={onClose}
        >
            <TextField
                control={form.control}
                name="fullName"
                label={t('account.fullName')}
                hint={t('settings.nameHint')}
                autoComplete="name"
                autoCapitalize="words"
            />
        </FormSheet>
    );
}
