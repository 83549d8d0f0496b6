import type { Page } from '@playwright/test';
import { addDays, formatDate, listGradeValues } from '@zvono/contract';
import readXlsxFile from 'read-excel-file/node';
import { addGrade, addGrades, addSubject, insertManyGrades } from '../support/grades';
import { createSchool, createStudent, type TestSchool } from '../support/school';
import {
    fillField,
    findButton,
    findText,
    openTab,
    pressButton,
    selectOption,
} from './support/actions';
import { findToast, waitForPushChannel } from './support/alerts';
import { startDownload } from './support/files';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const RANGE_ERROR = 'A grade must be a whole number from 1 to 5.';

function getBookPath({ subjectId }: TestSchool) {
    return `/class-book/subject-book/${subjectId}`;
}

function findAnaGradeButton(page: Page, value: number) {
    return page
        .getByRole('radiogroup', { name: 'Ana Kovač' })
        .getByRole('radio', { name: `${value}` });
}

async function listSavedGrades({ admin }: TestSchool) {
    return (await admin.get('/grades')).body.items;
}

async function downloadFirstSheet(page: Page, buttonName: string) {
    const download = await startDownload(page, buttonName);
    return (await readXlsxFile(await download.path()))[0].data;
}

test('acceptance check 2: the grades 5, 4 and 4 give the parent 4.33 and a "New grade" push', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const parentPage = await openApp(school.parent, '/grades');
    await expect(findText(parentPage, 'No grades yet')).toBeVisible();
    await waitForPushChannel(parentPage);
    const teacherPage = await openApp(school.teacher, getBookPath(school));
    // A toast hides itself, so the wait for it starts before the first save.
    const pushText = findToast(parentPage).textContent({ timeout: 0 });

    for (const value of [5, 4, 4]) {
        await findAnaGradeButton(teacherPage, value).click();
        await pressButton(teacherPage, 'Save 1 grade');
        await expect(findButton(teacherPage, 'Save grades')).toBeDisabled();
    }

    await expect(findButton(parentPage, /^Mathematics 5 4 4 3 grades.*4\.33$/)).toBeVisible();
    expect(await pushText).toContain('New grade');
});

test('acceptance check 3: the grade 6 is refused with a range error', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const page = await openApp(school.teacher, getBookPath(school));
    await pressButton(page, /Kovač Ana/);
    await pressButton(page, 'Add grade');

    await fillField(page, 'Grade', '6');
    await pressButton(page, 'Save');

    await expect(findText(page, RANGE_ERROR)).toBeVisible();
    await expect(page.getByLabel('Grade', { exact: true })).toHaveValue('6');
    expect(await listSavedGrades(school)).toEqual([]);
});

test('28 students are graded in 33 taps from opening the app', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    for (let index = 0; index < 26; index += 1)
        await createStudent(backend, school.classId, `Student ${index}`);
    const page = await openApp(school.teacher);

    await openTab(page, 'Class book');
    await pressButton(page, /^II-3 Mathematics/);
    await selectOption(page, 'Kind', 'Written');
    for (let index = 0; index < 28; index += 1)
        await page.getByRole('radio', { name: '4' }).nth(index).click();
    await pressButton(page, 'Save 28 grades');

    await expect(findText(page, '28 grades saved')).toBeVisible();
    expect(await listSavedGrades(school)).toMatchObject(
        Array(28).fill({ value: 4, kind: 'written', date: school.today }),
    );
});

test('on a wide screen the keyboard fills the table, and one bad value saves nothing', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const page = await openApp(school.teacher, getBookPath(school), DESKTOP);
    const firstBox = page.getByRole('textbox', { name: 'Luka Babić' });
    await firstBox.pressSequentially('3\n4.5');
    await pressButton(page, 'Save 2 grades');
    await expect(findText(page, RANGE_ERROR)).toHaveCount(2);
    expect(await listSavedGrades(school)).toEqual([]);

    await page.getByRole('textbox', { name: 'Ana Kovač' }).fill('5');
    await pressButton(page, 'Save 2 grades');

    await expect(findButton(page, /Babić Luka 3 3\.00/)).toBeVisible();
    await expect(findButton(page, /Kovač Ana 5 5\.00/)).toBeVisible();
});

test('typing at once into a filled grade box replaces its text and loses no character', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const page = await openApp(school.teacher, getBookPath(school), DESKTOP);
    const firstBox = page.getByRole('textbox', { name: 'Luka Babić' });
    await firstBox.pressSequentially('3\n');

    // In one task, so that no timer can run between the focus and the first character.
    await firstBox.evaluate((box) => {
        box.focus();
        document.execCommand('insertText', false, '4');
    });
    await page.keyboard.type('.5');

    await expect(firstBox).toHaveValue('4.5');
});

test("an admin's correction reaches the parent with its history", async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await addGrade(school, { value: 3 });
    const parentPage = await openApp(school.parent, `/grades/subject-grades/${school.subjectId}`);
    await expect(findText(parentPage, '3.00')).toBeVisible();
    const adminPage = await openApp(school.admin, '/more/class-book');

    await pressButton(adminPage, /^Mathematics/);
    await pressButton(adminPage, /Kovač Ana/);
    await pressButton(adminPage, /^3 Oral/);
    await fillField(adminPage, 'Grade', '4');
    await pressButton(adminPage, 'Save');

    await pressButton(parentPage, /^4 Oral.*Corrected/);
    await expect(parentPage.getByRole('dialog')).toContainText(/Gordana Simić.*3→4/);
});

test("an admin's Class book lists the subjects of the selected class", async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await addSubject(backend, school, 'Physics', { classId: school.otherClassId });
    const page = await openApp(school.admin, '/more/class-book');

    await selectOption(page, 'Class', 'II-4');

    await expect(findButton(page, /^Physics/)).toBeVisible();
    await expect(findButton(page, /^Mathematics/)).toHaveCount(0);
});

test('offline, saving is blocked and the entered grades stay', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    const page = await openApp(school.teacher, getBookPath(school));
    await findAnaGradeButton(page, 5).click();

    await disconnectNetwork(page);
    await expect(findText(page, /^You are offline/)).toBeVisible();
    await expect(findButton(page, 'Save 1 grade')).toBeDisabled();
    await page.context().setOffline(false);
    await pressButton(page, 'Save 1 grade');

    await expect.poll(async () => listGradeValues(await listSavedGrades(school))).toEqual([5]);
});

test('leaving the tab or the screen with unsaved grades asks first', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const page = await openApp(school.teacher, getBookPath(school));
    await findAnaGradeButton(page, 5).click();

    await openTab(page, 'Tests');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');
    await pressButton(page, 'Cancel');

    await expect(findAnaGradeButton(page, 5)).toBeChecked();
});

test("a suggested final grade reaches the class teacher's overview and spreadsheet", async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await addGrades(school, [5, 4]);
    await addGrades(school, [1], { subjectId: await addSubject(backend, school, 'Art') });
    const teacherPage = await openApp(school.teacher, `${getBookPath(school)}?tab=more`);

    await pressButton(teacherPage, /^Final grades/);
    await pressButton(teacherPage, 'Use suggestions');
    await pressButton(teacherPage, 'Save 1 final grade');
    await expect(findButton(teacherPage, 'Save final grades')).toBeDisabled();

    const page = await openApp(school.classTeacher, '/class-book');
    await pressButton(page, /^Class overview/);
    await expect(page.getByLabel('Ana Kovač · Mathematics · 4.50 · Final 5')).toBeVisible();
    await expect(page.getByLabel('Ana Kovač · Art · 1.00 · Failing')).toBeVisible();
    expect(await downloadFirstSheet(page, 'Save as spreadsheet')).toContainEqual([
        'Kovač Ana',
        1,
        4.5,
        2.75,
        'Art',
    ]);
});

test('a grade keeps its date on a device in New York', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    const date = addDays(school.today, -10);
    await addGrade(school, { date });

    const page = await openApp(school.parent, `/grades/subject-grades/${school.subjectId}`, {
        timezoneId: 'America/New_York',
    });

    await expect(findText(page, `${formatDate(date, 'en')} · Marko Savić`)).toBeVisible();
});

test("an admin downloads a year's grades, written by the built worker", async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await insertManyGrades(backend, school, 1000);
    const page = await openApp(school.admin, '/more/export');

    expect(await downloadFirstSheet(page, 'Download: Grades')).toHaveLength(1001);
});
