import { beforeEach, describe, expect, test } from 'vitest';
import {
    createCredentials,
    markEmailConfirmed,
    readMailbox,
    readMailedCode,
} from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { createUser } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();
const { queryRows } = backend.database;
const guest = createApiClient(backend.url);
const newPassword = createCredentials().password;

let user;

beforeEach(async () => {
    user = await createUser(backend, 'Milica Kovač');
});

async function requestResetCode() {
    await markEmailConfirmed(backend, user);
    await guest.post('/auth/forgot-password', { email: user.email });
    return readMailedCode(backend, user.email);
}

function resetPassword(emailCode) {
    return guest.post('/auth/reset-password', {
        email: user.email,
        emailCode,
        password: newPassword,
    });
}

function signIn(password) {
    return guest.post('/auth/sign-in', { email: user.email, password });
}

describe('a forgotten password', () => {
    test('is replaced with the mailed code', async () => {
        await resetPassword(await requestResetCode());

        expect((await signIn(newPassword)).status).toBe(200);
        expect((await signIn(user.password)).status).toBe(401);
    });

    test('signs the other devices out once it is replaced', async () => {
        await resetPassword(await requestResetCode());

        expect((await user.get('/account')).status).toBe(401);
    });

    test('gets the usual answer but no mail for an unconfirmed or unknown address', async () => {
        for (const email of [user.email, 'unknown@example.org']) {
            expect((await guest.post('/auth/forgot-password', { email })).status).toBe(204);
            expect(await readMailbox(backend, email)).toEqual([]);
        }
    });

    test("is mailed in the account's language", async () => {
        await user.patch('/account', { language: 'sr-Latn' });

        await requestResetCode();

        expect(await readMailbox(backend, user.email)).toMatchObject([
            { subject: 'Zvono: postavite novu lozinku' },
        ]);
    });

    test('sends at most five mails to one address', async () => {
        await markEmailConfirmed(backend, user);

        await Promise.all(
            Array.from({ length: 8 }, () =>
                guest.post('/auth/forgot-password', { email: user.email }),
            ),
        );

        expect(await readMailbox(backend, user.email)).toHaveLength(5);
    });
});

describe('a reset code', () => {
    test('works once', async () => {
        const emailCode = await requestResetCode();

        const responses = await Promise.all([resetPassword(emailCode), resetPassword(emailCode)]);

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
    });

    test('expires after 30 minutes', async () => {
        const emailCode = await requestResetCode();
        await queryRows("update email_codes set expires_at = expires_at - interval '30 minutes'");

        expect((await resetPassword(emailCode)).body.code).toBe('invalid_code');
    });

    test('is blocked after ten wrong codes', async () => {
        const emailCode = await requestResetCode();
        await Promise.all(Array.from({ length: 10 }, () => resetPassword('AAAAAAAA')));

        expect((await resetPassword(emailCode)).status).toBe(429);
    });

    test('cannot be substituted by a confirmation code', async () => {
        await markEmailConfirmed(backend, user);
        await user.post('/account/email-code');

        const { body } = await resetPassword(await readMailedCode(backend, user.email));

        expect(body.code).toBe('invalid_code');
    });
});

describe('changing the password', () => {
    function changePassword(password = user.password) {
        return user.post('/account/change-password', { password, newPassword });
    }

    test('needs the current one', async () => {
        expect((await changePassword('wrong password')).body.code).toBe('wrong_password');
    });

    test('signs out every device but this one', async () => {
        const otherDevice = createApiClient(backend.url, (await signIn(user.password)).body.token);

        await changePassword();

        expect((await otherDevice.get('/account')).status).toBe(401);
        expect((await user.get('/account')).status).toBe(200);
    });

    test('revokes earlier reset codes', async () => {
        const emailCode = await requestResetCode();

        await changePassword();

        expect((await resetPassword(emailCode)).body.code).toBe('invalid_code');
    });

    test('notifies a confirmed address', async () => {
        await markEmailConfirmed(backend, user);

        await changePassword();

        expect(await readMailbox(backend, user.email)).toMatchObject([
            { subject: 'Zvono: your password was changed' },
        ]);
    });
});

describe('the address', () => {
    async function confirmEmail(email) {
        return user.post('/account/confirm-email', {
            emailCode: await readMailedCode(backend, email),
        });
    }

    function requestEmailChange(email, password = user.password) {
        return user.post('/account/change-email', { email, password });
    }

    test('is confirmed with a mailed code', async () => {
        await user.post('/account/email-code');

        expect((await confirmEmail(user.email)).body.emailConfirmed).toBe(true);
    });

    test("is not confirmed with another login's code", async () => {
        const otherUser = await createUser(backend, 'Petar Babić');
        await otherUser.post('/account/email-code');

        expect((await confirmEmail(otherUser.email)).body.code).toBe('invalid_code');
    });

    test('changes only when the code from the new mailbox is entered', async () => {
        const { email } = createCredentials();

        await requestEmailChange(email);

        expect((await user.get('/account')).body.email).toBe(user.email);
        expect((await confirmEmail(email)).body).toMatchObject({ email, emailConfirmed: true });
    });

    test('does not change without the password', async () => {
        expect((await requestEmailChange('new@example.org', 'wrong password')).body.code).toBe(
            'wrong_password',
        );
    });

    test('cannot be taken from a login that confirmed it', async () => {
        const otherUser = await createUser(backend, 'Petar Babić');
        await markEmailConfirmed(backend, otherUser);

        await requestEmailChange(otherUser.email);

        expect((await confirmEmail(otherUser.email)).body.code).toBe('email_taken');
    });
});

describeTableAccess(backend, 'email_codes', {
    async createRow({ parent }) {
        const [row] = await queryRows(
            "insert into email_codes values ('hash', 'reset_password', $1, $2, now()) returning email",
            [parent.email, parent.profileId],
        );
        return row;
    },
});
