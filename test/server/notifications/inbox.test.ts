import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPool } from '../../../server/src/db/pool';
import { createLogger } from '../../../server/src/logger';
import { createAbsence } from '../../support/absences';
import { fillInbox, listNotifications, postGrade } from '../../support/notifications';
import { addGuardianship, createSchool, type TestSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { openSocket } from '../../support/socketClient';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();
const { queryRows } = backend.database;
let school: TestSchool;

const CREATE_ALERT = `select create_alerts(array[
    ($1::uuid, $2::uuid, $3::uuid, 'news', 'unknown_kind', 'news', $4::uuid, $5::jsonb)::alert
])`;

beforeEach(async () => {
    school = await createSchool(backend);
});

async function ageInbox(interval: string) {
    await queryRows(
        'update notifications set created_at = created_at - $2::interval where school_id = $1',
        [school.schoolId, interval],
    );
}

describeTableAccess(backend, 'notifications', {
    async createRow(accessSchool) {
        await postGrade(accessSchool);
        return { profile_id: accessSchool.parent.profileId };
    },
    select: ['parent'],
    update: ['parent'],
    delete: ['parent'],
});

describe('reading', () => {
    test('an item names its target, child and membership', async () => {
        const { parent, studentId } = school;
        const { body: grade } = await postGrade(school);
        const [membership] = (await parent.get('/account')).body.memberships;
        expect(await listNotifications(parent)).toMatchObject([
            {
                profileId: parent.profileId,
                membershipId: membership.id,
                studentId,
                category: 'grades',
                title: 'New grade',
                body: expect.stringContaining('Ana Kovač'),
                targetType: 'grade',
                targetId: grade.id,
                read: false,
            },
        ]);
    });

    test.each([
        ['sr-Cyrl', 'Нови изостанак'],
        ['sr-Latn', 'Novi izostanak'],
    ])('an item is worded in %s', async (language, title) => {
        await createAbsence(school);
        const { body } = await school.parent.get('/notifications', { 'Accept-Language': language });
        expect(body.items).toMatchObject([{ title }]);
    });

    test('pages return each of 70 simultaneous items once', async () => {
        await fillInbox(backend, school, 70);
        const pages = [(await school.parent.get('/notifications')).body];
        while (pages.at(-1).next)
            pages.push(
                (await school.parent.get(`/notifications?cursor=${pages.at(-1).next}`)).body,
            );
        expect(pages.map(({ items }) => items.length)).toEqual([30, 30, 10]);
        expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(70);
    });

    test.each(['cursor=x', 'cursor=2027-01-01T00:00:00Z_x', 'category=other', 'unread=maybe'])(
        '%s is refused',
        async (query) => {
            expect((await school.parent.get(`/notifications?${query}`)).status).toBe(422);
        },
    );

    test('the category filter', async () => {
        await postGrade(school);
        await createAbsence(school);
        expect(await listNotifications(school.parent, 'category=grades')).toMatchObject([
            { category: 'grades' },
        ]);
    });

    test('a read item leaves the unread filter and the count', async () => {
        const { parent } = school;
        await fillInbox(backend, school, 2);
        const [first, second] = await listNotifications(parent);
        await parent.patch(`/notifications/${first.id}`, { read: true });
        expect(await listNotifications(parent, 'unread=true')).toEqual([second]);
        expect((await parent.get('/unread-notification-counts')).body.items).toEqual([
            { membershipId: second.membershipId, unreadCount: 1 },
        ]);
    });

    test('a read item keeps its position in the list', async () => {
        const { parent } = school;
        for (const value of [3, 4, 5]) await postGrade(school, value);
        const [first, second, third] = await listNotifications(parent);
        await parent.patch(`/notifications/${second.id}`, { read: true });
        expect(await listNotifications(parent)).toEqual([first, { ...second, read: true }, third]);
    });

    test('marking all as read changes only the caller’s inbox', async () => {
        await fillInbox(backend, school, 3);
        await school.parent.post('/notifications/read-all');
        expect(await listNotifications(school.parent, 'unread=true')).toEqual([]);
        expect(await listNotifications(school.student, 'unread=true')).toHaveLength(3);
    });
});

describe('a toggle that is off', () => {
    beforeEach(async () => {
        await school.parent.patch('/account', { pushEnabled: { grades: false } });
    });

    test('silences only that category of that login', async () => {
        await postGrade(school);
        await createAbsence(school);
        expect(await listNotifications(school.parent)).toMatchObject([{ category: 'absences' }]);
        expect(await listNotifications(school.student)).toHaveLength(2);
    });

    test('still lets open screens update', async () => {
        const { socket, frames } = await openSocket(backend.url, school.parent.token);
        await postGrade(school);
        await expect.poll(() => frames).toContainEqual({ type: 'changed', resource: 'grades' });
        socket.close();
    });
});

describe('collapsing', () => {
    test('a second alert within 60 s rewords the first', async () => {
        const id = await createAbsence(school);
        const [first] = await listNotifications(school.parent);
        await school.classTeacher.patch(`/absences/${id}`, { status: 'excused' });
        expect(await listNotifications(school.parent)).toMatchObject([
            { id: first.id, title: 'Absence excused' },
        ]);
    });

    test('a second alert after 60 s is a new item', async () => {
        const id = await createAbsence(school);
        await ageInbox('61 seconds');
        await school.classTeacher.patch(`/absences/${id}`, { status: 'excused' });
        expect(await listNotifications(school.parent)).toHaveLength(2);
    });

    test('twenty concurrent callers leave one item', async () => {
        const pool = createPool({
            databaseUrl: backend.database.url,
            size: 20,
            logger: createLogger('silent'),
        });
        const clients = await Promise.all(Array.from({ length: 20 }, () => pool.connect()));
        const params = [school.schoolId, school.studentId, null, randomUUID(), '{}'];
        // The sleep keeps each transaction open while the others start.
        await Promise.all(
            clients.map((client) =>
                client
                    .query(`${CREATE_ALERT}, pg_sleep(0.03)`, params)
                    .finally(() => client.release()),
            ),
        );
        await pool.end();
        expect(await listNotifications(school.parent)).toHaveLength(1);
    });
});

describe('memberships', () => {
    test.each(['parent', 'teacher'])(
        'a teacher who is also the parent is alerted as the %s named in params',
        async (role) => {
            const { teacher, schoolId, studentId } = school;
            await addGuardianship(backend, teacher, studentId);
            await queryRows(CREATE_ALERT, [
                schoolId,
                studentId,
                teacher.profileId,
                randomUUID(),
                { role },
            ]);
            const { memberships } = (await teacher.get('/account')).body;
            expect(await listNotifications(teacher)).toMatchObject([
                { membershipId: memberships.find((membership) => membership.role === role).id },
            ]);
        },
    );

    test.each([
        ['parent', 'delete from guardianships where parent_profile_id = $1'],
        ['student', 'update students set profile_id = null where profile_id = $1'],
        ['teacher', 'update staff set retired_at = now() where profile_id = $1'],
    ])('a %s who loses access loses the alerts too', async (actor, revokeAccess) => {
        const user = school[actor];
        await queryRows(CREATE_ALERT, [
            school.schoolId,
            school.studentId,
            user.profileId,
            randomUUID(),
            '{}',
        ]);
        expect(await listNotifications(user)).toHaveLength(1);
        await queryRows(revokeAccess, [user.profileId]);
        expect(await listNotifications(user)).toEqual([]);
    });

    test.each(['parent', 'student', 'teacher'])(
        "a deleted %s's alerts are deleted",
        async (actor) => {
            const { profileId } = school[actor];
            const listRows = () =>
                queryRows('select from notifications where profile_id = $1', [profileId]);
            await queryRows(CREATE_ALERT, [
                school.schoolId,
                school.studentId,
                profileId,
                randomUUID(),
                '{}',
            ]);
            expect(await listRows()).toHaveLength(1);
            await queryRows('delete from profiles where id = $1', [profileId]);
            expect(await listRows()).toEqual([]);
        },
    );
});

test('the cleanup job deletes only items older than 180 days', async () => {
    await createAbsence(school);
    await ageInbox('2 days');
    await postGrade(school);
    await ageInbox('179 days');
    await backend.runJob('delete_old_notifications');
    expect(await listNotifications(school.parent)).toMatchObject([{ category: 'grades' }]);
});

test('without a gateway no device token is stored', async () => {
    const response = await school.parent.put('/push-token', { platform: 'ios', token: 'device' });
    expect(response.body).toEqual({ hasGateway: false });
    expect(await queryRows('select from push_tokens')).toEqual([]);
});
