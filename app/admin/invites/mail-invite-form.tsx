import { inviteEmailSchema, type InviteInput } from '@zvono/contract';
import type { ReactNode } from 'react';
import EmailField from '@/components/account/EmailField';
import FormSheet from '@/components/forms/FormSheet';
import type { SheetProps } from '@/components/layout/Sheet';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { mailInvites } from '@/src/services/invitesApi';

type Props = Pick<SheetProps, 'title' | 'eyebrow' | 'onClose'> & {
    invite: InviteInput;
    email: string | null;
};

export default function MailInviteForm({ invite, email, ...sheet }: Props): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(inviteEmailSchema, { email: email ?? '' });
    const sendInvites = useSave(mailInvites, ['invite-codes']);
    return (
        <FormSheet
            {...sheet}
            form={form}
            submitLabel={t('common.send')}
            successMessage={t('invites.sent', { count: 1 })}
            onSubmit={(recipient) => sendInvites([{ ...invite, ...recipient }])}
        >
            <EmailField
                control={form.control}
                name="email"
                hint={t('invites.emailHint')}
                autoComplete="off"
            />
        </FormSheet>
    );
}
