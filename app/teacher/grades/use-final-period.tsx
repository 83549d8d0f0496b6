import { getDefaultGradePeriod, type Period, type SchoolYear } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import PeriodControl from '@/components/school/PeriodControl';
import { useToday } from '@/hooks/use-clock';

const PERIODS_WITH_FINAL_GRADES: Period[] = [1, 'year'];

/** Term 1 or the year, starting with the one that is running, and the control that switches them. */
export function useFinalPeriod(year: SchoolYear | null | undefined): {
    period: Period;
    periodControl: ReactNode;
} {
    const today = useToday();
    const [chosenPeriod, setChosenPeriod] = useState<Period>();
    const period = chosenPeriod ?? getDefaultGradePeriod(year, today);
    return {
        period,
        periodControl: (
            <PeriodControl
                periods={PERIODS_WITH_FINAL_GRADES}
                value={period}
                onChange={setChosenPeriod}
            />
        ),
    };
}
