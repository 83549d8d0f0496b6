import { issueCode, readMailbox } from '../support/accounts';
import { createEmptySchool, createSchool, createStudent } from '../support/school';
import { REJECTED_ADDRESS } from '../support/smtp';
import { fillField, findButton, findText, pressButton } from './support/actions';
import { startDownload } from './support/files';
import { expect, test } from './support/fixtures';

test("an admin mails a class's invites and prints slips for the rest", async ({
    backend,
    openApp,
}) => {
    const { admin, classId } = await createSchool(backend);
    const email = 'mirjana.zec@example.org';
    await admin.post('/guardian-contacts', {
        studentId: await createStudent(backend, classId, 'Iva Zec'),
        fullName: 'Mirjana Zec',
        email,
    });
    await createStudent(backend, classId, 'Vuk Erić');
    const page = await openApp(admin, `/setup/invites?classId=${classId}`);

    await pressButton(page, 'Invite everyone');
    await pressButton(page, 'Send 1 e-mail');
    await expect(findButton(page, 'Send 0 e-mails')).toBeDisabled();
    const download = await startDownload(page, 'Print 1 slip');

    expect(download.suggestedFilename()).toMatch(/\.pdf$/);
    expect(await readMailbox(backend, email)).toHaveLength(1);
    await expect(findText(page, 'Invited: 2')).toBeVisible();
});

test('the progress bar shows the percentage of families that have joined', async ({
    backend,
    openApp,
}) => {
    const { admin, classId } = await createSchool(backend);
    await createStudent(backend, classId, 'Vuk Erić');

    const page = await openApp(admin, `/setup/invites?classId=${classId}`);

    const progressBar = page.getByRole('progressbar', { name: 'Families joined' });
    await expect(progressBar).toHaveAttribute('aria-valuenow', '67');
});

test('staff can be invited before the first class exists', async ({ backend, openApp }) => {
    const { admin } = await createEmptySchool(backend);
    await admin.post('/staff', { fullName: 'Jelena Ilić', role: 'teacher' });
    const page = await openApp(admin);

    await pressButton(page, /^Invite the staff/);
    await pressButton(page, 'Invite everyone');
    await pressButton(page, 'Print 1 slip');

    await expect(findText(page, 'Invited: 1')).toBeVisible();
});

test("an admin corrects a teacher's address that the mail server rejected", async ({
    backend,
    openApp,
}) => {
    const { admin } = await createEmptySchool(backend);
    const { body: staff } = await admin.post('/staff', { fullName: 'Vera Lukić', role: 'teacher' });
    await admin.put(`/staff-contacts/${staff.id}`, { email: REJECTED_ADDRESS });
    const page = await openApp(admin, '/setup/invites?group=staff');
    await pressButton(page, 'Invite everyone');
    await pressButton(page, 'Send 1 e-mail');
    await expect(findText(page, 'E-mail failed: 1')).toBeVisible();

    await pressButton(page, /Vera Lukić/);
    await pressButton(page.getByRole('dialog'), /Vera Lukić/);
    await pressButton(page, 'Edit e-mail');
    await fillField(page, 'E-mail', 'vera.lukic@example.org');
    await pressButton(page, 'Save');
    await expect(page.getByLabel('E-mail', { exact: true })).toBeHidden();
    await pressButton(page, 'Close');
    await expect(findText(page, 'Not invited: 1')).toBeVisible();
    await pressButton(page, 'Invite everyone');
    await pressButton(page, 'Send 1 e-mail');

    await expect(findText(page, 'Invited: 1')).toBeVisible();
    expect(await readMailbox(backend, 'vera.lukic@example.org')).toHaveLength(1);
});

test("unlinking takes the child off the parent's open screen until a new code is added", async ({
    backend,
    openApp,
}) => {
    const { admin, parent, studentId } = await createSchool(backend);
    const parentPage = await openApp(parent);
    await expect(findText(parentPage, 'Ana · II-3')).toBeVisible();
    const adminPage = await openApp(admin, `/people/students/${studentId}`);

    await pressButton(adminPage, 'Unlink: Milica Kovač');
    await pressButton(adminPage, 'Unlink');
    await expect(findText(parentPage, 'No school linked')).toBeVisible();

    await fillField(
        parentPage,
        'Invite code',
        await issueCode(admin, { role: 'parent', studentId }),
    );
    await pressButton(parentPage, 'Add a code');
    await expect(findText(parentPage, 'Ana · II-3')).toBeVisible();
});
