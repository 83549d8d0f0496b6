import { guardianContactSchema, type Invitee, type PersonInvitees } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmailField from '@/components/account/EmailField';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { guardianContactsApi } from '@/src/services/invitesApi';

const RESOURCES = ['guardian-contacts'];

/** Without `invitee` the form adds a guardian. */
type Props = { person: PersonInvitees; invitee?: Invitee; onClose: () => void };

export default function GuardianForm({ person, invitee, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const id = invitee?.contactId;
    const form = useSchemaForm(guardianContactSchema, {
        studentId: person.id,
        fullName: invitee?.fullName ?? '',
        email: invitee?.email ?? '',
    });
    const createContact = useSave(guardianContactsApi.create, RESOURCES);
    const updateContact = useSave(guardianContactsApi.update, RESOURCES);
    const deleteContact = useSave(guardianContactsApi.remove, RESOURCES);
    return (
        <FormSheet
            title={t('invites.guardian')}
            eyebrow={person.fullName}
            form={form}
            onSubmit={(values) => (id ? updateContact({ ...values, id }) : createContact(values))}
            onDelete={id ? () => deleteContact(id) : undefined}
            deleteMessage={t('invites.deleteGuardianMessage')}
            onClose={onClose}
        >
            <TextField
                control={form.control}
                name="fullName"
                label={t('invites.fullName')}
                autoCapitalize="words"
                autoComplete="off"
            />
            <EmailField
                control={form.control}
                name="email"
                hint={t('invites.guardianEmailHint')}
                autoComplete="off"
            />
        </FormSheet>
    );
}
