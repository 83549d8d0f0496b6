import {
    buildSetupChecklist,
    suggestFirstYear,
    suggestStudentNo,
    type SchoolSetupData,
} from '@zvono/contract';
import { expect, test } from 'vitest';

const READY_CLASS = { subjectCount: 9, studentCount: 30, lessonCount: 30, invitedFamilyCount: 30 };

function listOpenSteps(data) {
    const school = {
        year: { isOpen: true },
        staff: [{ role: 'teacher' }],
        classes: [READY_CLASS],
        ...data,
    };
    return buildSetupChecklist(school as SchoolSetupData)
        .filter(({ isDone }) => !isDone)
        .map(({ name }) => name);
}

test.each([
    ['2027-01-08', '2026/27'],
    ['2027-08-20', '2027/28'],
])('on %s the suggested first year is %s', (today, expectedLabel) => {
    expect(suggestFirstYear(today).label).toBe(expectedLabel);
});

test.each([
    [[], '1'],
    [['9', '10'], '11'],
    [['2025-0199', '2024-0300'], '2025-0200'],
])('after %j the suggested student number is %s', (studentNumbers, expected) => {
    expect(suggestStudentNo(studentNumbers)).toBe(expected);
});

test('a step names the first class that is not ready', () => {
    const classes = [
        { ...READY_CLASS, id: 'ready' },
        { ...READY_CLASS, id: 'empty', lessonCount: 0 },
    ];
    const steps = buildSetupChecklist({ year: null, staff: [], classes } as SchoolSetupData);
    expect(steps.find(({ name }) => name === 'timetable')?.nextClassId).toBe('empty');
});

test('a step stays open while one class lacks it', () => {
    expect(listOpenSteps({ classes: [READY_CLASS, { ...READY_CLASS, lessonCount: 0 }] })).toEqual([
        'timetable',
    ]);
});

test('admins and retired teachers do not complete the staff step', () => {
    expect(
        listOpenSteps({ staff: [{ role: 'admin' }, { role: 'teacher', retired: true }] }),
    ).toEqual(['staff']);
});

test('a finished year reopens the first step', () => {
    expect(listOpenSteps({ year: { isOpen: false } })).toEqual(['year']);
});
