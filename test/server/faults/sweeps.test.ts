import { expect, test } from 'vitest';
import { createUser } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const { queryRows } = backend.database;
await createUser(backend, 'Milica Kovač');

// Each statement inserts one row that expires at the timestamp $1.
test.each([
    {
        table: 'sessions',
        job: 'delete_expired_sessions',
        sql: "insert into sessions (profile_id, token_hash, expires_at) select id, 'a', $1 from profiles",
    },
    {
        table: 'idempotency_keys',
        job: 'delete_expired_idempotency_keys',
        sql: `insert into idempotency_keys (profile_id, key, request_hash, created_at)
              select id, id, 'a', $1::timestamptz - interval '1 day' from profiles`,
    },
    {
        table: 'email_codes',
        job: 'delete_expired_codes',
        sql: `insert into email_codes (code_hash, purpose, email, profile_id, expires_at)
              select 'a', 'confirm_email', email, id, $1 from profiles`,
    },
    {
        table: 'attempt_counters',
        job: 'delete_expired_codes',
        sql: `insert into attempt_counters (key, points, expire)
              values ('a', 1, extract(epoch from $1::timestamptz) * 1000)`,
    },
])('a row of $table is deleted only after it expires', async ({ table, job, sql }) => {
    async function countRowsAfterSweep(minutesToExpiry: number) {
        await queryRows(`delete from ${table}`);
        await queryRows(sql, [new Date(Date.now() + minutesToExpiry * 60_000)]);
        await backend.runJob(job);
        return (await queryRows(`select from ${table}`)).length;
    }

    expect(await countRowsAfterSweep(10)).toBe(1);
    expect(await countRowsAfterSweep(-10)).toBe(0);
});

test.each([
    ['4 minutes', 'killed'],
    ['6 minutes', null],
])('a job that a server locked %s ago is then locked by %s', async (age, expectedOwner) => {
    const [{ id }] = await queryRows("select id from graphile_worker.add_job('unknown_task')");
    // The queue has no function that backdates a lock.
    await queryRows(
        `update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - $2::interval
         where id = $1`,
        [id, age],
    );

    await backend.runJob('unlock_abandoned_jobs');

    const [job] = await queryRows('select locked_by from graphile_worker.jobs where id = $1', [id]);
    expect(job.locked_by).toBe(expectedOwner);
});
