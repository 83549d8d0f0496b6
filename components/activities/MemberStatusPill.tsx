import type { ActivityMemberStatus } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import type { Tone } from '@/src/theme';
import Pill from '../ui/Pill';

const STATUS_TONES: Record<ActivityMemberStatus, Tone> = {
    requested: 'warning',
    declined: 'danger',
    active: 'success',
    finished: 'neutral',
};

type Props = { status: ActivityMemberStatus };

export default function MemberStatusPill({ status }: Props): ReactNode {
    const { t } = useI18n();
    return <Pill label={t(`activities.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
