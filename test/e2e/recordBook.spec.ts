import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createActivity } from '../support/activities';
import { createGradedSubject } from '../support/recordBook';
import { createSchool } from '../support/school';
import { findText, pressButton } from './support/actions';
import { startDownload } from './support/files';
import { expect, test } from './support/fixtures';
import { blockApi, waitForStoredCache } from './support/network';

async function downloadFile(page: Page, buttonName: string) {
    const download = await startDownload(page, buttonName);
    const content = await readFile(await download.path(), 'latin1');
    return { fileName: download.suggestedFilename(), signature: content.slice(0, 4) };
}

test('a parent saves the record book as a PDF and opens a year', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    await createGradedSubject(backend, school, 'History', [5, 5, 5, 4]);
    await createGradedSubject(backend, school, 'Art', [5, 4, 4, 4, 4]);
    const page = await openApp(school.parent, '/more/record-book');
    await expect(findText(page, '4 March 2010')).toBeVisible();

    expect((await downloadFile(page, 'Save as PDF')).signature).toBe('%PDF');

    await pressButton(page, /2026\/27 In progress/);
    await expect(findText(page, 'Average 4.75')).toBeVisible();
    await expect(findText(page, '4.48')).toBeVisible();
});

test('"Report a mistake" starts a message to the class teacher', async ({ backend, openApp }) => {
    const { parent } = await createSchool(backend);
    const page = await openApp(parent, '/more/record-book');

    await pressButton(page, 'Report a mistake');

    await expect(page.getByLabel('Subject', { exact: true })).toHaveValue(
        'A mistake in the record book',
    );
    await expect(findText(page, 'Jelena Ilić')).toBeVisible();
});

test('a class teacher prints the class and cannot open a year they did not teach', async ({
    backend,
    openApp,
}) => {
    const { classTeacher } = await createSchool(backend);
    const page = await openApp(classTeacher, '/more/record-books');

    expect(await downloadFile(page, 'Print the whole class')).toEqual({
        fileName: 'Record books - II-3.pdf',
        signature: '%PDF',
    });

    await pressButton(page, /^Kovač Ana/);
    await pressButton(page, '2025/26 Not available to you');
    await expect(findText(page, /administrator can open this year/)).toBeVisible();
});

test('the record book, activities and links read offline after only Home was opened', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const activityId = await createActivity(backend, school, { schedule: 'By arrangement' });
    await school.admin.post('/activity-members', { activityId, studentId: school.studentId });
    await school.admin.post('/links', { title: 'Library', url: 'library.example.org' });
    const expectedTextByPath = {
        'record-book': 'General programme',
        activities: 'By arrangement',
        links: 'Library',
    };
    const page = await openApp(school.parent);
    await waitForStoredCache(page, Object.values(expectedTextByPath));

    await blockApi(page);

    for (const [path, expectedText] of Object.entries(expectedTextByPath)) {
        await page.goto(`/app/more/${path}`);
        await expect(findText(page, expectedText)).toBeVisible();
        await expect(findText(page, /Last updated/)).toBeVisible();
    }
});
