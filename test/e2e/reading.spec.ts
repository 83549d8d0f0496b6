import { createSchool } from '../support/school';
import { fillField, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function createSchoolWithBook(backend) {
    const school = await createSchool(backend);
    await school.teacher.post('/reading-items', { subjectId: school.subjectId, title: 'Flatland' });
    return school;
}

function findBook(page) {
    return page.getByRole('checkbox', { name: 'Flatland' });
}

test('acceptance check 11: a ticked item stays ticked after a restart', async ({
    backend,
    openApp,
}) => {
    const { student } = await createSchoolWithBook(backend);
    const page = await openApp(student, '/more');
    await pressButton(page, /^Reading list/);

    await Promise.all([page.waitForResponse('**/reading-marks'), findBook(page).click()]);
    await page.reload();

    await expect(findBook(page)).toBeChecked();
});

test('a tick shows before the server answers and is undone when the save fails', async ({
    backend,
    openApp,
}) => {
    const { student } = await createSchoolWithBook(backend);
    const page = await openApp(student, '/more/reading-list');
    const pendingRoutes = [];
    await page.route('**/reading-marks', (route) => pendingRoutes.push(route));

    await findBook(page).click();
    await expect(findBook(page)).toBeChecked();
    await expect.poll(() => pendingRoutes.length).toBe(1);
    await pendingRoutes[0].abort();

    await expect(findBook(page)).not.toBeChecked();
});

test('a teacher adds a title and sees how many students have read it', async ({
    backend,
    openApp,
}) => {
    const { teacher, student, subjectId } = await createSchool(backend);
    const studentPage = await openApp(student, '/more/reading-list');
    const teacherPage = await openApp(teacher, `/class-book/subject-book/${subjectId}?tab=more`);

    await pressButton(teacherPage, /^Reading list/);
    await pressButton(teacherPage, 'Add a title');
    await fillField(teacherPage, 'Title', 'Flatland');
    await pressButton(teacherPage, 'Save');
    await findBook(studentPage).click();

    await expect(findText(teacherPage, '1 of 2 read')).toBeVisible();
});
