import { addDays } from '@zvono/contract';
import { createAbsence, createMathsLesson, listAbsences } from '../support/absences';
import { createSchool } from '../support/school';
import { getNextWeekDate } from '../support/timetable';
import {
    fillField,
    findButton,
    findText,
    openTab,
    pressButton,
    selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { disconnectNetwork, waitForNetworkIdle } from './support/network';

/** Opens Today on the morning of `date`, which is yesterday when the test runs on a Sunday. */
async function openTodayOn(openApp, user, date) {
    const page = await openApp(user, '/today');
    await page.clock.setSystemTime(new Date(`${date}T07:00:00Z`));
    await page.reload();
    return page;
}

function findTotal(page, name) {
    return page.getByRole('checkbox', { name, exact: true });
}

function markStudent(page, name) {
    return page.getByRole('checkbox', { name }).click();
}

test('acceptance check 4: an absence is pending until the class teacher excuses it', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const parentPage = await openApp(school.parent, '/more/absences');
    await expect(findTotal(parentPage, 'Pending: 0')).toBeVisible();

    const teacherPage = await openApp(school.teacher, '/today');
    await pressButton(teacherPage, 'Open the Class book');
    await pressButton(teacherPage, /Mathematics/);
    await openTab(teacherPage, 'Roll call');
    await selectOption(teacherPage, 'Lesson', 'Lesson 3');
    await markStudent(teacherPage, 'Kovač Ana');
    await pressButton(teacherPage, 'Save roll call');
    await expect(findTotal(parentPage, 'Pending: 1')).toBeVisible();
    await expect(findText(parentPage, 'Lesson 3')).toBeVisible();

    const classTeacherPage = await openApp(school.classTeacher, '/today');
    await pressButton(classTeacherPage, 'Pending: 1');
    await pressButton(classTeacherPage, 'Excuse');
    await expect(findTotal(parentPage, 'Excused: 1')).toBeVisible();
    await expect(findTotal(parentPage, 'Pending: 0')).toBeVisible();
});

test('two absent students take four taps from opening the app', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    const { date } = await createMathsLesson(backend, school);
    const page = await openTodayOn(openApp, school.teacher, date);

    await pressButton(page, 'Take roll');
    await markStudent(page, 'Babić Luka');
    await markStudent(page, 'Kovač Ana');
    await pressButton(page, 'Save roll call');

    await expect(findText(page, 'Roll taken')).toBeVisible();
    expect(await listAbsences(school)).toHaveLength(2);
});

test('a substitute takes the roll of a class they do not teach', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    const { slotId, date } = await createMathsLesson(backend, school);
    await backend.database.insertRow('lesson_changes', {
        slotId,
        date,
        substituteId: school.otherTeacher.staffId,
    });
    const page = await openTodayOn(openApp, school.otherTeacher, date);

    await pressButton(page, 'Take roll');
    await markStudent(page, 'Kovač Ana');
    await pressButton(page, 'Save roll call');

    await expect(findText(page, 'Roll taken')).toBeVisible();
    expect(await listAbsences(school)).toMatchObject([{ studentId: school.studentId }]);
});

test('a roll cannot be saved offline and keeps its marks', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    const page = await openApp(
        school.teacher,
        `/today/roll-call/${school.subjectId}/${school.today}/1`,
    );
    await markStudent(page, 'Kovač Ana');

    await disconnectNetwork(page);
    await expect(findButton(page, 'Save roll call')).toBeDisabled();
    await page.context().setOffline(false);
    await pressButton(page, 'Save roll call');

    await expect.poll(() => listAbsences(school)).toHaveLength(1);
});

test('the class teacher excuses the lessons that a parent’s note covers', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const yesterday = addDays(school.today, -1);
    await createAbsence(school);
    await createAbsence(school, { date: yesterday, lessonNo: 1 });
    await createAbsence(school, { date: yesterday, lessonNo: 2 });

    const parentPage = await openApp(school.parent, '/more/absences');
    // The second day is drawn a frame after the first.
    await expect(findText(parentPage, 'Send excuse')).toHaveCount(2);
    await pressButton(parentPage, 'Send excuse');
    await fillField(parentPage, 'Message', 'She was at the dentist.');
    await pressButton(parentPage, 'Send excuse');
    await expect(findText(parentPage, /· Sent$/)).toBeVisible();

    const page = await openApp(school.classTeacher, '/more/class-absences');
    await expect(findText(page, 'She was at the dentist.')).toBeVisible();
    await parentPage.goto('/app/more/absences');
    await expect(findText(parentPage, 'Excuse sent')).toHaveCount(2);
    await pressButton(page, 'Select the lessons it covers');
    await pressButton(page, 'Excuse 2');

    await expect
        .poll(() => listAbsences(school))
        .toMatchObject([{ status: 'pending' }, { status: 'excused' }, { status: 'excused' }]);
});

test('on a weekend, an excuse in advance starts on Monday', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent, '/more/absences');
    await page.clock.setSystemTime(new Date(`${getNextWeekDate(7)}T12:00:00Z`));
    await page.reload();
    await findButton(page, 'Excuse in advance').waitFor();
    await waitForNetworkIdle(page);

    await pressButton(page, 'Excuse in advance');

    await expect(page.getByLabel('First day')).toHaveValue(addDays(getNextWeekDate(7), 1));
});

test('the class teacher excuses one lesson of several days', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await createAbsence(school, { lessonNo: 1 });
    await createAbsence(school, { date: addDays(school.today, -1), lessonNo: 2 });
    const page = await openApp(school.classTeacher, '/more/class-absences');

    await pressButton(page, 'Select single lessons');
    await page.getByRole('checkbox', { name: /^Lesson 2/ }).click();
    await pressButton(page, 'Excuse');

    await expect
        .poll(() => listAbsences(school))
        .toMatchObject([{ status: 'pending' }, { status: 'excused' }]);
});

test('an admin reverts a decision to pending', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await school.classTeacher.patch(`/absences/${await createAbsence(school)}`, {
        status: 'unexcused',
    });
    const page = await openApp(school.admin, '/more/class-absences');

    await pressButton(page, /Kovač Ana/);
    await pressButton(page, 'Revert to pending');
    await pressButton(page.getByRole('dialog'), 'Revert to pending');

    await expect(findTotal(page, 'Pending: 1')).toBeVisible();
});
