import { createSchool, createStudent } from '../support/school';
import { findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForNetworkIdle } from './support/network';

async function decideOutcomes(page, outcomesByName) {
    await pressButton(page, /^II-3/);
    for (const [name, outcome] of Object.entries(outcomesByName)) {
        await pressButton(page, new RegExp(`^${name}`));
        await page.getByRole('radio', { name: outcome }).last().click();
        await pressButton(page, 'Done');
    }
    await pressButton(page, 'Done');
    await pressButton(page, 'Preview');
}

test('the preview accounts for 30 students, and the undecided one is settled in a second run', async ({
    backend,
    openApp,
}) => {
    const { admin, parent, classId } = await createSchool(backend);
    await createStudent(backend, classId, 'Vuk Erić');
    for (let index = 0; index < 27; index += 1)
        await createStudent(backend, classId, `Iva Zec${index}`);
    const parentPage = await openApp(parent);
    await expect(findText(parentPage, 'Ana · II-3')).toBeVisible();
    const page = await openApp(admin, '/setup/new-year');

    await decideOutcomes(page, { Babić: 'Repeats', Erić: 'Leaves', Kovač: 'Undecided' });
    const preview = page.getByRole('dialog');
    await expect(preview).toContainText('30 students');
    await expect(preview).toContainText(
        /27\s*Promoted\s*1\s*Repeats.*1\s*Leaves.*1\s*Undecided\s*Ana Kovač/,
    );
    await pressButton(page, 'Start 2027/28');
    await expect(findText(page, 'Close 2026/27?')).toBeVisible();
    await pressButton(page, 'Start 2027/28');
    await expect(findText(page, '2027/28 is ready')).toBeVisible();

    await page.reload();
    // The stored cache can still hold the first run's plan.
    await expect(page.getByRole('heading', { name: 'Undecided students' })).toBeVisible();
    await waitForNetworkIdle(page);
    await decideOutcomes(page, { Kovač: 'Promoted' });
    await pressButton(page, 'Apply the decisions');
    await expect(findText(page, 'Apply these decisions?')).toBeVisible();
    await pressButton(page, 'Apply the decisions');

    await expect(findText(parentPage, 'Ana · III-3')).toBeVisible();
});
