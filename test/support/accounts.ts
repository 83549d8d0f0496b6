import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { Mail } from '../../server/src/adapters/mailer';
import type { Backend } from './database';
import type { TestUser } from './school';

const POLL_INTERVAL_MS = 25;

type MailBackend = Backend & { sentMail: Mail[] };

export function createCredentials() {
    return { email: `${randomUUID().slice(0, 13)}@example.org`, password: randomUUID() };
}

export async function issueCode(admin: TestUser, invite: object): Promise<string> {
    return (await admin.post('/invite-codes', invite)).body.code;
}

export async function markEmailConfirmed({ database }: Backend, user: TestUser) {
    await database.queryRows('update profiles set email_confirmed_at = now() where id = $1', [
        user.profileId,
    ]);
}

/** Waits until no mail is queued, then returns all mail to `email`. */
export async function readMailbox({ database, sentMail }: MailBackend, email: string) {
    const sql = "select from graphile_worker.jobs where task_identifier like 'send\\_%'";
    while ((await database.queryRows(sql)).length > 0) await setTimeout(POLL_INTERVAL_MS);
    return sentMail.filter(({ to }) => to === email);
}

export async function readMailedCode(backend: MailBackend, email: string) {
    const mailbox = await readMailbox(backend, email);
    return /\b[A-Z\d]{4}-[A-Z\d]{4}\b/.exec(mailbox.at(-1).text)[0];
}

/** Runs the school:create command and returns the last word of its output. */
export async function runCreateSchool(
    { database }: Backend,
    entry: string[],
    options: Record<string, string>,
) {
    const optionArguments = Object.entries(options).flatMap(([name, value]) => [
        `--${name}`,
        value,
    ]);
    const { stdout } = await promisify(execFile)(process.execPath, [...entry, ...optionArguments], {
        env: { ...process.env, DATABASE_URL: database.url },
    });
    return stdout.trim().split(/\s/).at(-1);
}
