import type { Period } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '../ui/SegmentedControl';

const PERIODS: Period[] = [1, 2, 'year'];

type Props = { value: Period; onChange: (period: Period) => void };

export default function PeriodTabs(props: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <SegmentedControl
            {...props}
            options={PERIODS.map((value) => ({
                value,
                label: t('common.periods', { returnObjects: true })[value],
            }))}
        />
    );
}
