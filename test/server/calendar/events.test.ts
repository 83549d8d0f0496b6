import { expect, test } from 'vitest';
import { addGuardianship, createSchool, createStudent, getToday } from '../../support/school';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socketClient';
import { describeTableAccess, SCHOOL_MEMBERS } from '../../support/tableAccess';

const backend = await startTestServer();
const EVENT = {
    title: 'Meeting',
    start: `${getToday()}T17:00:00.000Z`,
    end: `${getToday()}T18:00:00.000Z`,
};

function postEvent(user, overrides = {}) {
    return user.post('/calendar-events', { ...EVENT, ...overrides });
}

async function fetchTitles(user, filter) {
    return (await user.get(`/calendar-events?${filter}`)).body.items
        .map((event) => event.title)
        .sort();
}

describeTableAccess(backend, 'calendar_events', {
    createRow: async ({ admin }) => ({ id: (await postEvent(admin)).body.id }),
    select: SCHOOL_MEMBERS,
    insert: ['admin'],
    update: ['admin'],
    delete: ['admin'],
});
describeTableAccess(backend, 'calendar_events', {
    createRow: async ({ admin, classId }) => ({
        id: (await postEvent(admin, { classId })).body.id,
    }),
    select: ['admin', 'classTeacher', 'teacher', 'parent', 'student', 'otherParent'],
    insert: ['admin'],
    update: ['admin'],
    delete: ['admin'],
});
describeTableAccess(backend, 'calendar_events', {
    createRow: async ({ student }) => ({ id: (await postEvent(student)).body.id }),
    select: ['student'],
    insert: ['student'],
    update: ['student'],
    delete: ['student'],
});

test('an admin’s event needs only title, start, end and classId', async () => {
    const { admin, classId, schoolId } = await createSchool(backend);
    expect(await postEvent(admin, { classId })).toMatchObject({
        status: 201,
        body: { ...EVENT, classId, schoolId, ownerProfileId: null },
    });
});

test('a parent’s event is a private reminder', async () => {
    const { parent } = await createSchool(backend);
    expect((await postEvent(parent)).body.ownerProfileId).toBe(parent.profileId);
});

test('a teacher cannot add an event', async () => {
    const { teacher } = await createSchool(backend);
    expect((await postEvent(teacher)).status).toBe(403);
});

test('a reminder cannot be published to a class', async () => {
    const { parent, classId } = await createSchool(backend);
    const { body: reminder } = await postEvent(parent);
    expect((await parent.patch(`/calendar-events/${reminder.id}`, { classId })).status).toBe(422);
});

test('a child’s calendar leaves out a sibling’s class', async () => {
    const { admin, parent, studentId, classId, otherClassId } = await createSchool(backend);
    await addGuardianship(backend, parent, await createStudent(backend, otherClassId, 'Vuk Kovač'));
    await postEvent(admin, { title: 'Own class', classId });
    await postEvent(admin, { title: 'Sibling’s class', classId: otherClassId });
    await postEvent(admin, { title: 'School' });
    await postEvent(parent, { title: 'Reminder' });
    expect(await fetchTitles(parent, `studentId=${studentId}`)).toEqual([
        'Own class',
        'Reminder',
        'School',
    ]);
});

test('the school’s calendar leaves out the reminders of an admin who is a parent', async () => {
    const { admin, studentId, schoolId } = await createSchool(backend);
    await addGuardianship(backend, admin, studentId);
    await postEvent(admin, { title: 'School' });
    await postEvent(admin, { title: 'Reminder', ownerProfileId: admin.profileId });
    expect(await fetchTitles(admin, `schoolId=${schoolId}`)).toEqual(['School']);
});

test.each([
    [{ title: ' ' }, 'required'],
    [{ start: '2027-02-30T10:00:00Z' }, 'invalid_date'],
    [{ start: '0001-01-01T10:00:00Z' }, 'invalid_date'],
    [{ start: EVENT.end, end: EVENT.start }, 'event_end_before_start'],
    [{ end: '2199-01-01T10:00:00Z' }, 'event_too_long'],
])('an event with %j is refused with %s', async (overrides, code) => {
    const { admin } = await createSchool(backend);
    expect(await postEvent(admin, overrides)).toMatchObject({ status: 422, body: { code } });
});

test('reminder 501 is refused', async () => {
    const { parent, schoolId } = await createSchool(backend);
    await backend.database.queryRows(
        `insert into calendar_events (school_id, owner_profile_id, title, start_at)
         select $1, $2, 'Reminder', now() from generate_series(1, 500)`,
        [schoolId, parent.profileId],
    );
    expect((await postEvent(parent)).body.code).toBe('too_many_reminders');
});

test('deleting an account deletes its reminders', async () => {
    const { parent } = await createSchool(backend);
    const { body: reminder } = await postEvent(parent);
    await parent.delete('/account', { password: parent.password });
    expect(
        await backend.database.queryRows('select from calendar_events where id = $1', [
            reminder.id,
        ]),
    ).toEqual([]);
});

test('a new school event reaches the open sockets of families', async () => {
    const { admin, parent } = await createSchool(backend);
    const { frames } = await openSocket(backend.url, parent.token);
    await postEvent(admin);
    await expect
        .poll(() => frames)
        .toContainEqual({ type: 'changed', resource: 'calendar-events' });
});
