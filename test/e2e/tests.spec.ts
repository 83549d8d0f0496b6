import { addDays, formatDate, getWeekStart } from '@zvono/contract';
import { createSchool, getToday } from '../support/school';
import { fillField, findButton, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const MONDAY = addDays(getWeekStart(getToday()), 14);
const TUESDAY = addDays(MONDAY, 1);

async function announceTests({ teacher, subjectId }, topics) {
    for (const topic of topics) {
        await teacher.post('/test-announcements', { subjectId, date: MONDAY, kind: 'test', topic });
    }
}

function openTestsPanel(openApp, { teacher, subjectId }) {
    return openApp(teacher, `/class-book/subject-book/${subjectId}?tab=tests`);
}

function findDay(page, date) {
    return page.getByRole('radio', { name: formatDate(date, 'en', 'longWithWeekday') });
}

async function submitMondayTest(page, topic) {
    await pressButton(page, 'Announce a test');
    await fillField(page, 'Topic', topic);
    await findDay(page, MONDAY).click();
    await pressButton(page, 'Save');
}

test('acceptance check 5: a third test on one date is refused', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await announceTests(school, ['Sets', 'Powers']);
    const page = await openTestsPanel(openApp, school);

    await submitMondayTest(page, 'Roots');

    await expect(
        findText(page, /at most 2 tests a day. The next free date is Tuesday/),
    ).toBeVisible();
    await expect(findDay(page, MONDAY)).toHaveAccessibleName(/2 tests · Full/);
    expect((await school.teacher.get('/test-announcements')).body.items).toHaveLength(2);
});

test("one tap takes the offered date, and the test appears on the parent's Home", async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await announceTests(school, ['Sets', 'Powers']);
    const parentPage = await openApp(school.parent);
    const teacherPage = await openTestsPanel(openApp, school);
    await submitMondayTest(teacherPage, 'Roots');

    await pressButton(teacherPage, /^Save for Tue/);

    await expect(
        findText(parentPage, `${formatDate(TUESDAY, 'en', 'shortWithWeekday')} · Roots`),
    ).toBeVisible();
});

test('a student sees a moved test on its new date', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await announceTests(school, ['Sets']);
    const studentPage = await openApp(school.student, '/more/tests');
    const teacherPage = await openTestsPanel(openApp, school);

    await pressButton(teacherPage, /Sets/);
    await findDay(teacherPage, TUESDAY).click();
    await pressButton(teacherPage, 'Save');

    await expect(
        findText(studentPage, formatDate(TUESDAY, 'en', 'shortWithWeekday')),
    ).toBeVisible();
});

test('cancelling a test asks first and removes it', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await announceTests(school, ['Sets']);
    const page = await openTestsPanel(openApp, school);

    await pressButton(page, /Sets/);
    await pressButton(page, 'Cancel the test');
    await findButton(
        page.getByRole('dialog', { name: 'Cancel this test?' }),
        'Cancel the test',
    ).click();

    await expect(findText(page, 'No tests announced')).toBeVisible();
});
