import { describe, expect, test } from 'vitest';
import {
    createCredentials,
    issueCode,
    markEmailConfirmed,
    readMailedCode,
} from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { createSchool, createUser } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const guest = createApiClient(backend.url);

async function createInvitedSchool() {
    const school = await createSchool(backend);
    const code = await issueCode(school.admin, { role: 'parent', studentId: school.studentId });
    return { ...school, code };
}

function redeemCode(code, fields = {}) {
    return guest.post('/auth/redeem-code', { code, ...createCredentials(), ...fields });
}

function listStudentIds(account) {
    return account.memberships.map(({ studentId }) => studentId);
}

describe('redeeming a code', () => {
    test('creates a signed-in login that is linked to the student', async () => {
        const { code, studentId } = await createInvitedSchool();

        const { body } = await redeemCode(code, { fullName: 'Ivan Kovač' });

        expect((await createApiClient(backend.url, body.token).get('/account')).body).toMatchObject(
            {
                fullName: 'Ivan Kovač',
                emailConfirmed: false,
                memberships: [{ role: 'parent', studentId }],
            },
        );
    });

    test("names a student's login after the student", async () => {
        const { admin, classmateId } = await createSchool(backend);

        const { body } = await redeemCode(
            await issueCode(admin, { role: 'student', studentId: classmateId }),
        );

        expect(body.account).toMatchObject({
            fullName: 'Luka Babić',
            memberships: [{ role: 'student' }],
        });
    });

    test('twenty times at once has one winner and creates one login', async () => {
        const { code } = await createInvitedSchool();
        const fullName = 'Concurrent Parent';

        const responses = await Promise.all(
            Array.from({ length: 20 }, () => redeemCode(code, { fullName })),
        );

        const refusals = responses.filter(({ status }) => status !== 200);
        expect(refusals.map(({ body }) => body.message)).toEqual(
            Array(19).fill('Code invalid or expired'),
        );
        expect(
            await backend.database.queryRows('select from profiles where full_name = $1', [
                fullName,
            ]),
        ).toHaveLength(1);
    });

    test.each([
        ['13 days 23 hours', 200],
        ['14 days', 422],
    ])('after %s answers %i', async (age, expectedStatus) => {
        const { code, studentId } = await createInvitedSchool();
        await backend.database.queryRows(
            'update invite_codes set expires_at = expires_at - $2::interval where student_id = $1',
            [studentId, age],
        );

        expect((await redeemCode(code)).status).toBe(expectedStatus);
    });

    test('with an existing address and its password adds the link to that login', async () => {
        const { code, otherParent, studentId, classmateId } = await createInvitedSchool();

        const { body } = await redeemCode(code, {
            email: otherParent.email,
            password: otherParent.password,
        });

        expect(listStudentIds(body.account)).toEqual([studentId, classmateId]);
    });

    test('with a wrong password leaves the code unused', async () => {
        const { code, otherParent } = await createInvitedSchool();

        const refusal = await redeemCode(code, { email: otherParent.email });

        expect(refusal.body.code).toBe('existing_password_required');
        expect((await redeemCode(code)).status).toBe(200);
    });

    test('refuses a short password', async () => {
        const { code } = await createInvitedSchool();

        const { body } = await redeemCode(code, { password: '1234567' });

        expect(body).toMatchObject({ code: 'password_too_short', field: 'password' });
    });

    test('that is invalid does not reveal whether the address has an account', async () => {
        const { email } = await createUser(backend, 'Milica Kovač');

        expect((await redeemCode('AAAAAAAA', { email })).body).toEqual(
            (await redeemCode('AAAAAAAA')).body,
        );
    });
});

describe('adding a code', () => {
    test('links the signed-in login', async () => {
        const { code, teacher, studentId } = await createInvitedSchool();

        const { body } = await teacher.post('/account/add-code', { code });

        expect(body.account.memberships).toMatchObject([
            { role: 'teacher' },
            { id: body.membershipId, role: 'parent', studentId },
        ]);
    });

    test("refuses a student their own guardian's code and leaves it unused", async () => {
        const { code, student } = await createInvitedSchool();

        const refusal = await student.post('/account/add-code', { code });

        expect(refusal.body.code).toBe('already_linked');
        expect((await redeemCode(code)).status).toBe(200);
    });
});

describe('claiming an address', () => {
    async function claimEmail(code, email) {
        await guest.post('/auth/claim-email', { code, email });
        return redeemCode(code, { email, emailCode: await readMailedCode(backend, email) });
    }

    test("creates a confirmed login with none of the old login's links", async () => {
        const { code, otherParent, studentId } = await createInvitedSchool();

        const { body } = await claimEmail(code, otherParent.email);

        expect(body.account).toMatchObject({ email: otherParent.email, emailConfirmed: true });
        expect(listStudentIds(body.account)).toEqual([studentId]);
    });

    test('leaves the old login its links without an address', async () => {
        const { code, otherParent, classmateId } = await createInvitedSchool();

        await claimEmail(code, otherParent.email);

        expect((await otherParent.get('/account')).body).toMatchObject({
            email: null,
            memberships: [{ studentId: classmateId }],
        });
    });

    test('is refused for a confirmed address', async () => {
        const { code, otherParent } = await createInvitedSchool();
        await markEmailConfirmed(backend, otherParent);

        expect((await claimEmail(code, otherParent.email)).body.code).toBe('email_taken');
    });

    test('needs a valid invite', async () => {
        const { body } = await guest.post('/auth/claim-email', {
            code: 'AAAAAAAA',
            email: 'a@example.org',
        });

        expect(body.code).toBe('invalid_code');
    });

    test('does not accept a code that was mailed to another address', async () => {
        const { code, otherParent } = await createInvitedSchool();
        const { email } = createCredentials();
        await guest.post('/auth/claim-email', { code, email });

        const { body } = await redeemCode(code, {
            email: otherParent.email,
            emailCode: await readMailedCode(backend, email),
        });

        expect(body).toMatchObject({ code: 'invalid_code', field: 'emailCode' });
    });
});
