import { buildInviteInput, type Invitee, type PersonInvitees } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import ConfirmButton from '@/components/forms/ConfirmButton';
import SaveButton from '@/components/forms/SaveButton';
import IssuedCodeCard from '@/components/invites/IssuedCodeCard';
import Sheet from '@/components/layout/Sheet';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { usePrintSlips } from '@/hooks/use-invites';
import { useSave } from '@/hooks/use-save';
import { useI18n } from '@/src/i18n/context';
import { issueInviteCode, revokeInvite } from '@/src/services/invitesApi';
import GuardianForm from './guardian-form';
import MailInviteForm from './mail-invite-form';
import StaffEmailForm from './staff-email-form';

type Props = { person: PersonInvitees; invitee: Invitee; onClose: () => void };

/** The ways to give one invitee a code. */
export default function InviteSheet({ person, invitee, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const [formName, setFormName] = useState<'mail' | 'guardian' | 'staff' | null>(null);
    const [issuedCode, setIssuedCode] = useState<string | null>(null);
    const issueCode = useSave(issueInviteCode, ['invite-codes']);
    const revokeCode = useSave(revokeInvite, ['invite-codes']);
    const printSlips = usePrintSlips(person.fullName);

    const { inviteId, contactId, role, status } = invitee;
    const invite = buildInviteInput(person, invitee);
    const sheet = {
        title: invitee.fullName ?? t('invites.guardian'),
        eyebrow: role === 'parent' ? person.fullName : t(`common.roles.${role}`),
        onClose,
    };

    if (issuedCode) {
        return (
            <Sheet
                {...sheet}
                footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
            >
                <IssuedCodeCard code={issuedCode} />
            </Sheet>
        );
    }
    return (
        <Sheet {...sheet}>
            {status === 'undelivered' ? (
                <Banner
                    tone="danger"
                    message={t('invites.undeliveredHint', { email: invitee.email })}
                />
            ) : null}
            <AppText color="muted">
                {t(status === 'pending' ? 'invites.reissueHint' : 'invites.issueHint')}
            </AppText>
            <SaveButton
                icon="ticket-confirmation-outline"
                label={t('invites.showCode')}
                onPress={async () => setIssuedCode((await issueCode(invite)).code)}
            />
            <Button
                variant="secondary"
                icon="email-outline"
                label={t('invites.sendByEmail')}
                onPress={() => setFormName('mail')}
            />
            <Button
                variant="secondary"
                icon="printer-outline"
                label={t('invites.printSlip')}
                onPress={() => printSlips([invite]).then(onClose)}
            />
            {inviteId && status === 'pending' ? (
                <ConfirmButton
                    icon="cancel"
                    label={t('invites.revoke')}
                    title={t('invites.revokeTitle')}
                    message={t('invites.revokeMessage')}
                    onConfirm={() => revokeCode(inviteId).then(onClose)}
                />
            ) : null}
            {contactId ? (
                <Button
                    variant="text"
                    icon="pencil-outline"
                    label={t('invites.editGuardian')}
                    onPress={() => setFormName('guardian')}
                />
            ) : null}
            {person.kind === 'staff' ? (
                <Button
                    variant="text"
                    icon="pencil-outline"
                    label={t('invites.editEmail')}
                    onPress={() => setFormName('staff')}
                />
            ) : null}
            {formName === 'staff' ? (
                <StaffEmailForm person={person} invitee={invitee} onClose={onClose} />
            ) : null}
            {formName === 'guardian' ? (
                <GuardianForm person={person} invitee={invitee} onClose={onClose} />
            ) : null}
            {formName === 'mail' ? (
                <MailInviteForm {...sheet} invite={invite} email={invitee.email} />
            ) : null}
        </Sheet>
    );
}
