import { addDays, formatDateSpan, getWeekStart, type IsoDate } from '@zvono/contract';
import { useI18n } from '@/src/i18n/context';

/** Names the week of a date: "This week", "Next week" or "23 Nov – 29 Nov". */
export function useWeekFormatter(today: IsoDate): (date: IsoDate) => string {
    const { t, language } = useI18n();
    const currentWeekStart = getWeekStart(today);
    return (date) => {
        const weekStart = getWeekStart(date);
        if (weekStart === currentWeekStart) return t('timetable.thisWeek');
        if (weekStart === addDays(currentWeekStart, 7)) return t('timetable.nextWeek');
        return formatDateSpan(
            { startDate: weekStart, endDate: addDays(weekStart, 6) },
            language,
            'short',
        );
    };
}
