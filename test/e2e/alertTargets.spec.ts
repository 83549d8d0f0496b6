import { createAbsence } from '../support/absences';
import { createActivity } from '../support/activities';
import { addGrade, buildFinalGradesBody } from '../support/grades';
import { postMessage, startConversation } from '../support/messages';
import { createSchool } from '../support/school';
import { createAsAdmin, createSlot, getNextWeekDate } from '../support/timetable';
import { findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openPath } from './support/screenPaths';

/** `text` is on the screen that the alert of `createTarget` opens. */
const ALERT_TARGETS = [
    {
        name: 'grade',
        text: 'Square roots',
        createTarget: (school) => addGrade(school, { note: 'Square roots' }),
    },
    {
        name: 'final grade',
        text: /Excellent/,
        createTarget: (school) =>
            school.teacher.put('/final-grades', buildFinalGradesBody(school, 5)),
    },
    { name: 'absence', text: 'Send excuse', createTarget: (school) => createAbsence(school) },
    {
        name: 'test',
        text: 'Polynomials',
        createTarget: (school) =>
            createAsAdmin(school, '/test-announcements', {
                classId: school.classId,
                subjectId: school.subjectId,
                date: getNextWeekDate(2),
                kind: 'test',
                topic: 'Polynomials',
            }),
    },
    {
        name: 'conduct entry',
        text: 'First place',
        createTarget: (school) =>
            createAsAdmin(school, '/conduct-entries', {
                studentId: school.studentId,
                kind: 'commendation',
                value: 'Award',
                reason: 'First place',
                date: school.today,
            }),
    },
    {
        name: 'news item',
        text: 'Come at ten.',
        createTarget: (school) =>
            createAsAdmin(school, '/news', { title: 'Open day', body: 'Come at ten.' }),
    },
    {
        name: 'timetable change',
        text: 'Cancelled',
        createTarget: async (school) =>
            createAsAdmin(school, '/lesson-changes', {
                slotId: (await createSlot(school)).id,
                date: getNextWeekDate(1),
                cancelled: true,
            }),
    },
    {
        name: 'activity membership',
        text: 'Message the leader',
        createTarget: async (school, backend) =>
            createAsAdmin(school, '/activity-members', {
                activityId: await createActivity(backend, school),
                studentId: school.studentId,
                status: 'active',
            }),
    },
    {
        name: 'message',
        text: 'Please call me.',
        async createTarget({ parent, studentId, classTeacher }) {
            const { body } = await startConversation(parent, studentId, classTeacher.profileId);
            await postMessage(classTeacher, body.id, 'Please call me.');
        },
    },
];

test('each kind of alert opens its target', async ({ backend, openApp }) => {
    const school = await createSchool(backend);
    const page = await openApp(school.parent, '/more');

    for (const { name, text, createTarget } of ALERT_TARGETS) {
        await test.step(name, async () => {
            await createTarget(school, backend);
            const [alert] = (await school.parent.get('/notifications')).body.items;
            await openPath(page, '/more/notifications');

            await pressButton(page, new RegExp(`${alert.title}.*Today`));

            await expect(page).not.toHaveURL(/notifications/);
            await expect(findText(page, text).first()).toBeVisible();
        });
    }
});
