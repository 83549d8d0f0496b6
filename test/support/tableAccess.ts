import { beforeAll, describe, expect, test } from 'vitest';
import { getRequestRoleName } from '../../server/src/db/migrate';
import type { Backend } from './database';
import { createSchool, type TestSchool } from './school';

export const SCHOOL_MEMBERS = [
    'admin',
    'classTeacher',
    'teacher',
    'otherTeacher',
    'formerTeacher',
    'parent',
    'student',
    'otherParent',
];
const ACTORS = [...SCHOOL_MEMBERS, 'foreignAdmin', 'signedOut'];
const ACTIONS = ['select', 'insert', 'update', 'delete'] as const;

// Unique, exclusion and foreign key checks run after the policy has let the row through.
const PERMITTED_SQL_STATES = ['23505', '23P01', '23503'];
const DENIED_SQL_STATES = ['42501', 'ZV001'];

type Action = (typeof ACTIONS)[number];
type AccessRules = Partial<Record<Action, string[]>> & {
    /** Creates or finds one row and returns the columns that identify it, such as `{ id }`. */
    createRow: (school: TestSchool) => Promise<Record<string, unknown>> | Record<string, unknown>;
};

/** Undefined when the request role has no grant for `action`. */
async function buildStatement(
    { database }: Backend,
    table: string,
    action: Action,
    keyColumns: string[],
) {
    const grantedColumns = await database.queryRows(
        `select quote_ident(attname) as name from pg_attribute
         where attrelid = $1::regclass and attnum > 0 and attgenerated = ''
            and has_column_privilege($2::name, attrelid, attnum, $3)`,
        [table, getRequestRoleName(database.name), action === 'delete' ? 'select' : action],
    );
    const columns = grantedColumns.map(({ name }) => name).join(', ');
    const source = `json_populate_record(null::${table}, $1)`;
    const filter = `(${keyColumns}) = (select ${keyColumns} from ${source})`;
    const statements = {
        select: `select from ${table} where ${filter}`,
        insert: `insert into ${table} (${columns}) select ${columns} from ${source}`,
        update: `update ${table} set (${columns}) = (select ${columns} from ${source}) where ${filter}`,
        delete: `delete from ${table} where ${filter}`,
    };
    return columns ? statements[action] : undefined;
}

async function isPermitted(
    { database }: Backend,
    profileId: string,
    statement: string,
    row: string,
) {
    const client = await database.pool.connect();
    try {
        await client.query('begin');
        await client.query(`set local role ${getRequestRoleName(database.name)}`);
        await client.query("select set_config('zvono.profile_id', $1, true)", [profileId]);
        return (await client.query(statement, [row])).rowCount > 0;
    } catch (error) {
        if (PERMITTED_SQL_STATES.includes(error.code)) return true;
        if (DENIED_SQL_STATES.includes(error.code)) return false;
        throw error;
    } finally {
        await client.query('rollback');
        client.release();
    }
}

/** Tries each action on one row as every user of createSchool, and expects exactly those listed to succeed. */
export function describeTableAccess(backend: Backend, table: string, rules: AccessRules) {
    describe(`access to ${table}`, () => {
        let school: TestSchool;
        let keyColumns: string[];
        let row: string;

        beforeAll(async () => {
            school = await createSchool(backend);
            const key = await rules.createRow(school);
            keyColumns = Object.keys(key);
            [{ row }] = await backend.database.queryRows(
                `select to_json(t)::text as row from ${table} t where to_jsonb(t) @> $1`,
                [JSON.stringify(key)],
            );
        });

        for (const action of ACTIONS) {
            const expectedActors = rules[action] ?? [];
            test(`${action}: ${expectedActors.join(', ') || 'nobody'}`, async () => {
                const statement = await buildStatement(backend, table, action, keyColumns);
                const permittedActors = [];
                for (const actor of ACTORS) {
                    const profileId = school[actor]?.profileId ?? '';
                    if (statement && (await isPermitted(backend, profileId, statement, row)))
                        permittedActors.push(actor);
                }
                expect(permittedActors.sort()).toEqual([...expectedActors].sort());
            });
        }
    });
}
