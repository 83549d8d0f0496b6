import { addCodeSchema } from '@zvono/contract';
import type { ReactNode } from 'react';
import CodeField from '@/components/account/CodeField';
import FormSheet from '@/components/forms/FormSheet';
import AppText from '@/components/ui/AppText';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { addInviteToAccount } from '../add-invite';

type Props = { code: string; onClose: () => void };

export default function AddCodeForm({ code, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(addCodeSchema, { code });
    return (
        <FormSheet
            title={t('account.addCode')}
            form={form}
            submitLabel={t('common.add')}
            successMessage={t('settings.codeAdded')}
            onSubmit={addInviteToAccount}
            onClose={onClose}
        >
            <AppText color="muted">{t('settings.addCodeMessage')}</AppText>
            <CodeField control={form.control} name="code" label={t('account.inviteCode')} />
        </FormSheet>
    );
}
