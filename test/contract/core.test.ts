import {
    addDays,
    compareNames,
    convertToLatin,
    formatDate,
    formatWeekday,
    getSchoolClock,
    localizeText,
    matchesSearch,
} from '@zvono/contract';
import { expect, test } from 'vitest';

test('names sort in Serbian alphabetical order', () => {
    const expected = ['Cvijić', 'Čolić', 'Ćosić', 'Dukić', 'Džakula', 'Đurić', 'Lukić', 'Ljubić'];
    expect(expected.toReversed().sort(compareNames)).toEqual(expected);
});

test.each(['Đurić', 'Ђурић'])('a search for "djuric" finds %s', (name) => {
    expect(matchesSearch(name, 'djuric')).toBe(true);
});

test('a digraph follows the case of its word', () => {
    expect(convertToLatin('Љубав ЉУБАВ КОЊ')).toBe('Ljubav LJUBAV KONJ');
});

test('a parameter keeps the script it was typed in', () => {
    expect(localizeText({ en: '', sr: 'Оцјена: {{name}}' }, 'sr-Latn', { name: 'Ана' })).toBe(
        'Ocjena: Ана',
    );
});

test('the school date changes at midnight in the school time zone', () => {
    expect(getSchoolClock('Europe/Sarajevo', '2026-11-09T23:30:00Z')).toEqual({
        date: '2026-11-10',
        time: '00:30',
    });
});

test('adding days crosses a daylight saving change', () => {
    expect(addDays('2027-03-26', 3)).toBe('2027-03-29');
});

test('Serbian dates are ijekavian', () => {
    expect(formatDate('2026-11-18', 'sr-Latn', 'longWithWeekday')).toBe('srijeda, 18. novembar');
});

test('weekday 7 is Sunday', () => {
    expect(formatWeekday(7, 'sr-Cyrl')).toBe('Недјеља');
});
