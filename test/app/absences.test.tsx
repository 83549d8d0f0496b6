import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@zvono/contract';
import { IDS, TODAY } from './support/accounts';
import { pressControl, waitForRequest } from './support/actions';
import { STUDENT } from './support/defaults/absences';
import { setTimetable } from './support/defaults/timetable';
import { createFakeBackend, navigateTo, renderApp } from './support/renderApp';

const ABSENCE = { studentId: IDS.student, subjectId: IDS.subject, date: TODAY };

// Today follows Monday, so the lesson takes place on whichever day the test runs.
const TIMETABLE = {
    year: { id: IDS.year, startDate: addDays(TODAY, -100), endDate: TODAY },
    teacherId: IDS.staff,
    slots: [
        {
            id: 'slot',
            classId: IDS.class,
            className: 'II-3',
            weekday: 1,
            lessonNo: 3,
            start: '00:00',
            end: '24:00',
            room: '12',
            subjectId: IDS.subject,
            subjectName: 'Mathematics',
            teacherId: IDS.staff,
            studentId: null,
        },
    ],
    exceptions: [{ name: 'Make-up day', startDate: TODAY, endDate: TODAY, followsWeekday: 1 }],
    bellSchedules: [],
    shifts: [],
    changes: [],
};

async function renderWithAbsences(role) {
    const backend = createFakeBackend();
    const { api } = backend;
    api.setRows('/absences', [
        { ...ABSENCE, id: 'pending', lessonNo: 1, subjectName: 'Chemistry', status: 'pending' },
        { ...ABSENCE, id: 'decided', lessonNo: 2, subjectName: 'Physics', status: 'unexcused' },
    ]);
    api.setRows('/absence-totals', [{ ...STUDENT, excused: 0, unexcused: 1, pending: 1 }]);
    api.setHandler('PATCH /absences', () => {});
    setTimetable(api, TIMETABLE);
    await renderApp(backend, role);
    return api;
}

test('a total filters the family’s list', async () => {
    await renderWithAbsences('parent');
    await navigateTo('Absences');

    await pressControl('checkbox', 'Unexcused: 1');

    await waitFor(() => expect(screen.queryByText('Chemistry')).toBeNull());
    expect(screen.getByText('Physics')).toBeOnTheScreen();
});

test('a student is not offered Send excuse', async () => {
    await renderWithAbsences('student');
    await navigateTo('Absences');

    await screen.findByText('Chemistry');
    expect(screen.queryByText('Send excuse')).toBeNull();
});

test('a teacher takes the roll from Today', async () => {
    const api = await renderWithAbsences('teacher');

    await pressControl('button', 'Take roll');
    await pressControl('checkbox', /Kovač Ana/);
    await screen.findByText('1 absent');
    await pressControl('button', 'Save roll call');

    await waitForRequest(api, {
        path: '/roll-calls',
        body: { subjectId: IDS.subject, date: TODAY, lessonNo: 3, absentStudentIds: [IDS.student] },
    });
});

test('the class teacher confirms before an absence is unexcused', async () => {
    const api = await renderWithAbsences('teacher');
    await navigateTo('ClassAbsences');

    await pressControl('button', 'Unexcuse');
    await screen.findByText('Mark as unexcused?');
    await pressControl('button', 'Unexcuse');

    await waitForRequest(api, { body: { ids: ['pending'], status: 'unexcused' } });
});

test('an admin reverts only what was decided', async () => {
    const api = await renderWithAbsences('admin');
    await navigateTo('ClassAbsences');

    await pressControl('button', /Kovač Ana/);
    await pressControl('button', 'Revert to pending');
    await screen.findByText('Revert to pending?');
    await pressControl('button', 'Revert to pending');

    await waitForRequest(api, { body: { ids: ['decided'], status: 'pending' } });
});
