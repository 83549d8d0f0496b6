import { test, type Page } from '@playwright/test';
import { addDays } from '@zvono/contract';
import { createAbsence } from '../../support/absences';
import { createActivity } from '../../support/activities';
import type { Backend } from '../../support/database';
import { addGrade } from '../../support/grades';
import { postMessage, startConversation } from '../../support/messages';
import { addGuardianship, createSchool, type TestSchool } from '../../support/school';
import { createAsAdmin, createSlot } from '../../support/timetable';
import { openTab, pressBack, pressButton } from './actions';

/** Each family screen with a text that it shows, after the child's marker. */
export const FAMILY_SCREENS = [
    { tab: 'Home', text: 'maths' },
    { tab: 'Grades', text: 'maths' },
    { tab: 'Timetable', text: 'maths' },
    { tab: 'Messages', text: 'message' },
    { tab: 'More', tile: 'Absences', text: 'maths' },
    { tab: 'More', tile: 'Tests', text: 'topic' },
    { tab: 'More', tile: 'Calendar', text: 'event' },
    { tab: 'More', tile: 'Conduct', text: 'reason' },
    { tab: 'More', tile: 'Activities', text: 'choir' },
    { tab: 'More', tile: 'Reading list', text: 'novel' },
    { tab: 'More', tile: 'Record book', text: 'programme' },
    { tab: 'More', tile: 'Links', text: 'library' },
    { tab: 'More', tile: 'School news', text: 'notice' },
];

export const ANA_MARKER = 'Alpha';
export const VUK_MARKER = 'Omega';

async function addMarkedRecords(backend: Backend, school: TestSchool, marker: string) {
    const { queryRows } = backend.database;
    const { studentId, subjectId, classId, today, parent, classTeacher } = school;
    await queryRows('update subjects set name = $2 where id = $1', [subjectId, `${marker} maths`]);
    await queryRows('update students set programme = $2 where id = $1', [
        studentId,
        `${marker} programme`,
    ]);
    await addGrade(school);
    await createAbsence(school);
    for (const weekday of [1, 2, 3, 4, 5, 6]) await createSlot(school, { weekday });

    const activityId = await createActivity(backend, school, { name: `${marker} choir` });
    const bodiesByPath = {
        '/test-announcements': {
            classId,
            subjectId,
            date: addDays(today, 3),
            kind: 'test',
            topic: `${marker} topic`,
        },
        '/calendar-events': { title: `${marker} event`, start: `${today}T10:00:00Z` },
        '/conduct-entries': {
            studentId,
            kind: 'commendation',
            value: 'Praise',
            reason: `${marker} reason`,
            date: today,
        },
        '/activity-members': { activityId, studentId, status: 'active' },
        '/reading-items': {
            subjectId,
            title: `${marker} novel`,
            author: 'Ivo Andrić',
            mandatory: true,
        },
        '/links': { title: `${marker} library`, url: 'https://example.org' },
        '/news': { title: `${marker} notice`, body: 'The school fair is next week.' },
    };
    for (const [path, body] of Object.entries(bodiesByPath))
        await createAsAdmin(school, path, body);

    const conversation = await startConversation(parent, studentId, classTeacher.profileId);
    await postMessage(classTeacher, conversation.body.id, `${marker} message`);
}

/** A parent of Ana and of Vuk, who goes to another school. Every record's text starts with its child's marker. */
export async function createParentOfTwo(backend: Backend) {
    const anaSchool = await createSchool(backend);
    const vukSchool = await createSchool(backend);
    const { parent } = anaSchool;
    await backend.database.queryRows("update students set full_name = 'Vuk Kovač' where id = $1", [
        vukSchool.studentId,
    ]);
    await addGuardianship(backend, parent, vukSchool.studentId);
    await addMarkedRecords(backend, anaSchool, ANA_MARKER);
    await addMarkedRecords(backend, { ...vukSchool, parent }, VUK_MARKER);
    return { parent, anaId: anaSchool.studentId };
}

/** Opens each of FAMILY_SCREENS in turn and calls `checkScreen` with its text. */
export async function visitFamilyScreens(page: Page, checkScreen: (text: string) => Promise<void>) {
    for (const { tab, tile, text } of FAMILY_SCREENS) {
        await test.step(tile ?? tab, async () => {
            await openTab(page, tab);
            if (tile) {
                await pressButton(page, new RegExp(`^${tile}`));
                await page.getByRole('heading', { name: tile, exact: true }).waitFor();
            }
            await checkScreen(text);
            if (tile) await pressBack(page);
        });
    }
}
