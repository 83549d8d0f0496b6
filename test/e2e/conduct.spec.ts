import { createSchool } from '../support/school';
import { fillField, findText, openTab, pressButton, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';

test('a commendation from the Class book reaches the parent with its issuer and reason', async ({
    backend,
    openApp,
}) => {
    const { teacher, parent, subjectId } = await createSchool(backend);
    const parentPage = await openApp(parent, '/more/conduct');
    const teacherPage = await openApp(teacher, `/class-book/subject-book/${subjectId}?tab=more`);

    await pressButton(teacherPage, /^Conduct/);
    await pressButton(teacherPage, 'Add an entry');
    await selectOption(teacherPage, 'Student', 'Kovač Ana');
    await pressButton(teacherPage, 'Written commendation');
    await fillField(teacherPage, 'Reason', 'First place in algebra');
    await pressButton(teacherPage, 'Save');

    await expect(findText(parentPage, 'First place in algebra')).toBeVisible();
    await expect(findText(parentPage, /· Marko Savić$/)).toBeVisible();
});

test("grading the rest of the class keeps one student's own behaviour grade", async ({
    backend,
    openApp,
}) => {
    const { classTeacher, classId } = await createSchool(backend);
    const page = await openApp(classTeacher, `/class-book/class-conduct/${classId}`);
    await openTab(page, 'Behaviour');
    await pressButton(page, /^Kovač Ana/);
    await page.getByRole('radio', { name: 'Very good' }).click();
    await pressButton(page, 'Save');
    await expect(findText(page, '1 of 2 graded')).toBeVisible();

    await pressButton(page, 'Grade the rest as exemplary');
    await pressButton(page.getByRole('dialog'), 'Grade the rest as exemplary');

    await expect(page.getByRole('button', { name: 'Babić Luka Exemplary' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Kovač Ana Very good' })).toBeVisible();
});
