import { addSubject } from '../support/grades';
import { addGuardianship, createSchool, createStudent } from '../support/school';
import {
    findButton,
    findText,
    openTab,
    pressBack,
    pressButton,
    switchMembership,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForNetworkIdle } from './support/network';

test('the chosen child stays active after a reload', async ({ backend, openApp }) => {
    const { parent, otherClassId } = await createSchool(backend);
    await addGuardianship(backend, parent, await createStudent(backend, otherClassId, 'Vuk Kovač'));
    const page = await openApp(parent, '/more');

    await switchMembership(page, 'Vuk Kovač');
    await expect(findText(page, 'Vuk · II-4')).toBeVisible();
    await page.reload();

    await expect(findText(page, 'Vuk · II-4')).toBeVisible();
});

test('a switch of child closes a screen that was left open in another tab', async ({
    backend,
    openApp,
}) => {
    const { parent, otherClassId } = await createSchool(backend);
    await addGuardianship(backend, parent, await createStudent(backend, otherClassId, 'Vuk Kovač'));
    const page = await openApp(parent, '/more/absences');
    await openTab(page, 'Home');

    await switchMembership(page, 'Vuk Kovač');
    await openTab(page, 'More');

    await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('a long list shows each row once and in order', async ({ backend, openApp }) => {
    const { admin, otherClassId } = await createSchool(backend);
    const firstNames = Array.from({ length: 14 }, (_, index) => `Student${10 + index}`);
    for (const name of firstNames) await createStudent(backend, otherClassId, `${name} Aleksić`);

    const page = await openApp(admin, '/people');

    await expect(page.getByText(/^Aleksić/)).toHaveText(
        firstNames.map((name) => `Aleksić ${name}`),
    );
});

test('a revoked session leaves no account data in the browser', async ({ backend, openApp }) => {
    const { parent } = await createSchool(backend);
    const page = await openApp(parent, '/more');
    await expect(findText(page, 'Ana · II-3')).toBeVisible();

    await parent.post('/auth/sign-out');

    const listAccountKeys = () =>
        page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('account')));
    await expect.poll(listAccountKeys).toEqual([]);
});

test('a long list stays virtualised after another screen has covered it', async ({
    backend,
    openApp,
}) => {
    const { admin, otherClassId } = await createSchool(backend);
    for (let index = 0; index < 150; index += 1)
        await createStudent(backend, otherClassId, `Student${index} Aleksić`);
    const page = await openApp(admin, '/people');

    await pressButton(page, /Student0\b/);
    await pressBack(page);
    await expect(findButton(page, /Student0\b/)).toBeVisible();
    await waitForNetworkIdle(page);

    expect(await page.getByText('Aleksić').count()).toBeLessThan(60);
});

test('a list that lost rows while it was covered shows the remaining ones', async ({
    backend,
    openApp,
}) => {
    const { admin, otherClassId } = await createSchool(backend);
    for (let index = 0; index < 20; index += 1)
        await createStudent(backend, otherClassId, `Student${index} Zec`);
    const page = await openApp(admin, '/people');
    await pressButton(page, /^Kovač Ana/);
    await waitForNetworkIdle(page);

    for (const { id } of (await admin.get(`/students?classId=${otherClassId}`)).body.items)
        await admin.delete(`/students/${id}`);
    await waitForNetworkIdle(page);
    await pressBack(page);

    await expect(page.getByRole('button', { name: /General programme/ })).toHaveCount(2);
});

test('a tab that was mounted ahead of use shows its whole list once opened', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    for (const name of ['Art', 'Biology', 'Chemistry', 'Drama', 'Zoology'])
        await addSubject(backend, school, name);
    const page = await openApp(school.parent);
    await page.getByText('Biology').waitFor({ state: 'attached' });

    await openTab(page, 'Grades');

    await expect(findButton(page, /^Zoology/)).toBeVisible();
});
