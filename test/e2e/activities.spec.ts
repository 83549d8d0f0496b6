import { addDays, getWeekStart } from '@zvono/contract';
import { createActivity } from '../support/activities';
import { createSchool } from '../support/school';
import { fillField, findText, openTab, pressButton, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';

const MEETING = { weekday: 2, start: '14:00', end: '15:30', room: 'Hall' };

test('an accepted request to join puts the meeting in the timetable', async ({
    backend,
    openApp,
}) => {
    const {
        admin,
        otherTeacher: leader,
        student,
        classId,
        subjectId,
        today,
    } = await createSchool(backend);
    await leader.post('/activities', { name: 'Choir', meetings: [MEETING] });
    await admin.post('/timetable-slots', {
        classId,
        subjectId,
        weekday: 2,
        lessonNo: 7,
        start: '13:30',
        end: '14:15',
        room: '12',
    });
    const studentPage = await openApp(student, '/more/activities');
    const leaderPage = await openApp(leader, '/more/manage-activities');

    await pressButton(studentPage, 'See the catalogue');
    await pressButton(studentPage, /Choir.*Clashes with lessons/);
    await expect(
        findText(studentPage, 'Tue 14:00–15:30 overlaps with: Mathematics.'),
    ).toBeVisible();
    await pressButton(studentPage, 'Ask to join');
    await pressButton(studentPage, 'Ask anyway');

    await pressButton(leaderPage, /Choir.*1 request/);
    await pressButton(leaderPage, 'Accept: Ana Kovač');
    await expect(findText(studentPage, 'Active')).toBeVisible();

    const nextTuesday = addDays(getWeekStart(today), 8);
    await studentPage.goto(`/app/timetable?date=${nextTuesday}`);
    await expect(findText(studentPage, 'Choir')).toBeVisible();
});

test('a teacher creates an activity, adds a member and posts a note that the family reads', async ({
    backend,
    openApp,
}) => {
    const { otherTeacher: leader, parent } = await createSchool(backend);
    const page = await openApp(leader, '/more/manage-activities');
    const parentPage = await openApp(parent, '/more/activities');

    await pressButton(page, 'New activity');
    await fillField(page, 'Name', 'Chess club');
    await pressButton(page, 'Add a meeting time');
    await selectOption(page, 'Day', 'Thursday');
    await fillField(page, 'Room', 'Library');
    await pressButton(page, 'Save');

    await pressButton(page, /^Chess club/);
    await pressButton(page, 'Add members');
    await page.getByRole('checkbox', { name: 'Ana Kovač' }).click();
    await pressButton(page, 'Add selected (1)');
    await pressButton(parentPage, /Chess club.*Thu 14:00–15:00 · Library/);

    await openTab(page, 'Notes');
    await pressButton(page, 'Post a note');
    await fillField(page, 'Title', 'Tournament');
    await fillField(page, 'Text', 'Bring a clock.');
    await pressButton(page, 'Post');
    await expect(findText(parentPage, 'Bring a clock.')).toBeVisible();
});

test('a teacher adds a student of their class and finishes the membership', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    await createActivity(backend, school);
    const page = await openApp(school.teacher, `/more/class-activities/${school.classId}`);

    await pressButton(page, 'Add a member');
    await selectOption(page, 'Student', 'Kovač Ana');
    await selectOption(page, 'Activity', 'Choir');
    await pressButton(page, 'Save');

    await pressButton(page, /^Ana Kovač/);
    await pressButton(page, 'Finish membership');
    await pressButton(
        page.getByRole('dialog', { name: 'Finish the membership?' }),
        'Finish membership',
    );

    await expect(findText(page, 'No members yet')).toBeVisible();
    expect((await school.parent.get('/activity-members')).body.items).toMatchObject([
        { status: 'finished' },
    ]);
});

test('"Message the leader" starts a message to a leader who does not teach the student', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const activityId = await createActivity(backend, school);
    await school.admin.post('/activity-members', { activityId, studentId: school.studentId });
    const page = await openApp(school.parent, `/more/activities/${activityId}`);

    await pressButton(page, 'Message the leader');

    await expect(page.getByLabel('Subject', { exact: true })).toHaveValue('Choir');
    await expect(findText(page, 'Sanja Babić')).toBeVisible();
});
