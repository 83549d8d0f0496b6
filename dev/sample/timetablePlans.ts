import type { LessonTimes } from '@zvono/contract';

/** Subject names by weekday and lesson. A nested list is taught in parallel groups. */
export type WeekPlan = (string | string[])[][];

function parsePeriods(text: string): LessonTimes[] {
    return text.split(' ').map((period) => {
        const [start, end] = period.split('-');
        return { start, end };
    });
}

export const MORNING_PERIODS = parsePeriods(
    '08:00-08:45 08:50-09:35 09:55-10:40 10:45-11:30 11:35-12:20 12:25-13:10',
);
export const AFTERNOON_PERIODS = parsePeriods(
    '13:30-14:15 14:20-15:05 15:25-16:10 16:15-17:00 17:05-17:50 17:55-18:40',
);
export const INDIVIDUAL_PERIODS = parsePeriods('17:10-17:55 18:00-18:45');

const MATHEMATICS = 'Matematika';
const SERBIAN = 'Srpski jezik i književnost';
const ENGLISH = 'Engleski jezik';
const PHYSICAL_EDUCATION = 'Fizičko vaspitanje';
const SECOND_LANGUAGES = ['Njemački jezik', 'Francuski jezik'];

// No subject occurs twice in a day, so classes that start each day at different indexes never clash.
export const GRAMMAR_WEEK: WeekPlan = [
    ['Latinski jezik', MATHEMATICS, SERBIAN, 'Fizika', 'Biologija', 'Geografija'],
    [SERBIAN, MATHEMATICS, 'Istorija', 'Hemija', ENGLISH, PHYSICAL_EDUCATION],
    [MATHEMATICS, 'Biologija', SECOND_LANGUAGES, 'Informatika', ENGLISH, 'Geografija'],
    ['Fizika', SERBIAN, MATHEMATICS, 'Istorija', 'Latinski jezik', PHYSICAL_EDUCATION],
    [ENGLISH, 'Hemija', SECOND_LANGUAGES, MATHEMATICS, SERBIAN, 'Informatika'],
];

export const MUSIC_WEEK: WeekPlan = [
    ['Solfeđo', 'Harmonija', SERBIAN, ENGLISH],
    [SERBIAN, 'Istorija muzike', 'Solfeđo'],
    ['Harmonija', 'Harmonija', ENGLISH, 'Istorija muzike'],
    ['Solfeđo', SERBIAN, 'Istorija muzike'],
    [ENGLISH, 'Solfeđo', 'Harmonija', SERBIAN],
];

/** Other subjects are taught in the class's own room. */
export const ROOM_BY_SUBJECT: Record<string, string> = {
    Fizika: 'Kabinet 1',
    Hemija: 'Kabinet 2',
    Biologija: 'Kabinet 3',
    Informatika: 'Računarska sala',
    [PHYSICAL_EDUCATION]: 'Sala',
    'Francuski jezik': '9',
    Klavir: 'Klavirska sala',
    Violina: '5',
};
