import {
    calculateAverage,
    calculateCompletedSuccess,
    calculateOverallAverage,
    calculateOverallSuccess,
    findGradeTarget,
    formatAverage,
    listMonthlyAverages,
    listRunningAverages,
    parseInput,
    suggestFinalGrade,
    summarizePeriod,
    typedGradeSchema,
} from '@zvono/contract';
import { describe, expect, test } from 'vitest';

const YEAR = { termSplit: '2027-01-25' };

function buildRecords(valuesByDate, finalGrades = []) {
    const grades = Object.entries(valuesByDate).map(([date, value]) => ({ date, value }));
    return { grades, finalGrades, changes: [] };
}

describe('averages', () => {
    test.each([
        [[[5, 4, 4], [5, 4, 4], []], 433],
        [
            [
                [5, 5, 5, 4],
                [5, 4, 4, 4, 4],
            ],
            448,
        ],
        [[[4], [5, 5, 4]], 434],
        [[[]], null],
    ])('the subjects %j give the overall average %j', (subjects, expected) => {
        expect(calculateOverallAverage(subjects.map(calculateAverage))).toBe(expected);
    });

    test('40 grades that add up to 169 round up to 4.23', () => {
        expect(calculateAverage([...Array(31).fill(4), ...Array(9).fill(5)])).toBe(423);
    });

    test.each([
        [433, 'en', '4.33'],
        [433, 'sr-Cyrl', '4,33'],
        [405, 'sr-Latn', '4,05'],
        [null, 'en', '–'],
    ])('%j in %s reads %s', (average, language, expected) => {
        expect(formatAverage(average, language)).toBe(expected);
    });

    test.each([
        [1, 500],
        [2, 300],
        ['year', 350],
    ])('period %j pools its own grades and no final grade', (period, expected) => {
        const records = buildRecords(
            { '2027-01-24': 5, '2027-01-25': 3, '2027-02-01': 3, '2027-03-01': 3 },
            [{ period: 'term1', value: 1 }],
        );
        expect(summarizePeriod(records, YEAR, period).average).toBe(expected);
    });

    test('the running average follows each grade', () => {
        expect(listRunningAverages([4, 4, 5])).toEqual([400, 400, 433]);
    });

    test('the progress is the overall average at the end of each month', () => {
        const subjects = [{ '2026-09-10': 3, '2026-11-02': 5 }, { '2026-09-30': 4 }].map((grades) =>
            summarizePeriod(buildRecords(grades), YEAR, 'year'),
        );
        expect(listMonthlyAverages(subjects)).toEqual([
            { month: '2026-09-01', average: 350 },
            { month: '2026-11-01', average: 400 },
        ]);
    });
});

describe('final grades', () => {
    test.each([
        [450, 5],
        [449, 4],
        [350, 4],
        [250, 3],
        [150, 2],
        [149, 1],
    ])('the average %i suggests %i', (average, expected) => {
        expect(suggestFinalGrade(average)).toBe(expected);
    });

    test('overall success comes from the final grades, not from the averages', () => {
        const subjects = [
            { average: 450, finalValue: 5 },
            { average: 350, finalValue: 4 },
        ];
        expect(calculateCompletedSuccess(subjects)).toEqual({ average: 450, grade: 5 });
    });

    test('any final 1 makes the success insufficient', () => {
        expect(calculateOverallSuccess([5, 5, 5, 1])).toEqual({ average: 400, grade: 1 });
    });

    test('there is no success while a graded subject lacks its final grade', () => {
        const subjects = [
            { average: 450, finalValue: 5 },
            { average: 120, finalValue: null },
        ];
        expect(calculateCompletedSuccess(subjects)).toBeNull();
    });
});

test.each([
    [[4, 4, 5], { gradeCount: 1, average: 450, finalGrade: 5 }],
    [[4, 4, 4], { gradeCount: 3, average: 450, finalGrade: 5 }],
    [[1], { gradeCount: 1, average: 300, finalGrade: 3 }],
    [[5, 4], null],
    [[], null],
])('the grades %j have the target %j', (values, expected) => {
    expect(findGradeTarget(values)).toEqual(expected);
});

test.each(['6', '0', '4.5', '4,5', '5+', '0x4'])('the typed grade %j is out of range', (text) => {
    expect(() => parseInput(typedGradeSchema, text)).toThrow('grade_out_of_range');
});
