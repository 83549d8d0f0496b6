import { getSchoolClock, isSameCalendarYear, type Timestamp } from '@zvono/contract';
import { useToday } from '@/hooks/use-clock';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';

/** "Today, 09:12" in the school's time zone; for another calendar year, the full date. */
export function useNewsTimeFormatter(): (createdAt: Timestamp) => string {
    const { formatDay } = useI18n();
    const { timeZone } = useMembership();
    const today = useToday();
    return (createdAt) => {
        const { date, time } = getSchoolClock(timeZone, createdAt);
        const isSameYear = isSameCalendarYear(date, today);
        return isSameYear
            ? `${formatDay(date, today, 'short')}, ${time}`
            : formatDay(date, today, 'numeric');
    };
}
