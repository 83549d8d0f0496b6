import { parseArgs } from 'node:util';
import { emailSchema, LANGUAGES, nameSchema, SCHOOL_TYPES } from '@zvono/contract';
import * as z from 'zod';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';
import { insertRow } from './db/rows';
import { runTransaction, type Transaction } from './db/transaction';
import { hashSecret } from './http/tokens';
import type { InviteMailPayload } from './jobs/accounts';
import { createLogger } from './logger';
import { runCommand } from './process';
import { generateCode } from './routes/accounts/codes';

const USAGE = `Create a school and invite its first admin:
  --name NAME --type secondary|art --admin-name NAME --admin-email EMAIL [--time-zone ZONE]
Invite a new admin to a school that is locked out:
  --school NAME_OR_ID --admin-name NAME --admin-email EMAIL
Both need DATABASE_URL and take --language ${LANGUAGES.join('|')} for the mail.`;

const adminOptionsSchema = z.strictObject({
    'admin-name': nameSchema,
    'admin-email': emailSchema,
    language: z.enum(LANGUAGES).default('sr-Latn'),
});
const existingSchoolOptionsSchema = adminOptionsSchema.extend({ school: nameSchema });
const newSchoolOptionsSchema = adminOptionsSchema.extend({
    name: nameSchema,
    type: z.enum(SCHOOL_TYPES),
    'time-zone': z.enum(Intl.supportedValuesOf('timeZone'), 'Unknown time zone').optional(),
});

type Options = z.infer<typeof existingSchoolOptionsSchema | typeof newSchoolOptionsSchema>;

function parseOptions(): Options {
    const stringOption = { type: 'string' } as const;
    const { values } = parseArgs({
        options: {
            name: stringOption,
            type: stringOption,
            'time-zone': stringOption,
            school: stringOption,
            'admin-name': stringOption,
            'admin-email': stringOption,
            language: stringOption,
        },
    });
    const schema = values.school ? existingSchoolOptionsSchema : newSchoolOptionsSchema;
    const result = schema.safeParse(values);
    if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n\n${USAGE}`);
    return result.data;
}

async function findSchoolId(transaction: Transaction, nameOrId: string): Promise<string> {
    const schools = await transaction.queryRows<{ id: string; adminNames: string }>(
        `select id, (
            select string_agg(full_name, ', ') from staff where school_id = s.id and role = 'admin'
         ) as "adminNames"
         from schools s where $1 in (name, id::text)`,
        [nameOrId],
    );
    if (schools.length === 1) return schools[0].id;
    if (schools.length === 0) throw new Error(`No school has the name or id "${nameOrId}".`);
    const matches = schools.map(({ id, adminNames }) => `${id} (admins: ${adminNames})`);
    throw new Error(`Several schools are named "${nameOrId}". Pass an id:\n${matches.join('\n')}`);
}

/** Reuses the record of an admin of that name who has no login, so a repeated run adds nobody. */
async function findOrInsertAdmin(
    transaction: Transaction,
    schoolId: string,
    fullName: string,
): Promise<string> {
    const [admin] = await transaction.queryRows<{ id: string }>(
        `select id from staff where school_id = $1 and full_name = $2 and role = 'admin'
            and profile_id is null and retired_at is null`,
        [schoolId, fullName],
    );
    return admin?.id ?? insertRow(transaction, 'staff', { schoolId, fullName, role: 'admin' });
}

/** Returns the id of the school. */
async function inviteAdmin(
    transaction: Transaction,
    options: Options,
    code: string,
): Promise<string> {
    const schoolId =
        'school' in options
            ? await findSchoolId(transaction, options.school)
            : await insertRow(transaction, 'schools', {
                  name: options.name,
                  type: options.type,
                  timeZone: options['time-zone'],
              });
    const staffId = await findOrInsertAdmin(transaction, schoolId, options['admin-name']);
    await transaction.queryRows('delete from invite_codes where staff_id = $1', [staffId]);
    const inviteId = await insertRow(transaction, 'invite_codes', {
        staffId,
        role: 'admin',
        email: options['admin-email'],
        codeHash: hashSecret(code),
    });
    const payload: InviteMailPayload = { inviteId, code, language: options.language };
    await transaction.queryRows("select enqueue_job('send_invite', $1)", [JSON.stringify(payload)]);
    return schoolId;
}

runCommand(async () => {
    const options = parseOptions();
    const databaseUrl = process.env.DATABASE_URL;
    if (!databaseUrl) throw new Error('DATABASE_URL is not set.');
    await migrateDatabase(databaseUrl);

    const code = generateCode();
    const pool = createPool({ databaseUrl, size: 1, logger: createLogger('warn') });
    const schoolId = await runTransaction(pool, (transaction) =>
        inviteAdmin(transaction, options, code),
    );
    await pool.end();
    console.log(`School id: ${schoolId}`);
    console.log(`The running server mails the code to ${options['admin-email']}.`);
    console.log(`Admin invite code: ${code}`);
});
