import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createCredentials, issueCode, readMailbox, readMailedCode } from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();
const { queryRows, insertRow } = backend.database;
const guest = createApiClient(backend.url);

let school;
let admin;
let parentInvite;

beforeEach(async () => {
    school = await createSchool(backend);
    admin = school.admin;
    parentInvite = { role: 'parent', studentId: school.studentId };
});

function redeemCode(code, fields = {}) {
    return guest.post('/auth/redeem-code', { code, ...createCredentials(), ...fields });
}

async function inviteTeacher() {
    const staffId = await insertRow('staff', {
        schoolId: school.schoolId,
        fullName: 'Tanja Marić',
        role: 'teacher',
    });
    return { staffId, code: await issueCode(admin, { role: 'teacher', staffId }) };
}

describe('issuing a code', () => {
    test('answers with the code, which is never stored or listed', async () => {
        const { status, body } = await admin.post('/invite-codes', parentInvite);

        const { code, ...invite } = body;
        expect(status).toBe(201);
        expect(code).toMatch(/^[2-9AC-HJKMNPQRTUWXY]{8}$/);
        expect((await admin.get('/invite-codes')).body.items).toEqual([
            { ...invite, expiresAt: expect.any(String) },
        ]);
        expect(JSON.stringify(await queryRows('select i::text from invite_codes i'))).not.toContain(
            code,
        );
    });

    test.each([
        ['classTeacher', 403],
        ['parent', 403],
        ['foreignAdmin', 404],
    ])('as %s answers %i', async (actor, expectedStatus) => {
        expect((await school[actor].post('/invite-codes', parentInvite)).status).toBe(
            expectedStatus,
        );
    });

    test("for a second guardian keeps the first guardian's code", async () => {
        const firstCode = await issueCode(admin, parentInvite);
        await issueCode(admin, parentInvite);

        expect((await redeemCode(firstCode)).status).toBe(200);
    });

    test('again for one student revokes the earlier code', async () => {
        const invite = { role: 'student', studentId: school.classmateId };
        const firstCode = await issueCode(admin, invite);
        const secondCode = await issueCode(admin, invite);

        expect((await redeemCode(firstCode)).status).toBe(422);
        expect((await redeemCode(secondCode)).status).toBe(200);
    });

    test('is refused for a student who has a login', async () => {
        const { body } = await admin.post('/invite-codes', {
            role: 'student',
            studentId: school.studentId,
        });

        expect(body.code).toBe('invitee_has_login');
    });

    test("is refused for a role other than the staff member's", async () => {
        const { staffId } = await inviteTeacher();

        const { body } = await admin.post('/invite-codes', { role: 'admin', staffId });

        expect(body).toMatchObject({ code: 'invalid_value', field: 'role' });
    });
});

describe('a code stops working', () => {
    test('when it is revoked', async () => {
        const { body: invite } = await admin.post('/invite-codes', parentInvite);

        await admin.delete(`/invite-codes/${invite.id}`);

        expect((await redeemCode(invite.code)).body.code).toBe('invalid_code');
    });

    test.each([{ retired: true }, { role: 'admin' }])(
        'when its staff record changes to %o',
        async (patch) => {
            const { staffId, code } = await inviteTeacher();

            await admin.patch(`/staff/${staffId}`, patch);

            expect((await redeemCode(code)).body.code).toBe('invalid_code');
        },
    );

    test('when the address it was mailed to is corrected', async () => {
        const { email } = createCredentials();
        const { body: contact } = await admin.post('/guardian-contacts', {
            studentId: school.studentId,
            fullName: 'Ivan Kovač',
            email,
        });
        await admin.post('/invite-codes/mail', {
            invites: [{ ...parentInvite, contactId: contact.id, email }],
        });
        const code = await readMailedCode(backend, email);

        await admin.patch(`/guardian-contacts/${contact.id}`, { email: 'correct@example.org' });

        expect((await redeemCode(code)).body.code).toBe('invalid_code');
    });

    test("when the staff member's address is corrected", async () => {
        const { email } = createCredentials();
        const { staffId } = await inviteTeacher();
        await admin.post('/invite-codes/mail', { invites: [{ role: 'teacher', staffId, email }] });
        const code = await readMailedCode(backend, email);

        await admin.put(`/staff-contacts/${staffId}`, { email: 'correct@example.org' });

        expect((await redeemCode(code)).body.code).toBe('invalid_code');
    });
});

describe('a mailed code', () => {
    async function mailInvite(headers?) {
        const { email } = createCredentials();
        await admin.post('/invite-codes/mail', { invites: [{ ...parentInvite, email }] }, headers);
        return { email, code: await readMailedCode(backend, email) };
    }

    test('confirms the address it was mailed to', async () => {
        const { email, code } = await mailInvite();

        expect((await redeemCode(code, { email })).body.account.emailConfirmed).toBe(true);
    });

    test('is sent again after the mail server fails', async () => {
        const pushSpy = vi.spyOn(backend.sentMail, 'push').mockImplementationOnce(() => {
            throw new Error('SMTP connection refused');
        });

        const { code } = await mailInvite();

        expect(pushSpy).toHaveBeenCalledTimes(2);
        expect((await redeemCode(code)).status).toBe(200);
    });

    test('does not confirm another address', async () => {
        const { code } = await mailInvite();

        expect((await redeemCode(code)).body.account.emailConfirmed).toBe(false);
    });

    test('comes with a link that fills in the form', async () => {
        const { email, code } = await mailInvite({ 'Accept-Language': 'sr-Cyrl' });

        const [mail] = await readMailbox(backend, email);
        expect(mail.text).toContain(
            `„Имам код“:\nhttp://localhost/app/sign-in?code=${code.replace('-', '')}`,
        );
    });
});

describe('printing slips', () => {
    test('puts four on a page', async () => {
        const { status, body } = await admin.post('/invite-codes/slips', {
            invites: Array(9).fill(parentInvite),
        });

        expect(status).toBe(201);
        expect(body.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
    });

    test('revokes the codes that they replace', async () => {
        const { body: invite } = await admin.post('/invite-codes', parentInvite);

        await admin.post('/invite-codes/slips', {
            invites: [{ ...parentInvite, replacesId: invite.id }],
        });

        expect((await redeemCode(invite.code)).body.code).toBe('invalid_code');
    });

    test('issues nothing when one invite is refused', async () => {
        const invites = [parentInvite, { role: 'student', studentId: school.studentId }];

        expect((await admin.post('/invite-codes/slips', { invites })).status).toBe(422);
        expect((await admin.get('/invite-codes')).body.items).toEqual([]);
    });
});

test.each([
    ['29 days', 1],
    ['31 days', 0],
])('%s after its expiry, the cleanup job leaves %i invite', async (age, expectedCount) => {
    const id = await insertRow('invite_codes', parentInvite);
    await queryRows('update invite_codes set expires_at = now() - $2::interval where id = $1', [
        id,
        age,
    ]);

    await backend.runJob('delete_expired_codes');

    expect((await admin.get('/invite-codes')).body.items).toHaveLength(expectedCount);
});

describeTableAccess(backend, 'invite_codes', {
    createRow: async ({ studentId }) => ({
        id: await insertRow('invite_codes', { role: 'parent', studentId }),
    }),
    select: ['admin'],
    insert: ['admin'],
    delete: ['admin'],
});
