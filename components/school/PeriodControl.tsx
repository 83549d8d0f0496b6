import type { Period } from '@zvono/contract';
import type { ReactNode } from 'react';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useI18n } from '@/src/i18n/context';

export const ALL_PERIODS: Period[] = [1, 2, 'year'];

type Props = { value: Period; onChange: (period: Period) => void; periods?: Period[] };

export default function PeriodControl({ periods = ALL_PERIODS, ...props }: Props): ReactNode {
    const { t } = useI18n();
    const options = periods.map((period) => ({
        value: period,
        label: t(`common.periods.${period}`),
    }));
    return <SegmentedControl {...props} options={options} />;
}
