import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildGradeBody } from '../../support/grades';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { holdLocks, waitForBlockedQueries } from './support/locks';

const backend = await startTestServer({ DATABASE_POOL_SIZE: '1', LOG_LEVEL: 'silent' });
const { database } = backend;

test('a save that PostgreSQL aborts for a deadlock is repeated and stored once', async () => {
    const school = await createSchool(backend);
    // A real deadlock could abort either side. A sequence is not rolled back, so this raises once.
    await database.queryRows(`
        create sequence insert_count;
        create function raise_deadlock() returns trigger language plpgsql security definer as $$
        begin
            if nextval('insert_count') = 1 then raise deadlock_detected; end if;
            return null;
        end $$;
        create trigger raise_deadlock after insert on grades execute function raise_deadlock()`);

    const response = await school.teacher.post('/grades', buildGradeBody(school), {
        'Idempotency-Key': randomUUID(),
    });

    expect(response.status).toBe(201);
    expect((await school.parent.get('/grades')).body.items).toHaveLength(1);
    expect(await database.queryRows('select last_value::integer from insert_count')).toEqual([
        { last_value: 2 },
    ]);
});

test('a request that gets no free connection in time is refused with 503', async () => {
    const school = await createSchool(backend);
    const lock = await holdLocks(database, 'lock table grades');
    const blockedResponse = school.parent.get('/grades');
    await waitForBlockedQueries(database);

    const response = await school.parent.get('/links');
    await lock.commit();

    expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect((await blockedResponse).status).toBe(200);
});
