import {
    buildRolloverInput,
    planRollover,
    suggestNextClassName,
    suggestNextYear,
} from '@zvono/contract';
import { expect, test } from 'vitest';

const year = {
    label: '2026/27',
    startDate: '2026-09-01',
    termSplit: '2027-01-25',
    endDate: '2027-08-31',
};

/** One student in each class; the class name serves as its id. */
function buildInput(classNames, { isClosed = false, choices = {} } = {}) {
    const classes = classNames.map((name) => ({ id: name, name }));
    const students = classNames.map((name) => ({
        id: `student ${name}`,
        fullName: name,
        classId: name,
        hasFailingGrade: false,
    }));
    const source = { yearId: 'year', isClosed, students };
    return buildRolloverInput(source, planRollover(source, classes, choices), year);
}

test.each([
    ['I-1', 'II-1'],
    ['III-3', 'IV-3'],
    ['II2', 'III2'],
    ['IIб', 'IIIб'],
    ['2.b', '3.b'],
    ['IV-2', undefined],
    ['IT-1', undefined],
    ['Ilustracija', undefined],
    ['10a', undefined],
])('the class after %s is %s', (name, expectedName) => {
    expect(suggestNextClassName(name)).toBe(expectedName);
});

test('the next year has the next label and the same dates', () => {
    expect(suggestNextYear(year)).toEqual({
        label: '2027/28',
        startDate: '2027-09-01',
        termSplit: '2028-01-25',
        endDate: '2028-08-31',
    });
});

test('a first-year class moves up and is also set up again', () => {
    expect(buildInput(['I-1']).classes).toEqual([
        { sourceClassId: 'I-1', name: 'II-1' },
        { sourceClassId: 'I-1', name: 'I-1' },
    ]);
});

test('a fourth-year class graduates', () => {
    expect(buildInput(['IV-2'])).toMatchObject({
        classes: [],
        decisions: [{ outcome: 'graduated' }],
    });
});

test('the students of a class without a level are undecided', () => {
    expect(buildInput(['Klavir']).decisions).toEqual([]);
});

test('a choice for a class applies to its students', () => {
    const { decisions } = buildInput(['III-5'], { choices: { 'III-5': { outcome: 'graduated' } } });

    expect(decisions).toEqual([{ studentId: 'student III-5', outcome: 'graduated' }]);
});

test('a later run changes nothing without a choice', () => {
    expect(buildInput(['I-1'], { isClosed: true })).toMatchObject({ classes: [], decisions: [] });
});
