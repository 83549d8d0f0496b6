import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buildSchoolFiles } from '../support/importFiles';
import { createEmptySchool, createSchool } from '../support/school';
import {
    fillField,
    findButton,
    findText,
    openTab,
    pressButton,
    selectOption,
} from './support/actions';
import { pickFile, startDownload } from './support/files';
import { expect, test } from './support/fixtures';

const DESKTOP = { viewport: { width: 1280, height: 900 } };

async function chooseFile(page: Page, content: string | Buffer) {
    await pickFile(page, 'Choose a file', {
        name: 'list.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(content),
    });
}

async function importFromChecklist(page: Page, step: string, csv: string) {
    await pressButton(page, `Import: ${step}`);
    await chooseFile(page, csv);
    await pressButton(page, `Save ${csv.split('\n').length - 1} rows`);
    await pressButton(page, 'Back to the checklist');
}

test('an empty school gets 900 students, a timetable and printed slips', async ({
    backend,
    openApp,
}) => {
    test.slow();
    const { admin } = await createEmptySchool(backend);
    const files = buildSchoolFiles(900);
    const page = await openApp(admin, '/', DESKTOP);
    await expect(findText(page, '0 of 7 steps done')).toBeVisible();

    await pressButton(page, 'Next: School year');
    await pressButton(page, 'Save');
    await expect(findText(page, '1 of 7 steps done')).toBeVisible();
    await importFromChecklist(page, 'Staff', files.staff);
    await importFromChecklist(page, 'Students', files.students);
    await importFromChecklist(page, 'Subjects', files.subjects);
    await importFromChecklist(page, 'Timetable', files.timetable);
    await expect(findText(page, '6 of 7 steps done')).toBeVisible();
    await expect(findButton(page, 'Families joined: 0/900')).toBeVisible();

    await pressButton(page, 'Next: Invites');
    await pressButton(page, 'Invite everyone');
    const download = await startDownload(page, 'Print 30 slips');
    expect((await readFile(await download.path())).toString('latin1', 0, 5)).toBe('%PDF-');

    await openTab(page, 'People');
    await expect(findText(page, '900 students')).toBeVisible();
    await expect(findText(page, 'Opšti smjer').first()).toBeVisible();
    expect(await page.getByText('Opšti smjer').count()).toBeLessThan(60);
    await fillField(page, 'Search', '00900');
    await expect(findText(page, '1 student')).toBeVisible();
});

test('a file with faults names each cell and cannot be saved', async ({ backend, openApp }) => {
    const { admin } = await createSchool(backend);
    const page = await openApp(admin, '/setup/import');

    await chooseFile(page, await readFile('test/server/imports/rosters/two-faults.csv'));

    await expect(
        findText(page, /^Column D \(Date of birth\): “31.02.2010.” is not a possible date/),
    ).toBeVisible();
    await expect(findText(page, /^Column A \(Student number\): .* row 2/)).toBeVisible();
    await expect(findButton(page, /^Save/)).toBeHidden();
});

test('a column that was not recognised can be matched by hand', async ({ backend, openApp }) => {
    const { admin, otherClassId } = await createSchool(backend);
    const page = await openApp(admin, '/setup/import');

    await chooseFile(page, 'Oznaka;Učenik;Rođena;Odjeljenje\n0007;Iva Lukić;3.4.2010;II-4');
    await selectOption(page, 'Column A', 'Student number');
    await pressButton(page, 'Save 1 row');

    await expect(findText(page, 'Import saved')).toBeVisible();
    expect((await admin.get(`/students?classId=${otherClassId}`)).body.items).toMatchObject([
        { studentNo: '0007' },
    ]);
});

test('a timetable without times is checked again after a bell schedule is added', async ({
    backend,
    openApp,
}) => {
    const { admin } = await createSchool(backend);
    const page = await openApp(admin, '/setup/import?kind=timetable');
    await chooseFile(page, 'Class;Day;Lesson;Subject\nII-3;Monday;1;Mathematics');
    await expect(findText(page, /would have no times/)).toBeVisible();

    await pressButton(page, 'Add bell schedule');
    await pressButton(page, 'Save');
    await pressButton(page, 'Save 1 row');

    await expect(findText(page, 'Import saved')).toBeVisible();
});
