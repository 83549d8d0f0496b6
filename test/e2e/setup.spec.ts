import { createAbsence } from '../support/absences';
import { createSchool } from '../support/school';
import {
    fillField,
    findButton,
    findText,
    openTab,
    pressButton,
    selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a new class gets copied subjects and its first student', async ({ backend, openApp }) => {
    const { admin } = await createSchool(backend);
    const page = await openApp(admin, '/setup/classes');

    await pressButton(page, 'Add class');
    await fillField(page, 'Class name', 'III-1');
    await selectOption(page, 'Class teacher', 'Marko Savić');
    await pressButton(page, 'Save');
    await pressButton(page, /^III-1/);
    await pressButton(page, 'Copy subjects');
    await selectOption(page, 'Copy from', /^II-3/);
    await pressButton(page, 'Copy subjects');
    await expect(findText(page, 'Mathematics')).toBeVisible();

    await openTab(page, 'Students');
    await pressButton(page, 'Add student');
    await fillField(page, 'Full name', 'Iva Lukić');
    await fillField(page, 'Date of birth', '2010-04-03');
    await pressButton(page, 'Save');
    await expect(findText(page, 'Lukić Iva')).toBeVisible();
});

test('a subject can be limited to a group', async ({ backend, openApp }) => {
    const { admin, classId, subjectId, studentId } = await createSchool(backend);
    const page = await openApp(admin, `/setup/classes/${classId}`);

    await pressButton(page, /^Mathematics/);
    await page.getByRole('radio', { name: 'A group' }).click();
    await page.getByRole('checkbox', { name: 'Kovač Ana' }).click();
    await pressButton(page, 'Save');

    await expect(findText(page, /Group of 1/)).toBeVisible();
    expect((await admin.get(`/students?subjectId=${subjectId}`)).body.items).toMatchObject([
        { id: studentId },
    ]);
});

test('a student found in Cyrillic is moved and then leaves', async ({ backend, openApp }) => {
    const { admin } = await createSchool(backend);
    const page = await openApp(admin, '/people');

    await fillField(page, 'Search', 'ковач');
    await expect(findText(page, '1 student')).toBeVisible();
    await pressButton(page, /^Kovač Ana/);
    await pressButton(page, 'Move to another class');
    await selectOption(page, 'Class', 'II-4');
    await pressButton(page, 'Save');
    await expect(findButton(page, /^II-3 .* Moved$/)).toBeVisible();

    await pressButton(page, 'Record leaving');
    await pressButton(page, 'Save');
    await expect(findButton(page, /^II-4 .* Left$/)).toBeVisible();
});

test('deleting an empty class returns to the list', async ({ backend, openApp }) => {
    const { admin } = await createSchool(backend);
    const page = await openApp(admin, '/setup/classes');

    await pressButton(page, /^II-4/);
    await pressButton(page, 'Edit class');
    await pressButton(page, 'Delete');
    await pressButton(page.getByRole('dialog', { name: 'Delete this?' }), 'Delete');

    await expect(findButton(page, /^II-3/)).toBeVisible();
    await expect(findButton(page, /^II-4/)).toBeHidden();
});

test("a retired teacher's subject shows on the Overview", async ({ backend, openApp }) => {
    const { admin, teacher } = await createSchool(backend);
    const page = await openApp(admin, `/people/staff/${teacher.staffId}`);

    await pressButton(page, 'Retire');
    await pressButton(page.getByRole('dialog'), 'Retire');
    await expect(findButton(page, 'Reinstate')).toBeVisible();
    await openTab(page, 'Overview');

    await expect(findButton(page, 'Subjects without a teacher: 1')).toBeVisible();
});

test('a class teacher is chosen from the Overview', async ({ backend, openApp }) => {
    const { admin, yearId, teacher } = await createSchool(backend);
    await admin.post('/classes', { yearId, name: 'III-1' });
    const page = await openApp(admin);

    await pressButton(page, 'III-1 Choose the class teacher');
    await page.getByRole('radio', { name: 'Marko Savić' }).click();

    await expect(findButton(page, 'III-1 Choose the class teacher')).toBeHidden();
    await expect
        .poll(async () => (await admin.get(`/classes?yearId=${yearId}`)).body.items)
        .toContainEqual(
            expect.objectContaining({ name: 'III-1', classTeacherId: teacher.staffId }),
        );
});

test('the Overview leads to the absences of a student who is absent today', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await createAbsence(school);
    const page = await openApp(school.admin);

    await pressButton(page, /Ana Kovač II-3 · 1 lesson$/);

    await expect(findText(page, 'Mathematics')).toBeVisible();
});
