import { createSchool } from '../support/school';
import { fillField, findButton, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

test('Space operates a tab, a checkbox and a radio', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent, '/more/absences');

    await page.getByRole('tab', { name: 'Term 1' }).press('Space');
    await page.getByRole('checkbox', { name: 'Pending' }).press('Space');
    await findButton(page, /By day/).press('Space');
    await page.getByRole('radio', { name: 'By month' }).press('Space');

    await expect(page.getByRole('tab', { name: 'Term 1', selected: true })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Pending' })).toBeChecked();
    await expect(findButton(page, /By month/)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tab of the Class book keeps the focus when it is selected', async ({
    backend,
    openApp,
}) => {
    const { teacher, subjectId } = await createSchool(backend);
    const page = await openApp(teacher, `/class-book/subject-book/${subjectId}`);

    await page.getByRole('tab', { name: 'Roll call' }).press('Space');

    await expect(page.getByRole('tab', { name: 'Roll call', selected: true })).toBeFocused();
});

test('Escape closes a sheet and returns the focus to its button', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent, '/more/settings');
    await findButton(page, 'Change password').press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(findButton(page, 'Change password')).toBeFocused();
});

test('the focused control has an outline', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent, '/more');
    await findButton(page, 'Notifications').waitFor();

    await page.keyboard.press('Tab');

    await expect(page.locator(':focus')).toHaveCSS('outline-style', 'solid');
});

test('Tab skips the controls of an inactive tab', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent, '/home');
    await findButton(page, /^Average/).waitFor();
    await openTab(page, 'Grades');
    await page.getByRole('tab', { name: 'Term 1' }).waitFor();

    const focusableCount = await page.locator('[tabindex="0"]').count();
    for (let index = 0; index < focusableCount; index += 1) {
        await page.keyboard.press('Tab');
        expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
    }
});

test('Enter in a text field saves its sheet', async ({ backend, openApp }) => {
    const page = await openApp((await createSchool(backend)).parent, '/more/calendar');
    await findButton(page, 'Add reminder').press('Enter');
    await fillField(page, 'Title', 'Pay for the trip');

    await page.keyboard.press('Enter');

    await expect(findButton(page, /^Pay for the trip/)).toBeVisible();
});
