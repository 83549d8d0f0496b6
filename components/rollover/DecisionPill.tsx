import type { YearDecision, YearOutcome } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import type { Tone } from '@/src/theme';
import Pill from '../ui/Pill';

export const OUTCOME_TONES: Record<YearOutcome, Tone> = {
    promoted: 'success',
    repeated: 'caution',
    graduated: 'info',
    left_after_year: 'neutral',
    undecided: 'warning',
};

type Props = { decision: YearDecision };

export default function DecisionPill({ decision }: Props): ReactNode {
    const { t } = useI18n();
    const label =
        'className' in decision
            ? t(`rollover.destinations.${decision.outcome}`, { name: decision.className })
            : t(`rollover.outcomes.${decision.outcome}`);
    return <Pill tone={OUTCOME_TONES[decision.outcome]} label={label} />;
}
