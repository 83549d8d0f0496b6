import { expect, onTestFinished, test } from 'vitest';
import { createSchool, type TestSchool } from '../../support/school';
import { findFreePort } from '../../support/serverProcess';
import { startSmtpServer } from '../../support/smtp';
import { startDatabaseProxy } from './support/databaseProxy';
import { holdLocks, waitForBlockedQueries } from './support/locks';
import { createDatabase, startServer } from './support/processes';

async function startMailServer(port?: number) {
    const smtp = await startSmtpServer(port);
    onTestFinished(smtp.close);
    return { url: smtp.url, listRecipients: () => smtp.sentMail.map(({ to }) => to) };
}

function mailInvite({ admin, studentId }: TestSchool, email: string) {
    return admin.post('/invite-codes/mail', { invites: [{ role: 'parent', studentId, email }] });
}

test('an invite issued while the mail server is down is mailed once it is back', async () => {
    const database = await createDatabase();
    const smtpPort = await findFreePort();
    const server = await startServer(database, { SMTP_URL: `smtp://127.0.0.1:${smtpPort}` });

    const response = await mailInvite(await createSchool(server), 'milica@example.org');
    await expect
        .poll(() => database.queryRows('select from graphile_worker.jobs where last_error notnull'))
        .toHaveLength(1);
    const smtp = await startMailServer(smtpPort);

    expect(response.status).toBe(201);
    await expect.poll(smtp.listRecipients).toEqual(['milica@example.org']);
});

test('a server still runs jobs after PostgreSQL became unreachable during one', async () => {
    const database = await createDatabase();
    const proxy = await startDatabaseProxy(database.url);
    const smtp = await startMailServer();
    const server = await startServer(database, { DATABASE_URL: proxy.url, SMTP_URL: smtp.url });
    const school = await createSchool(server);
    const lock = await holdLocks(database, 'lock table email_codes');
    await school.parent.post('/account/email-code');
    await waitForBlockedQueries(database);

    proxy.stop();
    await expect.poll(() => server.logLines.join()).toContain('job runner stopped');
    await lock.commit();
    await proxy.restart();
    await mailInvite(school, 'petar@example.org');

    await expect.poll(smtp.listRecipients).toContain('petar@example.org');
});
