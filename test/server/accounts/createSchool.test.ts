import { normalizeCode } from '@zvono/contract';
import { expect, test } from 'vitest';
import { createCredentials, readMailedCode, runCreateSchool } from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { createEmptySchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const guest = createApiClient(backend.url);

function runCommand(options) {
    return runCreateSchool(backend, ['--import', 'tsx', 'server/src/create-school.ts'], {
        'admin-name': 'Gordana Simić',
        'admin-email': 'admin@example.org',
        ...options,
    });
}

test("the printed code is mailed and makes its holder the new school's admin", async () => {
    const credentials = createCredentials();

    const code = await runCommand({ name: 'Lira', type: 'art', 'admin-email': credentials.email });

    expect(normalizeCode(await readMailedCode(backend, credentials.email))).toBe(code);
    expect(
        (await guest.post('/auth/redeem-code', { code, ...credentials })).body.account,
    ).toMatchObject({
        fullName: 'Gordana Simić',
        emailConfirmed: true,
        memberships: [{ role: 'admin', schoolName: 'Lira', schoolType: 'art' }],
    });
});

test('--school invites a new admin to an existing school', async () => {
    const { schoolId } = await createEmptySchool(backend, 'Locked School');

    const code = await runCommand({ school: 'Locked School' });

    const { body } = await guest.post('/auth/redeem-code', { code, ...createCredentials() });
    expect(body.account.memberships).toMatchObject([{ role: 'admin', schoolId }]);
});

test('--school refuses a name that two schools have, and lists their ids', async () => {
    const { schoolId } = await createEmptySchool(backend, 'Gimnazija');
    await createEmptySchool(backend, 'Gimnazija');

    await expect(runCommand({ school: 'Gimnazija' })).rejects.toThrow(schoolId);
});

test('an invalid option is refused with the usage', async () => {
    await expect(runCommand({ name: 'Lira', type: 'primary' })).rejects.toThrow(
        '--type secondary|art',
    );
});
