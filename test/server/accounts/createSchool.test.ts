import { expect, onTestFinished, test } from 'vitest';
import { createCredentials, readMailedCode, runCreateSchool } from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { createTestDatabase } from '../../support/database';
import { createEmptySchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const guest = createApiClient(backend.url);

function runCommand(options, database = backend.database) {
    return runCreateSchool({ database }, ['--import', 'tsx', 'server/src/create-school.ts'], {
        'admin-name': 'Gordana Simić',
        ...options,
    });
}

test("the mailed code makes its holder the new school's admin", async () => {
    const credentials = createCredentials();

    await runCommand({ name: 'Lira', type: 'art', 'admin-email': credentials.email });

    const code = await readMailedCode(backend, credentials.email);
    expect(
        (await guest.post('/auth/redeem-code', { code, ...credentials })).body.account,
    ).toMatchObject({
        fullName: 'Gordana Simić',
        emailConfirmed: true,
        memberships: [{ role: 'admin', schoolName: 'Lira', schoolType: 'art' }],
    });
});

test('the queued mail holds no code', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);

    await runCommand({ name: 'Lira', type: 'art', 'admin-email': 'admin@example.org' }, database);

    expect(await database.queryRows('select payload from graphile_worker._private_jobs')).toEqual([
        { payload: { inviteId: expect.any(String), language: 'sr-Latn' } },
    ]);
});

test("--school prints a code for an existing school's new admin", async () => {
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
