import { groupBy, YEAR_OUTCOMES, type PlannedClass } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import IconWell from '../ui/IconWell';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import { OUTCOME_TONES } from './DecisionPill';

type Props = { plan: PlannedClass[] };

/** Counts every student by outcome, and names those who are not promoted and do not graduate. */
export default function RolloverPreview({ plan }: Props): ReactNode {
    const { t } = useI18n();
    const entries = plan.flatMap(({ name, students }) =>
        students.map(({ fullName, decision }) => ({
            label: `${fullName} (${name})`,
            outcome: decision.outcome,
        })),
    );
    const groups = groupBy(entries, ({ outcome }) => outcome);
    return (
        <ListCard>
            {YEAR_OUTCOMES.map((outcome) => {
                const group = groups.get(outcome);
                if (!group) return null;
                const isUsual = outcome === 'promoted' || outcome === 'graduated';
                return (
                    <ListRow
                        key={outcome}
                        leading={<IconWell text={group.length} tone={OUTCOME_TONES[outcome]} />}
                        title={t(`rollover.outcomes.${outcome}`)}
                        subtitle={isUsual ? null : group.map(({ label }) => label).join(', ')}
                    />
                );
            })}
        </ListCard>
    );
}
