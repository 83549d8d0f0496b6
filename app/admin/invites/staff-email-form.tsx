import { staffContactSchema, type Invitee, type PersonInvitees } from '@zvono/contract';
import type { ReactNode } from 'react';
import EmailField from '@/components/account/EmailField';
import FormSheet from '@/components/forms/FormSheet';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { saveStaffContact } from '@/src/services/invitesApi';

type Props = { person: PersonInvitees; invitee: Invitee; onClose: () => void };

export default function StaffEmailForm({ person, invitee, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(staffContactSchema, { email: invitee.email ?? '' });
    const saveContact = useSave(saveStaffContact, ['staff-contacts']);
    return (
        <FormSheet
            title={t('invites.editEmail')}
            eyebrow={person.fullName}
            form={form}
            onSubmit={({ email }) => saveContact({ staffId: person.id, email })}
            onClose={onClose}
        >
            <EmailField
                control={form.control}
                name="email"
                hint={t('invites.contactEmailHint')}
                autoComplete="off"
            />
        </FormSheet>
    );
}
