import type { Period } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '@/components/ui/SegmentedControl';

export const ALL_PERIODS: Period[] = [1, 2, 'year'];

type Props = { value: Period; onChange: (period: Period) => void; periods?: Period[] };

export default function PeriodControl({ periods = ALL_PERIODS, ...props }: Props): ReactNode {
    const { t } = useTranslation();
    const options = periods.map((period) => ({
        value: period,
        label: t(`common.periods.${period}`),
    }));
    return <SegmentedControl {...props} options={options} />;
}
