import { readFile } from 'node:fs/promises';
import { getSchoolClock } from '@zvono/contract';
import { createSchool } from '../support/school';
import { fillField, findText, pressButton, selectOption } from './support/actions';
import { startDownload } from './support/files';
import { expect, test } from './support/fixtures';

const IN_NEW_YORK = { timezoneId: 'America/New_York' };

test('a student adds, edits and deletes a reminder', async ({ backend, openApp }) => {
    const { student } = await createSchool(backend);
    const page = await openApp(student, '/more/calendar');

    await pressButton(page, 'Add reminder');
    await fillField(page, 'Title', 'Return the book');
    await pressButton(page, 'Save');

    await pressButton(page, /^Return the book/);
    await fillField(page, 'Title', 'Return two books');
    await pressButton(page, 'Save');

    await pressButton(page, /^Return two books/);
    await pressButton(page, 'Delete');
    await expect(findText(page, 'Delete this?')).toBeVisible();
    await pressButton(page, 'Delete');
    await expect(findText(page, 'Nothing on this day')).toBeVisible();
});

test('an event entered on a device in New York is saved in the school’s time', async ({
    backend,
    openApp,
}) => {
    const { admin, parent, classId } = await createSchool(backend);
    const page = await openApp(admin, '/more/calendar?date=2099-06-01', IN_NEW_YORK);

    await page.getByRole('radio', { name: 'Wednesday, 10 June' }).click();
    await pressButton(page, 'Add event');
    await fillField(page, 'Title', 'Parents’ meeting');
    await selectOption(page, 'For', 'II-3');
    await page.getByRole('switch', { name: 'All day' }).click();
    await fillField(page, 'Start', '18:00');
    await pressButton(page, 'Save');

    await expect(findText(page, '18:00 · Event · II-3')).toBeVisible();
    const [event] = (await parent.get(`/calendar-events?classId=${classId}`)).body.items;
    expect(getSchoolClock('Europe/Sarajevo', event.start)).toEqual({
        date: '2099-06-10',
        time: '18:00',
    });
});

test('an event of several days marks each of the school’s dates', async ({ backend, openApp }) => {
    const { admin, teacher } = await createSchool(backend);
    await admin.post('/calendar-events', {
        title: 'Science fair',
        allDay: true,
        start: '2099-06-01T00:00:00+02:00',
        end: '2099-06-03T00:00:00+02:00',
    });

    const page = await openApp(teacher, '/more/calendar?date=2099-06-15', IN_NEW_YORK);

    await expect(page.getByRole('radio', { name: 'Event' })).toHaveText(['1', '2', '3']);
});

test('the calendar downloads as an .ics file', async ({ backend, openApp }) => {
    const { admin, parent } = await createSchool(backend);
    await admin.post('/calendar-events', { title: 'Concert', start: new Date().toISOString() });
    const page = await openApp(parent, '/more/calendar');

    const download = await startDownload(page, 'Export calendar (.ics)');

    expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Concert');
});
