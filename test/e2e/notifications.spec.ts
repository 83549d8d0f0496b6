import { createAbsence } from '../support/absences';
import { fillInbox, listNotifications, postGrade } from '../support/notifications';
import { addGuardianship, createSchool } from '../support/school';
import { findButton, findText, openTab, pressButton } from './support/actions';
import { findToast, waitForPushChannel } from './support/alerts';
import { expect, test } from './support/fixtures';
import { waitForNetworkIdle } from './support/network';

test('acceptance check 10: with grades off, also after a restart, there is no push and no inbox item', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const page = await openApp(school.parent, '/more/notifications');
    const gradesToggle = page.getByRole('switch', { name: 'Grades' });
    await openTab(page, 'Settings');
    await gradesToggle.click();
    await expect
        .poll(async () => (await school.parent.get('/account')).body.pushEnabled.grades)
        .toBe(false);
    await page.reload();
    await openTab(page, 'Settings');
    await expect(gradesToggle).not.toBeChecked();

    await openTab(page, 'Grades');
    await waitForPushChannel(page);
    await postGrade(school);

    await expect(findText(page, '5.00').first()).toBeVisible();
    await waitForNetworkIdle(page);
    expect(await findToast(page).count()).toBe(0);
    expect(await listNotifications(school.parent)).toEqual([]);
});

for (const [actor, description] of [
    ['parent', 'child'],
    ['otherTeacher', 'role'],
]) {
    test(`a tap on an inbox item switches to its ${description}`, async ({ backend, openApp }) => {
        const school = await createSchool(backend);
        await addGuardianship(backend, school[actor], school.classmateId);
        await createAbsence(school, { studentId: school.classmateId });
        const page = await openApp(school[actor], '/more/notifications');

        await pressButton(page, /New absence/);

        await expect(page.getByRole('checkbox', { name: 'Pending: 1' })).toBeVisible();
        await expect(findText(page, 'Luka · II-3')).toBeVisible();
        await expect.poll(() => listNotifications(school[actor])).toMatchObject([{ read: true }]);
    });
}

test('an inbox of 2,000 mounts one screenful and is marked read in one step', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    for (let batch = 0; batch < 4; batch += 1) await fillInbox(backend, school, 500);
    const page = await openApp(school.parent, '/more/notifications');
    const rows = page.getByRole('button', { name: /New absence/ });
    await expect(rows.first()).toBeVisible();
    await waitForNetworkIdle(page);
    expect(await rows.count()).toBeLessThan(25);

    await pressButton(page, 'Mark all as read');

    await expect(findButton(page, 'Mark all as read')).toBeHidden();
    expect(await listNotifications(school.parent, 'unread=true')).toEqual([]);
});

test('scrolling the inbox reaches the second page', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await postGrade(school);
    await fillInbox(backend, school, 40);
    const page = await openApp(school.parent, '/more/notifications');
    await page
        .getByRole('button', { name: /New absence/ })
        .first()
        .hover();

    await expect(async () => {
        await page.mouse.wheel(0, 5000);
        expect(await findText(page, 'New grade').count()).toBe(1);
    }).toPass();
});
