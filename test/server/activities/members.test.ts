import { addDays } from '@zvono/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createActivity } from '../../support/activities';
import { createSchool, createStudent } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const { insertRow, queryRows } = backend.database;
const school = await createSchool(backend);
const { admin, teacher, otherTeacher: leader, parent, studentId, classmateId, today } = school;

let activityId: string;
beforeEach(async () => {
    activityId = await createActivity(backend, school);
});

function sendJoinRequest() {
    return parent.post('/activity-members', { activityId, studentId, status: 'requested' });
}

function setStatus(user, member, status) {
    return user.patch(`/activity-members/${member.id}`, { status });
}

async function readFamilyActivity() {
    const { body } = await parent.get(`/student-activities?studentId=${studentId}`);
    return body.items.find(({ id }) => id === activityId);
}

async function listAlertKinds(user) {
    const rows = await queryRows(
        "select kind from notifications where profile_id = $1 and category = 'news' and params ->> 'activityId' = $2 order by created_at",
        [user.profileId, activityId],
    );
    return rows.map(({ kind }) => kind);
}

describe('a request to join', () => {
    test('alerts the leader', async () => {
        await sendJoinRequest();
        expect(await listAlertKinds(leader)).toEqual(['activity_requested']);
    });

    test('alerts the admins when the activity has no leader', async () => {
        await admin.patch(`/activities/${activityId}`, { leaderId: null });
        await sendJoinRequest();
        expect(await listAlertKinds(admin)).toEqual(['activity_requested']);
    });

    test('loses its alert when it is withdrawn', async () => {
        const { body: request } = await sendJoinRequest();
        await parent.delete(`/activity-members/${request.id}`);
        expect(await listAlertKinds(leader)).toEqual([]);
    });

    test('becomes a membership from today when it is accepted', async () => {
        await setStatus(leader, (await sendJoinRequest()).body, 'active');
        expect((await readFamilyActivity()).memberships).toMatchObject([
            { status: 'active', startDate: today },
        ]);
    });

    test.each([
        ['active', 'activity_joined'],
        ['declined', 'activity_declined'],
    ])('alerts the family when it becomes %s', async (status, expectedKind) => {
        await setStatus(leader, (await sendJoinRequest()).body, status);
        expect(await listAlertKinds(parent)).toEqual([expectedKind]);
    });

    test.each(['parent', 'student', 'classTeacher'])(
        'cannot be answered by the %s',
        async (actor) => {
            const { body: request } = await sendJoinRequest();
            expect((await setStatus(school[actor], request, 'active')).status).toBe(403);
        },
    );

    test('cannot be accepted after the school year is closed', async () => {
        const closedSchool = await createSchool(backend);
        const id = await insertRow('activity_members', {
            activityId: await createActivity(backend, closedSchool),
            studentId: closedSchool.studentId,
            status: 'requested',
        });
        await queryRows('update school_years set closed_at = now() where id = $1', [
            closedSchool.yearId,
        ]);
        expect((await setStatus(closedSchool.admin, { id }, 'active')).body.code).toBe(
            'year_closed',
        );
    });

    test('is saved once when sent concurrently', async () => {
        const responses = await Promise.all([sendJoinRequest(), sendJoinRequest()]);
        expect(responses.map(({ body }) => body.code).sort()).toEqual([
            'activity_member_exists',
            undefined,
        ]);
    });

    test('replaces a declined one', async () => {
        await setStatus(leader, (await sendJoinRequest()).body, 'declined');
        await sendJoinRequest();
        expect((await readFamilyActivity()).memberships).toMatchObject([{ status: 'requested' }]);
    });

    test.each([
        [{ acceptsRequests: false }, 'activity_requests_closed'],
        [{ archived: true }, 'activity_archived'],
    ])('is refused after the change %o', async (patch, expectedCode) => {
        await leader.patch(`/activities/${activityId}`, patch);
        expect((await sendJoinRequest()).body.code).toBe(expectedCode);
    });
});

describe('a membership', () => {
    test('cannot be created by the family', async () => {
        expect((await parent.post('/activity-members', { activityId, studentId })).status).toBe(
            403,
        );
    });

    test('is listed under the class of the teacher who added it', async () => {
        const { body: member } = await teacher.post('/activity-members', { activityId, studentId });
        const { body } = await teacher.get(`/activity-members?classId=${school.classId}`);
        expect(body.items).toContainEqual(member);
    });

    test('cannot be created by a teacher for a student of another class', async () => {
        const otherStudentId = await createStudent(backend, school.otherClassId, 'Vuk Zec');
        const { status } = await teacher.post('/activity-members', {
            activityId,
            studentId: otherStudentId,
        });
        expect(status).toBe(403);
    });

    test('cannot be created for a student of another school', async () => {
        const foreignSchool = await createSchool(backend);
        const { status } = await leader.post('/activity-members', {
            activityId,
            studentId: foreignSchool.studentId,
        });
        expect(status).toBe(404);
    });

    test('is not duplicated by a batch that includes the member', async () => {
        await leader.post('/activity-members', { activityId, studentId });
        const { body } = await leader.post('/activity-members/batch', {
            activityId,
            studentIds: [studentId, classmateId],
        });
        expect(body.items).toMatchObject([{ studentId: classmateId }]);
    });

    test('cannot become active again once finished', async () => {
        const { body: member } = await leader.post('/activity-members', { activityId, studentId });
        await setStatus(leader, member, 'finished');
        expect((await setStatus(leader, member, 'active')).body.code).toBe(
            'activity_status_changed',
        );
    });

    test('of a closed year cannot be deleted', async () => {
        const id = await insertRow('activity_members', {
            activityId,
            studentId,
            classId: school.previousClassId,
            status: 'finished',
        });
        expect((await leader.delete(`/activity-members/${id}`)).body.code).toBe('year_closed');
    });

    test.each([
        ['promoted', 'finished'],
        ['left', 'finished'],
        ['moved', 'active'],
    ])('of a student whose enrolment ends as %s is %s', async (endReason, expectedStatus) => {
        const newStudentId = await createStudent(backend, school.classId, 'Iva Tomić');
        await leader.post('/activity-members', { activityId, studentId: newStudentId });

        await queryRows(
            'update enrolments set end_date = $2, end_reason = $3 where student_id = $1',
            [newStudentId, today, endReason],
        );

        const { body } = await admin.get(`/activity-members?studentId=${newStudentId}`);
        expect(body.items).toMatchObject([{ status: expectedStatus }]);
    });
});

describe('a leader', () => {
    test('reads only the name and class of a member', async () => {
        const { body: member } = await leader.post('/activity-members', { activityId, studentId });
        const { body } = await leader.get(`/activity-roster?activityId=${activityId}`);
        expect(body.items).toEqual([{ ...member, fullName: 'Ana Kovač', className: 'II-3' }]);
    });

    test('reads only the name and class of a candidate', async () => {
        const { body } = await leader.get(`/activity-candidates?activityId=${activityId}`);
        expect(body.items).toContainEqual({
            id: studentId,
            fullName: 'Ana Kovač',
            className: 'II-3',
        });
    });

    test('cannot read the student record of a member', async () => {
        await leader.post('/activity-members', { activityId, studentId });
        const { body } = await leader.get('/students');
        expect(body.items.map(({ id }) => id)).not.toContain(studentId);
    });
});

describe.each(['/activity-roster', '/activity-candidates'])('%s', (path) => {
    test.each(['parent', 'teacher', 'foreignAdmin'])('is empty for the %s', async (actor) => {
        await leader.post('/activity-members', { activityId, studentId });
        expect((await school[actor].get(`${path}?activityId=${activityId}`)).body.items).toEqual(
            [],
        );
    });
});

describe('a note', () => {
    function insertFinishedMembership(endDate: string) {
        const startDate = addDays(endDate, -15);
        return insertRow('activity_members', {
            activityId,
            studentId,
            status: 'finished',
            startDate,
            endDate,
        });
    }

    test('alerts the families of members only', async () => {
        await insertRow('activity_members', { activityId, studentId });
        await leader.post('/activity-notes', { activityId, title: 'Concert' });
        expect(await listAlertKinds(parent)).toContain('activity_note');
        expect(await listAlertKinds(school.otherParent)).toEqual([]);
    });

    test('is hidden from a family that has only asked to join', async () => {
        await sendJoinRequest();
        await insertRow('activity_notes', { activityId, title: 'Concert' });
        expect((await readFamilyActivity()).notes).toEqual([]);
    });

    test('is hidden from a former member when it was posted later', async () => {
        await insertFinishedMembership(addDays(today, -5));
        await insertRow('activity_notes', {
            activityId,
            title: 'Earlier',
            createdAt: addDays(today, -10),
        });
        await insertRow('activity_notes', { activityId, title: 'Later' });
        expect((await readFamilyActivity()).notes).toMatchObject([{ title: 'Earlier' }]);
    });

    test("is shown to a former member until the school's midnight after their last day", async () => {
        const endDate = addDays(today, -5);
        await insertFinishedMembership(endDate);
        await backend.database.queryRows(
            `insert into activity_notes (activity_id, title, created_at)
             select $1, clock_time, ($2::date + clock_time::interval) at time zone 'Europe/Sarajevo'
             from unnest(array['23:59:59', '24:00:00']) clock_time`,
            [activityId, endDate],
        );
        expect((await readFamilyActivity()).notes).toMatchObject([{ title: '23:59:59' }]);
    });

    test('is shown to a former member who has joined again', async () => {
        await insertFinishedMembership(addDays(today, -5));
        await insertRow('activity_members', { activityId, studentId });
        await insertRow('activity_notes', { activityId, title: 'Concert' });
        expect((await readFamilyActivity()).notes).toMatchObject([{ title: 'Concert' }]);
    });
});
