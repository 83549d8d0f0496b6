import { convertClockToTimestamp } from '@zvono/contract';
import { addSubject } from '../support/grades';
import { createSchool } from '../support/school';
import {
    createAsAdmin,
    createBellSchedule,
    createGroupSubject,
    createSlot,
    getNextWeekDate,
} from '../support/timetable';
import {
    fillField,
    findButton,
    findText,
    openTab,
    pressButton,
    selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

const MONDAY = getNextWeekDate(1);
const BELL_TIMES = { start: null, end: null };

async function setSchoolClock(page, date, time) {
    await page.clock.setFixedTime(convertClockToTimestamp('Europe/Sarajevo', { date, time }));
    await page.reload();
}

async function saveSheet(page) {
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addLesson(page, cell, { subject, start, end }) {
    await pressButton(page, cell);
    await page.getByRole('radio', { name: subject }).click();
    await fillField(page, 'Start', start);
    await fillField(page, 'End', end);
    await fillField(page, 'Room', '12');
    await saveSheet(page);
}

test('acceptance check 6: Tuesday slots are listed by lesson number', async ({
    backend,
    openApp,
}) => {
    const { admin, student, classId } = await createSchool(backend);
    await backend.database.insertRow('subjects', { classId, name: 'History' });
    const studentPage = await openApp(student, '/timetable');
    const adminPage = await openApp(admin);
    await openTab(adminPage, 'School setup');
    await pressButton(adminPage, /^Timetable/);

    await addLesson(adminPage, 'Tuesday, lesson 2', {
        subject: 'History',
        start: '08:50',
        end: '09:35',
    });
    await addLesson(adminPage, 'Tuesday, lesson 1', {
        subject: 'Mathematics',
        start: '08:00',
        end: '08:45',
    });
    await openTab(studentPage, 'Tue');

    await expect(findText(studentPage, /^(Mathematics|History)$/)).toHaveText([
        'Mathematics',
        'History',
    ]);
    await expect(findText(studentPage, 'Room 12 · Marko Savić')).toBeVisible();
});

test('the running lesson follows the school’s clock on a device in New York', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await createSlot(school);
    const page = await openApp(school.parent, '/timetable', { timezoneId: 'America/New_York' });

    await setSchoolClock(page, MONDAY, '08:27');

    await expect(findText(page, '18 minutes left')).toBeVisible();
});

test('after school, Home lists the day’s lessons in one row', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await createSlot(school);
    const page = await openApp(school.student);

    await setSchoolClock(page, MONDAY, '15:00');

    await expect(findButton(page, 'Lessons are over Mathematics')).toBeVisible();
});

test('after school, Home leads to the next school day, and the tab then reopens on today', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await createSlot(school);
    await createSlot(school, { weekday: 2, room: 'Lab' });
    const page = await openApp(school.student);
    await setSchoolClock(page, MONDAY, '15:00');

    await pressButton(page, /Mathematics.*Lab/);
    await expect(page.getByRole('tab', { name: 'Tue', selected: true })).toBeVisible();

    await openTab(page, 'Home');
    await openTab(page, 'Timetable');
    await expect(page.getByRole('tab', { name: 'Mon', selected: true })).toBeVisible();
});

test('a teacher’s clash is named before an individual lesson is saved', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const { studentId, classmateId, teacher } = school;
    await createBellSchedule(school, 'Morning', '08:00');
    const subjectId = await createGroupSubject(
        backend,
        school,
        'Piano',
        [studentId, classmateId],
        teacher.staffId,
    );
    await createSlot(school, { subjectId, studentId });
    const page = await openApp(school.admin, '/more/timetable-editor');

    await pressButton(page, 'Monday, lesson 1: Piano');
    await pressButton(page, 'Add a parallel lesson');
    await page.getByRole('radio', { name: 'Piano' }).click();
    await selectOption(page, 'Who attends', 'Luka Babić');

    await expect(findText(page, /Marko Savić teaches Piano in II-3 at this time/)).toBeVisible();
    await expect(findButton(page, 'Save anyway')).toBeVisible();
});

test('the editor marks a lesson that clashes with one of another class', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const classId = school.otherClassId;
    const subjectId = await addSubject(backend, school, 'Physics', { classId });
    await createSlot(school);
    await createSlot(school, { classId, subjectId });

    const page = await openApp(school.admin, '/more/timetable-editor');

    await expect(findButton(page, 'Monday, lesson 1: Mathematics · Clashes')).toBeVisible();
});

test('a class that alternates shifts has afternoon times next week', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await createBellSchedule(school, 'Morning', '08:00');
    await createSlot(school, BELL_TIMES);
    const adminPage = await openApp(school.admin, '/more/bell-schedules');

    await pressButton(adminPage, 'Add bell schedule');
    await pressButton(adminPage, '5 min later');
    await saveSheet(adminPage);
    await pressButton(adminPage, /^II-3/);
    await adminPage
        .getByRole('radiogroup', { name: 'Next week' })
        .getByRole('radio', { name: 'Afternoon shift' })
        .click();
    await saveSheet(adminPage);

    const studentPage = await openApp(school.student, `/timetable?date=${MONDAY}`);
    await expect(findText(studentPage, 'Next week · Afternoon shift')).toBeVisible();
    await expect(findText(studentPage, '13:35')).toBeVisible();
});

test('a make-up Saturday has a tab in its week only', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await createSlot(school);
    const adminPage = await openApp(school.admin, '/more/timetable-changes');
    await openTab(adminPage, 'Holidays');
    await pressButton(adminPage, 'Add holiday or make-up day');
    await openTab(adminPage, 'Make-up day');
    await fillField(adminPage, 'Name', 'Working Saturday');
    await fillField(adminPage, 'Date', getNextWeekDate(6));
    await adminPage.getByRole('radio', { name: 'Monday' }).click();
    await saveSheet(adminPage);

    const studentPage = await openApp(school.student, `/timetable?date=${MONDAY}`);
    await openTab(studentPage, 'Sat');
    await expect(findText(studentPage, 'Working Saturday · Monday’s timetable')).toBeVisible();
    await expect(findText(studentPage, 'Mathematics')).toBeVisible();

    await pressButton(studentPage, 'Next week');
    await expect(studentPage.getByRole('tab', { name: 'Sat' })).toHaveCount(0);
});

test('a holiday shows its name instead of lessons', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await createSlot(school);
    await createAsAdmin(school, '/day-exceptions', { name: 'Founders’ day', startDate: MONDAY });

    const page = await openApp(school.parent, `/timetable?date=${MONDAY}`);

    await expect(findText(page, 'Founders’ day')).toBeVisible();
    await expect(findText(page, 'Mathematics')).toHaveCount(0);
});

test('a substitution appears in the substitute’s open timetable', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await createSlot(school);
    const teacherPage = await openApp(school.otherTeacher, `/my-timetable?date=${MONDAY}`);
    const adminPage = await openApp(school.admin, '/more/timetable-changes');

    await pressButton(adminPage, /^Date:/);
    await fillField(adminPage, 'Date', MONDAY);
    await pressButton(adminPage, 'Done');
    await pressButton(adminPage, /II-3 · Mathematics/);
    await selectOption(adminPage, 'Substitute', 'Sanja Babić');
    await saveSheet(adminPage);

    await expect(findText(teacherPage, 'Instead of Marko Savić')).toBeVisible();
});
