import {
    capitalizeText,
    countDaysBetween,
    formatDate,
    type DateStyle,
    type IsoDate,
    type Language,
} from '@zvono/contract';
import { useSyncExternalStore } from 'react';
import { getLanguage, i18n } from '.';

type Formatters = {
    language: Language;
    formatDate: (date: IsoDate, style?: DateStyle) => string;
    /** "Today", "Yesterday", "Tomorrow", or the date with a capital first letter. */
    formatDay: (date: IsoDate, today: IsoDate, style?: DateStyle) => string;
    /** The accessible name of a control that shows an unread count. */
    formatUnreadLabel: (label: string, unreadCount: number) => string;
};

function createFormatters(language: Language): Formatters {
    const t = i18n.getFixedT(language);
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
        formatUnreadLabel: (label, total) =>
            total > 0 ? t('common.unreadCount', { label, total }) : label,
    };
}

function subscribeToLanguage(onChange: () => void): () => void {
    i18n.on('languageChanged', onChange);
    return () => i18n.off('languageChanged', onChange);
}

/** Avoids useTranslation, which copies the i18next instance for every component that calls it. */
export function useFormat(): Formatters {
    return createFormatters(useSyncExternalStore(subscribeToLanguage, getLanguage));
}
