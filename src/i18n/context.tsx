import {
    capitalizeText,
    countDaysBetween,
    formatDate,
    type DateStyle,
    type IsoDate,
    type Language,
} from '@zvono/contract';
import type { TFunction } from 'i18next';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '.';

type I18nValue = {
    t: TFunction;
    language: Language;
    formatDate: (date: IsoDate, style?: DateStyle) => string;
    /** "Today", "Yesterday", "Tomorrow", or the date with a capital first letter. */
    formatDay: (date: IsoDate, today: IsoDate, style?: DateStyle) => string;
    /** The accessible name of a control that shows an unread count. */
    formatUnreadLabel: (label: string, unreadCount: number) => string;
};

function createI18nValue(language: Language): I18nValue {
    // A new function for each `language` invalidates memoised texts. getFixedT would too, but it
    // copies all of i18next's options on every call.
    const t = i18n.t.bind(i18n);
    return {
        t,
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

const I18nContext = createContext(createI18nValue('en'));

/** The only caller of useTranslation, which copies the i18next instance each time it mounts. */
export function I18nProvider({ children }: { children: ReactNode }): ReactNode {
    const language = useTranslation().i18n.language as Language;
    return <I18nContext value={createI18nValue(language)}>{children}</I18nContext>;
}

export function useI18n(): I18nValue {
    return use(I18nContext);
}
