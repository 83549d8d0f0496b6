import {
    formatDate,
    formatWeekday,
    localizeText,
    type DateStyle,
    type IsoDate,
    type Language,
} from '../core';

// The preposition "за" takes the accusative, which the date locale does not have.
const SERBIAN_ACCUSATIVE_WEEKDAYS = 'понедјељак уторак сриједу четвртак петак суботу'.split(' ');

/** "Monday’s timetable", for a make-up day. */
export function formatFollowedWeekday(weekday: number, language: Language): string {
    const text = {
        en: `${formatWeekday(weekday, 'en')}’s timetable`,
        sr: `Распоред за ${SERBIAN_ACCUSATIVE_WEEKDAYS[weekday - 1]}`,
    };
    return localizeText(text, language);
}

/** "Mon 4 Jan – Fri 8 Jan", or one date when the two are equal. */
export function formatDateSpan(
    { startDate, endDate }: { startDate: IsoDate; endDate: IsoDate },
    language: Language,
    style: DateStyle = 'shortWithWeekday',
): string {
    const dates = startDate === endDate ? [startDate] : [startDate, endDate];
    return dates.map((date) => formatDate(date, language, style)).join(' – ');
}
