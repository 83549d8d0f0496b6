import { guardianContactSchema, type Invitee, type PersonInvitees } from '@zvono/contract';
import type { ReactNode } from 'react';
import EmailField from '@/components/account/EmailField';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { guardianContactsApi } from '@/src/services/invitesApi';

/** Without `invitee` the form adds a guardian. */
type Props = { person: PersonInvitees; invitee?: Invitee; onClose: () => void };

export default function GuardianForm({ person, invitee, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(guardianContactSchema, {
        studentId: person.id,
        fullName: invitee?.fullName ?? '',
        email: invitee?.email ?? '',
    });
    const { saveRow, deleteRow } = useRowActions(guardianContactsApi, invitee?.contactId);
    return (
        <FormSheet
            title={t('invites.guardian')}
            eyebrow={person.fullName}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow}
            deleteMessage={t('invites.deleteGuardianMessage')}
            onClose={onClose}
        >
            <TextField
                control={form.control}
                name="fullName"
                label={t('common.fullName')}
                autoCapitalize="words"
                autoComplete="off"
            />
            <EmailField
                control={form.control}
                name="email"
                hint={t('invites.contactEmailHint')}
                autoComplete="off"
            />
        </FormSheet>
    );
}
