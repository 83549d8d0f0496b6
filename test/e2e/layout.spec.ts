import type { Page } from '@playwright/test';
import { createAbsence } from '../support/absences';
import { addGrades } from '../support/grades';
import { createSchool } from '../support/school';
import { createAsAdmin, createSlot, getNextWeekDate } from '../support/timetable';
import { findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { listBrokenWords, listOverflowingTexts, listTruncatedTexts } from './support/pageAudit';
import { openPath } from './support/screenPaths';

const SUBJECT_NAME = 'Српски језик и књижевност';
const SMALL_PHONE = { locale: 'sr-Cyrl', viewport: { width: 360, height: 740 } };
const MONDAY = getNextWeekDate(1);
const TIMETABLE_PATH = `/timetable?date=${MONDAY}`;

/** Doubles the browser's font size setting. */
async function doubleTextSize(page: Page) {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.enable');
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.reload();
}

test('nothing is clipped at 360 wide with text at 200%', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    const { classId, subjectId, yearId } = school;
    await school.admin.patch(`/subjects/${subjectId}`, { name: SUBJECT_NAME });
    await createSlot(school, { start: '13:30', end: '14:15' });
    await addGrades(school, [5, 4, 4]);
    await createAbsence(school);
    await createAsAdmin(school, '/test-announcements', {
        classId,
        subjectId,
        date: MONDAY,
        kind: 'written',
        topic: 'Романтизам',
    });
    const page = await openApp(school.parent, TIMETABLE_PATH, SMALL_PHONE);

    await doubleTextSize(page);

    await expect(findText(page, SUBJECT_NAME)).toHaveCSS('font-size', '30px');
    await expect(findText(page, '13:30–14:15')).toBeVisible();
    for (const path of [
        TIMETABLE_PATH,
        '/home',
        '/grades',
        `/grades/subject-grades/${subjectId}`,
        '/more/absences',
        '/more/tests',
        '/more/calendar',
        `/more/record-year/${yearId}`,
    ]) {
        await openPath(page, path);
        await expect(findText(page, new RegExp(SUBJECT_NAME)).first()).toBeVisible();
        expect.soft(await listOverflowingTexts(page), path).toEqual([]);
        expect.soft(await listBrokenWords(page), path).toEqual([]);
        expect.soft(await listTruncatedTexts(page), path).toEqual([]);
    }
});

test("a sheet's eyebrow and title fit at 360 wide with text at 200%", async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await school.admin.patch(`/subjects/${school.subjectId}`, { name: SUBJECT_NAME });
    await addGrades(school, [5, 4, 4]);
    const page = await openApp(
        school.parent,
        `/grades/subject-grades/${school.subjectId}`,
        SMALL_PHONE,
    );
    await doubleTextSize(page);

    await pressButton(page, /Шта ми треба/);

    await expect(findText(page.getByRole('dialog'), SUBJECT_NAME)).toBeInViewport({ ratio: 1 });
    expect(await listOverflowingTexts(page)).toEqual([]);
    expect(await listBrokenWords(page)).toEqual([]);
    expect(await listTruncatedTexts(page)).toEqual([]);
});
