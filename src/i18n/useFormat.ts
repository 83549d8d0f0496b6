import {
    capitalizeText,
    countDaysBetween,
    formatDate,
    type DateStyle,
    type IsoDate,
    type Language,
} from '@zvono/contract';
import { useTranslation } from 'react-i18next';

type Formatters = {
    language: Language;
    formatDate: (date: IsoDate, style?: DateStyle) => string;
    /** "Today", "Yesterday", "Tomorrow", or the date with a capital first letter. */
    formatDay: (date: IsoDate, today: IsoDate, style?: DateStyle) => string;
};

export function useFormat(): Formatters {
    const { t, i18n } = useTranslation();
    const language = i18n.language as Language;
    return {
        language,
        formatDate: (date, style) => formatDate(date, language, style),
        formatDay(date, today, style = 'shortWithWeekday') {
            const dayOffset = countDaysBetween(today, date);
            if (dayOffset === 0) return t('common.today');
            if (dayOffset === -1) return t('common.yesterday');
            if (dayOffset === 1) return t('common.tomorrow');
            return capitalizeText(formatDate(date, language, style));
        },
    };
}
