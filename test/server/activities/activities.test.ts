import { expect, test } from 'vitest';
import { createActivity } from '../../support/activities';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const school = await createSchool(backend);
const { admin, teacher, otherTeacher: leader, parent, studentId, classmateId } = school;

const TUESDAY = { weekday: 2, start: '14:00', end: '15:30', room: 'Hall' };
const FRIDAY = { weekday: 5, start: '13:00', end: '14:00' };

test('an activity with only a name, a leader and a schedule keeps the schedule text', async () => {
    const input = { name: 'Drama', leaderId: teacher.staffId, schedule: 'Tuesdays after lesson 6' };
    const { status, body } = await admin.post('/activities', input);
    expect(status).toBe(201);
    expect(body).toMatchObject({ ...input, schoolId: school.schoolId, meetings: [] });
});

test('renaming an activity keeps its schedule text', async () => {
    const activityId = await createActivity(backend, school, { schedule: 'By arrangement' });
    const { body } = await leader.patch(`/activities/${activityId}`, { name: 'Chamber choir' });
    expect(body.schedule).toBe('By arrangement');
});

test('meetings supply the schedule text in weekday order', async () => {
    const { body } = await teacher.post('/activities', {
        name: 'Chess',
        meetings: [FRIDAY, TUESDAY],
    });
    expect(body.schedule).toBe('Tue 14:00–15:30 · Hall; Fri 13:00–14:00');
});

test('a teacher leads the activity they create', async () => {
    const { body } = await teacher.post('/activities', { name: 'Chess' });
    expect(body.leaderId).toBe(teacher.staffId);
});

test('a parent cannot create an activity', async () => {
    expect((await parent.post('/activities', { name: 'Chess' })).status).toBe(403);
});

test('a meeting that ends before it starts is refused', async () => {
    const { body } = await teacher.post('/activities', {
        name: 'Chess',
        meetings: [{ ...TUESDAY, end: '13:00' }],
    });
    expect(body).toMatchObject({ code: 'end_before_start', field: 'meetings.0.end' });
});

test('a leader from another school is refused', async () => {
    const { status } = await admin.post('/activities', {
        name: 'Chess',
        leaderId: school.foreignAdmin.staffId,
    });
    expect(status).toBe(404);
});

test('an activity with members cannot be deleted', async () => {
    const activityId = await createActivity(backend, school);
    await leader.post('/activity-members', { activityId, studentId });
    expect((await leader.delete(`/activities/${activityId}`)).body.code).toBe('in_use');
});

test('archiving finishes the memberships and removes the requests', async () => {
    const activityId = await createActivity(backend, school);
    await leader.post('/activity-members', { activityId, studentId: classmateId });
    await parent.post('/activity-members', { activityId, studentId, status: 'requested' });

    await leader.patch(`/activities/${activityId}`, { archived: true });

    const { body } = await leader.get(`/activity-members?activityId=${activityId}`);
    expect(body.items).toMatchObject([{ studentId: classmateId, status: 'finished' }]);
});

test('member counts are null for a teacher who does not lead the activity', async () => {
    const activityId = await createActivity(backend, school);
    await leader.post('/activity-members', { activityId, studentId });
    const getMemberCount = async (user) =>
        (await user.get('/activities')).body.items.find(({ id }) => id === activityId).memberCount;

    expect(await getMemberCount(leader)).toBe(1);
    expect(await getMemberCount(teacher)).toBeNull();
});

test('a parent reads nothing under another family’s student id', async () => {
    await createActivity(backend, school);
    expect((await parent.get(`/student-activities?studentId=${classmateId}`)).body.items).toEqual(
        [],
    );
});
