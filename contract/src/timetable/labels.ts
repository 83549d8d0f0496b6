import { formatWeekday, localizeText, type Language } from '../core';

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
