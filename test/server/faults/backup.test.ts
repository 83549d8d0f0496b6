import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { connectClient } from '../../../server/src/db/connection';
import { createApiClient } from '../../support/apiClient';
import { createTestDatabase } from '../../support/database';
import { buildGradeBody } from '../../support/grades';
import { buildPdf, postMessage, startConversation, uploadFile } from '../../support/messages';
import { startTestServer } from '../../support/server';
import { SOURCE_ENTRY, startServerProcess } from '../../support/serverProcess';
import { createSchoolWithRecords } from './requests';
import { findProgramDirectory, startPostgresServer } from './support/postgresServer';

const SELECT_TABLE_CONTENTS = `
    select tablename, query_to_xml(
        format('select t::text from zvono.%I t order by t::text collate "C"', tablename), true, false, ''
    )::text as content
    from pg_tables where schemaname = 'zvono' order by tablename`;

const SELECT_ACCESS_RULES = `
    select rule from (
        select concat_ws(' ', tablename, rowsecurity) from pg_tables where schemaname = 'zvono'
        union all
        select concat_ws(' ', tablename, policyname, permissive, cmd) from pg_policies
        union all
        select concat_ws(' ', table_name, column_name, privilege_type)
        from information_schema.column_privileges where table_schema = 'zvono' and grantee = 'PUBLIC'
        union all
        select concat_ws(' ', proname, prosecdef, has_function_privilege('public', oid, 'execute'))
        from pg_proc where pronamespace = 'zvono'::regnamespace
    ) rules (rule) order by rule collate "C"`;

const source = await startTestServer();
const [{ server_version }] = await source.database.queryRows('show server_version');
const clientDirectory = findProgramDirectory('pg_dump', parseInt(server_version));
const serverDirectory = findProgramDirectory('initdb', parseInt(server_version));
const targetName = serverDirectory ? 'PostgreSQL server' : 'database (initdb was not found)';

/** Runs the first shell block under `heading` in docs/operations.md. */
function runDocumentedCommands(heading: string, environment: object, directory = tmpdir()) {
    const section = readFileSync('docs/operations.md', 'utf8').split(`# ${heading}\n`)[1];
    const [, commands] = /```sh\n(.*?)```/s.exec(section);
    const PATH = [clientDirectory, process.env.PATH].join(delimiter);
    return promisify(execFile)('sh', ['-ec', commands], {
        cwd: directory,
        env: { ...process.env, PATH, ...environment },
    });
}

async function createTargetDatabase() {
    if (!serverDirectory) return createTestDatabase('template0');
    const postgres = await startPostgresServer(serverDirectory);
    const password = randomUUID();
    await runDocumentedCommands('Create the database', {
        ADMIN_URL: postgres.url,
        OWNER_PASSWORD: password,
    }).catch(async (error) => {
        await postgres.stop();
        throw error;
    });
    const url = `postgres://zvono:${password}@${new URL(postgres.url).host}/zvono`;
    return { url, drop: postgres.stop };
}

async function queryRows(databaseUrl: string, sql: string) {
    const client = await connectClient(databaseUrl);
    await client.query('set timezone = utc; set datestyle = iso');
    const { rows } = await client.query(sql).finally(() => client.end());
    return rows;
}

async function sendAttachment({ parent, studentId, classTeacher }, content: Buffer) {
    const conversation = (await startConversation(parent, studentId, classTeacher.staffId)).body;
    const attachment = (await uploadFile(parent, content, 'note.pdf')).body;
    await postMessage(parent, conversation.id, 'A note', { attachments: [attachment] });
    return attachment.fileId;
}

// Skipped on a machine without a pg_dump of the PostgreSQL server's major version.
describe.runIf(clientDirectory)(`a backup restored onto a new ${targetName}`, () => {
    const attachmentContent = buildPdf(600_000);
    let school, fileId, target, restoredServer;

    const createRestoredClient = (user?) => createApiClient(restoredServer.url, user?.token);

    beforeAll(async () => {
        school = await createSchoolWithRecords(source);
        fileId = await sendAttachment(school, attachmentContent);
        target = await createTargetDatabase();
        return target.drop;
    });

    beforeAll(async () => {
        const directory = mkdtempSync(join(tmpdir(), 'zvono-backup-'));
        await runDocumentedCommands('Back up', { DATABASE_URL: source.database.url }, directory);
        await runDocumentedCommands('Restore', { DATABASE_URL: target.url }, directory);
        rmSync(directory, { recursive: true });
        restoredServer = await startServerProcess(SOURCE_ENTRY, { DATABASE_URL: target.url });
        return () => restoredServer.stop();
    });

    test.each([
        ['rows', SELECT_TABLE_CONTENTS],
        ['policies and grants', SELECT_ACCESS_RULES],
    ])('has the same %s', async (_name, sql) => {
        expect(await queryRows(target.url, sql)).toEqual(await queryRows(source.database.url, sql));
    });

    test('serves an attachment unchanged to its recipient', async () => {
        const { body } = await createRestoredClient(school.classTeacher).get(`/files/${fileId}`);
        expect(attachmentContent.equals(body)).toBe(true);
    });

    test('hides that attachment from the admin', async () => {
        expect((await createRestoredClient(school.admin).get(`/files/${fileId}`)).status).toBe(404);
    });

    test("hides a student's grades from another family", async () => {
        const listGrades = async (user) =>
            (await createRestoredClient(user).get('/grades')).body.items;
        expect(await listGrades(school.parent)).not.toEqual([]);
        expect(await listGrades(school.otherParent)).toEqual([]);
    });

    test('lets a teacher sign in and save a grade', async () => {
        const { email, password } = school.teacher;
        const session = await createRestoredClient().post('/auth/sign-in', { email, password });
        const response = await createRestoredClient(session.body).post(
            '/grades',
            buildGradeBody(school),
        );
        expect(response.status).toBe(201);
    });
});
