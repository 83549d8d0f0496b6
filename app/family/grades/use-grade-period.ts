import { getDefaultGradePeriod, type Period, type SchoolYear } from '@zvono/contract';
import { ALL_PERIODS } from '@/components/school/PeriodControl';
import { useToday } from '@/hooks/use-clock';
import { useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';

/** The screen's `period` parameter and its setter. */
export function useGradePeriod(year: SchoolYear | undefined): [Period, (period: Period) => void] {
    const today = useToday();
    const params = useScreenParams<'Grades'>();
    const setParams = useSetScreenParams<'Grades'>();
    return [
        ALL_PERIODS.find((period) => `${period}` === params.period) ??
            getDefaultGradePeriod(year, today),
        (period) => setParams({ period: `${period}` }),
    ];
}
