import {
    findRollCall,
    groupAbsencesByDate,
    groupAbsencesByMonth,
    groupAbsencesBySubject,
    isRollDue,
} from '@zvono/contract';
import { expect, test } from 'vitest';

const ABSENCES = [
    { id: 'a', date: '2026-12-30', lessonNo: 1, subjectName: 'Art', subjectId: 'art' },
    { id: 'b', date: '2027-01-11', lessonNo: 5, subjectName: 'Latin', subjectId: 'old-class' },
    { id: 'c', date: '2027-01-11', lessonNo: 2, subjectName: 'Latin', subjectId: 'new-class' },
];
const LESSON = {
    subjectId: 'piano',
    date: '2027-01-11',
    lessonNo: 7,
    start: '17:10',
    studentId: 'luka',
};

function listGroupIds(groups) {
    return groups.map(({ key, absences }) => [key, absences.map(({ id }) => id).join('')]);
}

test('days are latest first, each in lesson order', () => {
    expect(listGroupIds(groupAbsencesByDate(ABSENCES))).toEqual([
        ['2027-01-11', 'cb'],
        ['2026-12-30', 'a'],
    ]);
});

test('months follow the school year across New Year', () => {
    expect(listGroupIds(groupAbsencesByMonth(ABSENCES))).toEqual([
        ['2026-12-01', 'a'],
        ['2027-01-01', 'bc'],
    ]);
});

test('subjects of one name count as one, most missed first', () => {
    expect(listGroupIds(groupAbsencesBySubject(ABSENCES))).toEqual([
        ['Latin', 'bc'],
        ['Art', 'a'],
    ]);
});

test.each([
    ['luka', true],
    [null, true],
    ['ana', false],
])('a roll for student %s covers Luka’s lesson: %s', (studentId, expected) => {
    expect(findRollCall([{ ...LESSON, studentId }], LESSON) !== undefined).toBe(expected);
});

test.each([
    ['2027-01-11', '17:09', false, false],
    ['2027-01-11', '17:10', false, true],
    ['2027-01-12', '08:00', false, true],
    ['2027-01-12', '08:00', true, false],
])('at %s %s with cancelled %s, the roll is due: %s', (date, time, cancelled, expected) => {
    expect(isRollDue({ ...LESSON, cancelled }, { date, time })).toBe(expected);
});
