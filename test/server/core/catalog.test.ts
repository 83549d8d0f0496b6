import { expect, test } from 'vitest';
import { assertRowSecurityActive } from '../../../server/src/db/pool';
import { startTestServer } from '../../support/server';

const { database } = await startTestServer();

test('every table has row-level security', async () => {
    const tables = await database.queryRows(
        `select relname from pg_class
         where relnamespace = 'zvono'::regnamespace and relkind in ('r', 'p') and not relrowsecurity`,
    );
    expect(tables).toEqual([]);
});

test('every view runs with the privileges of its caller', async () => {
    const views = await database.queryRows(
        `select relname from pg_class
         where relnamespace = 'zvono'::regnamespace and relkind in ('v', 'm')
            and not coalesce('security_invoker=true' = any(reloptions), false)`,
    );
    expect(views).toEqual([]);
});

test('every security definer function pins its search_path', async () => {
    const functions = await database.queryRows(
        `select proname from pg_proc
         where pronamespace = 'zvono'::regnamespace and prosecdef
            and not coalesce('search_path=zvono, pg_temp' = any(proconfig), false)`,
    );
    expect(functions).toEqual([]);
});

test('other database roles cannot use the schema', async () => {
    const rows = await database.queryRows(
        "select has_schema_privilege('public', 'zvono', 'usage') as granted",
    );
    expect(rows).toEqual([{ granted: false }]);
});

test('the start-up check rejects a pool that bypasses row-level security', async () => {
    await expect(assertRowSecurityActive(database.pool)).rejects.toThrow(
        'Row-level security is not active',
    );
});
