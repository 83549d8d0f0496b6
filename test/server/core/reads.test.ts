import { expect, test } from 'vitest';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const server = await startTestServer({ DATABASE_POOL_SIZE: '1' });
const { db } = server.context;

const SELECT_FAMILY_IDS = 'select get_family_student_ids() as ids';

async function readFamilyIds(token: string) {
    return JSON.parse(await db.readRow(token, SELECT_FAMILY_IDS)).ids;
}

test("a cached id set does not reach the connection's next caller", async () => {
    const { parent, admin } = await createSchool(server);
    expect(await readFamilyIds(parent.token)).not.toEqual([]);
    expect(await readFamilyIds(admin.token)).toEqual([]);
});

test("a cached id set does not reach the caller's next read", async () => {
    const { parent } = await createSchool(server);
    expect(await readFamilyIds(parent.token)).not.toEqual([]);
    await server.database.queryRows('delete from guardianships where parent_profile_id = $1', [
        parent.profileId,
    ]);
    expect(await readFamilyIds(parent.token)).toEqual([]);
});

test('a writing transaction sees an id set change between its statements', async () => {
    const { parent } = await createSchool(server);
    const row = await db.transact(parent.token, async (transaction) => {
        await transaction.queryRow(SELECT_FAMILY_IDS);
        await server.database.queryRows('delete from guardianships where parent_profile_id = $1', [
            parent.profileId,
        ]);
        return transaction.queryRow(SELECT_FAMILY_IDS);
    });
    expect(row).toEqual({ ids: [] });
});

test('a read cannot write', async () => {
    const { admin } = await createSchool(server);
    await expect(db.readRow(admin.token, 'select unlink_login(gen_random_uuid())')).rejects.toThrow(
        'read-only transaction',
    );
});

test('a refused read keeps its connection', async () => {
    const { parent } = await createSchool(server);
    const backendPid = await db.readRow(parent.token, 'select pg_backend_pid()');
    await expect(db.readRow('unknown', 'select 1')).rejects.toThrow('not_signed_in');
    expect(await db.readRow(parent.token, 'select pg_backend_pid()')).toBe(backendPid);
});
