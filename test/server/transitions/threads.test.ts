import { beforeEach, describe, expect, test } from 'vitest';
import { createAbsence } from '../../support/absences';
import { issueCode } from '../../support/accounts';
import {
    createSchoolWithThread,
    listMessages,
    postMessage,
    startConversation,
} from '../../support/messages';
import { listNotifications } from '../../support/notifications';
import { addGuardianship, createUser } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();

let school;

beforeEach(async () => {
    school = await createSchoolWithThread(backend);
    await postMessage(school.parent, school.conversationId, 'Ana is ill.');
});

function getConversation(user, conversationId = school.conversationId) {
    return user.get(`/conversations/${conversationId}`);
}

function unlinkClassTeacher() {
    return school.admin.delete(`/staff/${school.classTeacher.staffId}/login`);
}

async function linkLogin(user, invite) {
    const code = await issueCode(school.admin, invite);
    expect((await user.post('/account/add-code', { code })).status).toBe(200);
}

function linkClassTeacher(user) {
    return linkLogin(user, { role: 'teacher', staffId: school.classTeacher.staffId });
}

async function sendExcuse(date) {
    const { body } = await school.parent.post('/excuses', {
        studentId: school.studentId,
        subject: 'Excuse',
        body: 'Dentist',
        fromDate: date,
        toDate: date,
    });
    return body.conversationId;
}

describe("when a teacher's record gets another login", () => {
    test('an admin who takes the record over cannot read its threads', async () => {
        await unlinkClassTeacher();
        await linkClassTeacher(school.admin);

        expect((await getConversation(school.admin)).status).toBe(404);
    });

    test("the threads of the teacher's deleted account stay hidden", async () => {
        const { classTeacher, admin } = school;
        await classTeacher.delete('/account', { password: classTeacher.password });
        await linkClassTeacher(admin);

        expect((await getConversation(admin)).status).toBe(404);
    });

    test('the family still sees the previous login as the participant', async () => {
        await unlinkClassTeacher();
        await linkClassTeacher(school.admin);

        expect((await getConversation(school.parent)).body).toMatchObject({
            isClosed: true,
            participantIds: [school.classTeacher.profileId, school.parent.profileId],
        });
    });

    test('the previous login gets its threads back when it is linked again', async () => {
        await unlinkClassTeacher();
        await linkClassTeacher(school.classTeacher);

        expect((await getConversation(school.classTeacher)).body.isClosed).toBe(false);
    });

    test("an unlinked teacher does not keep a thread by being that student's guardian", async () => {
        await addGuardianship(backend, school.classTeacher, school.studentId);
        await unlinkClassTeacher();

        expect((await getConversation(school.classTeacher)).status).toBe(404);
    });

    test('an admin who takes the record over does not join a pending excuse', async () => {
        const conversationId = await sendExcuse(school.today);
        await unlinkClassTeacher();
        await linkClassTeacher(school.admin);

        expect((await getConversation(school.admin, conversationId)).status).toBe(404);
    });

    test('an admin does not get a waiting excuse by passing the class on and taking it back', async () => {
        const { admin, classId, classTeacher, otherTeacher, today } = school;
        await unlinkClassTeacher();
        const conversationId = await sendExcuse(today);
        await linkClassTeacher(admin);

        await admin.patch(`/classes/${classId}`, { classTeacherId: otherTeacher.staffId });
        await admin.patch(`/classes/${classId}`, { classTeacherId: classTeacher.staffId });

        expect((await getConversation(admin, conversationId)).status).toBe(404);
    });

    test("a class teacher's new login joins the thread of a pending excuse", async () => {
        const newLogin = await createUser(backend, 'Jelena Ilić');
        const conversationId = await sendExcuse(school.today);
        await unlinkClassTeacher();
        await linkClassTeacher(newLogin);

        expect(await listMessages(newLogin, conversationId)).toMatchObject([{ body: 'Dentist' }]);
    });
});

describe('a thread that waits for a teacher without a login', () => {
    let conversationId;

    beforeEach(async () => {
        const { parent, studentId, classTeacher } = school;
        await unlinkClassTeacher();
        conversationId = (await startConversation(parent, studentId, classTeacher.staffId)).body.id;
        await postMessage(parent, conversationId, 'Please call me.');
        await linkClassTeacher(school.admin);
    });

    test("is hidden from an admin who redeems the teacher's code", async () => {
        expect((await getConversation(school.admin, conversationId)).status).toBe(404);
    });

    test('stays hidden when that admin links the record a second time', async () => {
        await unlinkClassTeacher();
        await linkClassTeacher(school.admin);

        expect((await getConversation(school.admin, conversationId)).status).toBe(404);
    });

    test('is closed for the family while the admin holds the record', async () => {
        expect((await getConversation(school.parent, conversationId)).body.isClosed).toBe(true);
    });

    test("reaches the record's next login, which may administer another school", async () => {
        await unlinkClassTeacher();
        await linkClassTeacher(school.foreignAdmin);

        expect(await listMessages(school.foreignAdmin, conversationId)).toMatchObject([
            { body: 'Please call me.' },
        ]);
    });
});

describe('an admin who is also a teacher', () => {
    let staffId;

    function setClassTeacher(classTeacherId) {
        return school.admin.patch(`/classes/${school.classId}`, { classTeacherId });
    }

    beforeEach(async () => {
        const { admin } = school;
        staffId = (await admin.post('/staff', { fullName: admin.fullName, role: 'teacher' })).body
            .id;
        await linkLogin(admin, { role: 'teacher', staffId });
    });

    test('does not join a pending excuse by becoming the class teacher', async () => {
        const conversationId = await sendExcuse(school.today);

        await setClassTeacher(staffId);

        expect((await getConversation(school.admin, conversationId)).status).toBe(404);
    });

    test('reads an excuse that is sent to them as the class teacher', async () => {
        await setClassTeacher(staffId);

        const conversationId = await sendExcuse(school.today);

        expect(await listMessages(school.admin, conversationId)).toMatchObject([
            { body: 'Dentist' },
        ]);
    });

    test('gets their own pending excuse back with the class', async () => {
        await setClassTeacher(staffId);
        const conversationId = await sendExcuse(school.today);
        await setClassTeacher(school.otherTeacher.staffId);

        await setClassTeacher(staffId);

        expect((await getConversation(school.admin, conversationId)).status).toBe(200);
    });
});

test("a student record's new login does not get the previous login's threads", async () => {
    const { admin, student, studentId, teacher } = school;
    const { body: conversation } = await startConversation(student, studentId, teacher.staffId);
    await admin.delete(`/students/${studentId}/login`);
    await linkLogin(admin, { role: 'student', studentId });

    expect((await getConversation(admin, conversation.id)).status).toBe(404);
});

describe.each([
    [
        'the student moves to another class',
        () => school.admin.patch(`/students/${school.studentId}`, { classId: school.otherClassId }),
    ],
    ['the student leaves', () => school.admin.post(`/students/${school.studentId}/leave`)],
    [
        'the class gets another class teacher',
        () =>
            school.admin.patch(`/classes/${school.classId}`, {
                classTeacherId: school.otherTeacher.staffId,
            }),
    ],
])('after %s', (_change, applyChange) => {
    beforeEach(async () => {
        await applyChange();
    });

    test.each(['parent', 'classTeacher'])('the %s cannot add to their thread', async (actor) => {
        const { body } = await postMessage(school[actor], school.conversationId, 'Hello');

        expect(body.code).toBe('conversation_closed');
    });

    test('the thread stays readable and is marked as closed', async () => {
        expect((await getConversation(school.classTeacher)).body).toMatchObject({
            isClosed: true,
            lastMessage: { preview: 'Ana is ill.' },
        });
    });
});

test("a student who renames their login still writes under the school's name for them", async () => {
    const { student, studentId, teacher } = school;
    await student.patch('/account', { fullName: 'Milica Kovač' });
    const { body: conversation } = await startConversation(student, studentId, teacher.staffId);
    await postMessage(student, conversation.id, 'Ana stays at home today.');

    const { participants } = (await getConversation(teacher, conversation.id)).body;
    expect(participants).toContainEqual(
        expect.objectContaining({ role: 'student', fullName: 'Ana Kovač' }),
    );
    expect(await listNotifications(teacher)).toMatchObject([
        { params: { senderName: 'Ana Kovač' } },
    ]);
});

test('a new class teacher joins the thread of an excuse whose absence becomes pending again', async () => {
    const { admin, classTeacher, otherTeacher, classId, year } = school;
    const absenceId = await createAbsence(school, { date: year.startDate });
    const conversationId = await sendExcuse(year.startDate);
    await classTeacher.patch(`/absences/${absenceId}`, { status: 'unexcused' });
    await admin.patch(`/classes/${classId}`, { classTeacherId: otherTeacher.staffId });

    await admin.patch(`/absences/${absenceId}`, { status: 'pending' });

    expect(await listMessages(otherTeacher, conversationId)).toMatchObject([{ body: 'Dentist' }]);
});

test("a former class teacher loses an excuse's thread when the new one joins it", async () => {
    const { admin, classTeacher, otherTeacher, classId, today } = school;
    const conversationId = await sendExcuse(today);

    await admin.patch(`/classes/${classId}`, { classTeacherId: otherTeacher.staffId });

    expect((await getConversation(classTeacher, conversationId)).status).toBe(404);
    expect(await listNotifications(classTeacher)).toMatchObject([
        { targetId: school.conversationId },
    ]);
});

test('an excuse sent while the class teacher is being replaced reaches the new one', async () => {
    const { database } = backend;
    const { otherTeacher, classId, today } = school;
    const client = await database.pool.connect();
    await client.query('begin');
    await client.query('update classes set class_teacher_id = $2 where id = $1', [
        classId,
        otherTeacher.staffId,
    ]);

    const pendingExcuse = sendExcuse(today);
    try {
        await expect
            .poll(() =>
                database.queryRows(
                    "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'",
                    [database.name],
                ),
            )
            .toHaveLength(1);
    } finally {
        await client.query('commit');
        client.release();
    }

    expect((await getConversation(otherTeacher, await pendingExcuse)).status).toBe(200);
});
