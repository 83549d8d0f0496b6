import type { InviteeStatus } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import type { Tone } from '@/src/theme';
import Pill from '../ui/Pill';

const STATUS_TONES: Record<InviteeStatus, Tone> = {
    joined: 'success',
    undelivered: 'danger',
    pending: 'warning',
    expired: 'danger',
    uninvited: 'neutral',
};

type Props = { status: InviteeStatus; count?: number };

export default function InviteStatusPill({ status, count }: Props): ReactNode {
    const { t } = useI18n();
    const label = t(`invites.statuses.${status}`);
    return (
        <Pill
            tone={STATUS_TONES[status]}
            label={count === undefined ? label : `${label}: ${count}`}
        />
    );
}
