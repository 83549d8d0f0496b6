import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
    addDays,
    calendarEventSchema,
    getWeekStart,
    SCHOOL_WEEKDAYS,
    suggestPeriods,
} from '@zvono/contract';
import { Platform } from 'react-native';
import { buildLessonChange, buildSlot } from '../support/timetableRows';
import { IDS, TODAY } from './support/accounts';
import { pressButton } from './support/actions';
import { buildTimetable, setTimetable } from './support/defaults/timetable';
import { createFakeBackend, navigateTo, renderApp, TAB_ROLE } from './support/renderApp';

const NEXT_MONDAY = addDays(getWeekStart(TODAY), 7);
const SLOT = buildSlot({ classId: IDS.class, subjectId: IDS.subject });

async function renderWithTimetable(role, overrides = {}) {
    const backend = createFakeBackend();
    const timetable = buildTimetable({ slots: [SLOT], ...overrides });
    setTimetable(backend.api, timetable);
    backend.api.setRows('/bell-schedules', timetable.bellSchedules);
    backend.api.setRows('/day-exceptions', timetable.exceptions);
    backend.api.setRows('/calendar-events', [], calendarEventSchema);
    await renderApp(backend, role);
}

async function pickTime(label, hour, minute) {
    const selected = new Date(2000, 0, 1, hour, minute);
    await pressButton(`${label}: Choose`);
    if (Platform.OS === 'android') {
        const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
        act(() => options.onValueChange(undefined, selected));
    } else {
        fireEvent(
            await waitFor(() => screen.UNSAFE_getByProps({ display: 'spinner' })),
            'valueChange',
            undefined,
            selected,
        );
        await pressButton('Done');
    }
}

test('the family’s timetable marks a cancelled lesson', async () => {
    await renderWithTimetable('parent', {
        changes: [buildLessonChange({ date: NEXT_MONDAY, cancelled: true })],
    });
    await navigateTo('Timetable', { date: NEXT_MONDAY });

    await screen.findByRole(TAB_ROLE, { name: 'Mon', selected: true });
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('the family’s timetable marks the lesson of an announced test', async () => {
    const backend = createFakeBackend();
    setTimetable(backend.api, buildTimetable({ slots: [SLOT] }));
    backend.api.setRows('/test-announcements', [
        {
            id: 'test',
            subjectId: IDS.subject,
            subjectName: 'Mathematics',
            date: NEXT_MONDAY,
            kind: 'test',
            topic: 'Powers',
        },
    ]);
    await renderApp(backend, 'student');
    await navigateTo('Timetable', { date: NEXT_MONDAY });

    await screen.findByRole(TAB_ROLE, { name: 'Mon', selected: true });
    expect(await screen.findByRole('button', { name: /Marko Savić/ })).toHaveTextContent(
        /Test.*Powers/,
    );
});

test('before the year starts, Home says so', async () => {
    await renderWithTimetable('student', {
        year: { id: IDS.year, startDate: addDays(TODAY, 20), endDate: addDays(TODAY, 300) },
        slots: SCHOOL_WEEKDAYS.map((weekday) => ({ ...SLOT, weekday })),
    });

    expect(await screen.findByText(/^It starts on/)).toBeOnTheScreen();
});

test('a teacher sees who covers their lesson', async () => {
    await renderWithTimetable('teacher', {
        teacherId: IDS.staff,
        slots: [{ ...SLOT, teacherId: IDS.staff }],
        changes: [
            buildLessonChange({
                date: NEXT_MONDAY,
                substituteId: 'substitute',
                substituteName: 'Sanja Babić',
            }),
        ],
    });
    await navigateTo('TeacherTimetable', { date: NEXT_MONDAY });

    await screen.findByRole(TAB_ROLE, { name: 'Mon', selected: true });
    expect(screen.getByText('Covered by Sanja Babić')).toBeOnTheScreen();
});

test('the editor refuses an end before the start, picked on the native time picker', async () => {
    await renderWithTimetable('admin');
    await navigateTo('TimetableEditor');
    await pressButton('Tuesday, lesson 2');
    fireEvent.press(await screen.findByRole('radio', { name: 'Mathematics' }));

    await pickTime('Start', 9, 0);
    await pickTime('End', 8, 15);
    await pressButton('Save');

    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('an added bell period follows the last one', async () => {
    await renderWithTimetable('admin', {
        bellSchedules: [{ id: 'morning', name: 'Morning', periods: suggestPeriods('08:00', 1) }],
    });
    await navigateTo('BellSchedules');
    await pressButton(/Morning/);

    await pressButton('Add lesson');

    expect(await screen.findByLabelText('Lesson 2 starts: 08:50')).toBeOnTheScreen();
});

test('a cancelled lesson’s form offers no substitute', async () => {
    await renderWithTimetable('admin');
    await navigateTo('TimetableChanges');
    await pressButton(/II-3 · Mathematics/);
    await screen.findByLabelText('Substitute: No substitute');

    fireEvent(screen.getByLabelText('Cancel this lesson'), 'valueChange', true);

    expect(screen.queryByLabelText('Substitute: No substitute')).toBeNull();
});

test('a parent’s new reminder marks its day in the calendar', async () => {
    await renderWithTimetable('parent');
    await navigateTo('Calendar');

    await pressButton('Add reminder');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Pay for the trip');
    await pressButton('Save');

    expect(await screen.findByLabelText(/Today, Reminder$/)).toBeOnTheScreen();
});

test('a teacher reads the calendar without a way to add to it', async () => {
    await renderWithTimetable('teacher', {
        exceptions: [
            {
                id: 'holiday',
                name: 'Founders’ day',
                startDate: TODAY,
                endDate: TODAY,
                followsWeekday: null,
            },
        ],
    });
    await navigateTo('Calendar');

    await screen.findByLabelText(/Today, Holiday$/);
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});
