import { expect, test } from 'vitest';
import { assertRowSecurityActive } from '../../../server/src/db/pool';
import { startTestServer } from '../../support/server';

const CALLER_CHECK =
    /get_profile_id\(\)(?! is)|get_\w+_ids\(|from caller_(staff|students)|authenticate_session|require_roll_taker/;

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

test('every security definer function that requests can call identifies its caller', async () => {
    const functions = await database.queryRows(
        `select proname from pg_proc
         where pronamespace = 'zvono'::regnamespace and prosecdef and prorettype <> 'trigger'::regtype
            and has_function_privilege('public', oid, 'execute') and prosrc !~ $1
         order by proname`,
        [CALLER_CHECK.source],
    );
    // These return only the session of a token, a school's date and a year's dates.
    expect(functions.map(({ proname }) => proname)).toEqual([
        'authenticate_session',
        'get_school_today',
        'require_open_year',
    ]);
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
