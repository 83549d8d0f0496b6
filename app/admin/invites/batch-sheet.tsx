import { buildInviteBatch, type InviteeStatus, type PersonInvitees } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import SaveButton from '@/components/forms/SaveButton';
import Sheet from '@/components/layout/Sheet';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import CheckRow from '@/components/ui/CheckRow';
import { usePrintSlips } from '@/hooks/use-invites';
import { useSave } from '@/hooks/use-save';
import { useI18n } from '@/src/i18n/context';
import { mailInvites } from '@/src/services/invitesApi';
import { showSuccess } from '@/src/utils/toast';

const WITHOUT_VALID_CODE: InviteeStatus[] = ['uninvited', 'expired', 'undelivered'];

type Props = { groupName: string; people: PersonInvitees[]; onClose: () => void };

/** Invites everyone in `people` who has not joined. */
export default function BatchSheet({ groupName, people, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const [replacesValidCodes, setReplacesValidCodes] = useState(false);
    const printSlips = usePrintSlips(groupName);
    const sendInvites = useSave(mailInvites, ['invite-codes']);

    const validCodeCount = buildInviteBatch(people, ['pending']).length;
    const invites = buildInviteBatch(
        people,
        replacesValidCodes ? [...WITHOUT_VALID_CODE, 'pending'] : WITHOUT_VALID_CODE,
    );
    const mailableInvites = invites.flatMap(({ email, ...invite }) =>
        email ? [{ ...invite, email }] : [],
    );
    const missingEmailCount = invites.length - mailableInvites.length;

    async function mailBatch(): Promise<void> {
        await sendInvites(mailableInvites);
        // The sheet stays open for the slips of those without an address.
        if (missingEmailCount === 0) onClose();
        showSuccess(t('invites.sent', { count: mailableInvites.length }));
    }

    const footer = (
        <>
            <SaveButton
                icon="printer-outline"
                label={t('invites.printSlips', { count: invites.length })}
                disabled={invites.length === 0}
                onPress={() => printSlips(invites).then(onClose)}
            />
            <Button
                variant="secondary"
                icon="email-outline"
                label={t('invites.sendEmails', { count: mailableInvites.length })}
                disabled={mailableInvites.length === 0}
                onPress={mailBatch}
            />
        </>
    );
    return (
        <Sheet title={t('invites.inviteAll')} eyebrow={groupName} footer={footer} onClose={onClose}>
            <AppText color="muted">{t('invites.batchHint')}</AppText>
            {validCodeCount > 0 ? (
                <CheckRow
                    title={t('invites.replaceValid', { total: validCodeCount })}
                    subtitle={t('invites.replaceValidHint')}
                    checked={replacesValidCodes}
                    onPress={() => setReplacesValidCodes(!replacesValidCodes)}
                />
            ) : null}
            {missingEmailCount > 0 ? (
                <Banner
                    tone="gold"
                    message={t('invites.missingEmails', { total: missingEmailCount })}
                />
            ) : null}
        </Sheet>
    );
}
