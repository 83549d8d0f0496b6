import type { Page } from '@playwright/test';
import { createAbsence } from '../support/absences';
import { addGrades, addSubject } from '../support/grades';
import { createSchool } from '../support/school';
import { findButton, findText, openTab, pressButton, switchMembership } from './support/actions';
import { expect, test } from './support/fixtures';
import { blockApi, waitForNetworkIdle, waitForStoredCache } from './support/network';
import {
    ANA_MARKER,
    createParentOfTwo,
    FAMILY_SCREENS,
    visitFamilyScreens,
    VUK_MARKER,
} from './support/twoChildren';

function findTextPart(page: Page, text: string) {
    return findText(page, new RegExp(text)).first();
}

test("Home's figures lead to screens that agree with them", async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await addGrades(school, [5, 5, 5, 4]);
    await addGrades(school, [5, 4, 4, 4, 4], {
        subjectId: await addSubject(backend, school, 'History'),
    });
    await school.classTeacher.patch(`/absences/${await createAbsence(school)}`, {
        status: 'unexcused',
    });
    const page = await openApp(school.parent);
    await expect(page.getByRole('button', { name: /History Oral/ })).toHaveCount(5);

    await pressButton(page, 'Average: 4.48');
    await expect(findButton(page, /^Mathematics.*4\.75/)).toBeVisible();
    await expect(findText(page, '4.48')).toBeVisible();

    await openTab(page, 'Home');
    await pressButton(page, 'Unexcused: 1');
    await expect(page.getByRole('checkbox', { name: 'Unexcused: 1' })).toBeChecked();
});

test('a missed lesson on Home opens its excuse', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await createAbsence(school);
    const page = await openApp(school.parent);

    await pressButton(page, /^1 missed lesson/);

    await expect(findText(page, /, lesson 3$/)).toBeVisible();
    await expect(findButton(page, 'Send excuse')).toBeVisible();
});

test('a recent grade leads to a message to its teacher', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await addGrades(school, [4]);
    const page = await openApp(school.parent);

    await pressButton(page, /Mathematics Oral/);
    await pressButton(page, /^Message the teacher/);

    await expect(findButton(page, /^To: Marko Savić/)).toBeVisible();
});

test("acceptance check 9: after a switch, every screen shows the second child's data", async ({
    backend,
    openApp,
}) => {
    const page = await openApp((await createParentOfTwo(backend)).parent);
    await visitFamilyScreens(page, (text) =>
        expect(findTextPart(page, `${ANA_MARKER} ${text}`)).toBeVisible(),
    );

    await switchMembership(page, 'Vuk Kovač');

    await visitFamilyScreens(page, async (text) => {
        await expect(findTextPart(page, `${VUK_MARKER} ${text}`)).toBeVisible();
        await expect(findTextPart(page, 'Vuk · II-3')).toBeVisible();
        await expect(findTextPart(page, ANA_MARKER)).toBeHidden();
    });
});

test("no frame of Home mixes the two children's data during a switch", async ({
    backend,
    openApp,
}) => {
    const page = await openApp((await createParentOfTwo(backend)).parent);
    await expect(findTextPart(page, ANA_MARKER)).toBeVisible();
    await waitForNetworkIdle(page);
    await pressButton(page, /^Switch student/);

    const firstFrameText = await page
        .getByRole('radio', { name: 'Vuk Kovač' })
        .evaluate(async (option) => {
            option.click();
            await new Promise(requestAnimationFrame);
            return document.body.innerText;
        });

    expect(firstFrameText).toContain('Vuk · II-3');
    expect(firstFrameText).not.toContain(ANA_MARKER);
});

test("the first child's late reply never shows under the second child", async ({
    backend,
    openApp,
}) => {
    const { parent, anaId } = await createParentOfTwo(backend);
    // A screen that reads no grades, so that none are cached before the route holds them back.
    const page = await openApp(parent, '/messages');
    const anaGradesUrl = new RegExp(`/student-grades\\?studentId=${anaId}`);
    let releaseReplies: () => void;
    const repliesReleased = new Promise<void>((resolve) => (releaseReplies = resolve));
    await page.route(anaGradesUrl, (route) => repliesReleased.then(() => route.continue()));
    await Promise.all([page.waitForRequest(anaGradesUrl), openTab(page, 'Home')]);
    await openTab(page, 'Grades');

    await switchMembership(page, 'Vuk Kovač');
    await expect(findTextPart(page, `${VUK_MARKER} maths`)).toBeVisible();
    const lateReply = page.waitForResponse(anaGradesUrl);
    releaseReplies();
    await lateReply;
    await waitForNetworkIdle(page);

    await pressButton(page, /maths/);
    await expect(page.getByRole('heading', { name: `${VUK_MARKER} maths` })).toBeVisible();
    await expect(findTextPart(page, ANA_MARKER)).toBeHidden();
});

test("after only Home was opened, both children's screens open offline", async ({
    backend,
    openApp,
}) => {
    const firstVisit = await openApp((await createParentOfTwo(backend)).parent);
    const expectedTexts = FAMILY_SCREENS.flatMap(({ text }) => [
        `${ANA_MARKER} ${text}`,
        `${VUK_MARKER} ${text}`,
    ]);
    await waitForStoredCache(firstVisit, expectedTexts);
    const context = firstVisit.context();
    await firstVisit.close();

    await blockApi(context);
    const page = await context.newPage();
    await page.goto('/app/');

    for (const [name, marker] of [
        ['Ana Kovač', ANA_MARKER],
        ['Vuk Kovač', VUK_MARKER],
    ]) {
        await switchMembership(page, name);
        await visitFamilyScreens(page, async (text) => {
            await expect(findTextPart(page, `${marker} ${text}`)).toBeVisible();
            await expect(findTextPart(page, 'Last updated')).toBeVisible();
        });
    }
});
