import { afterAll } from 'vitest';
import { createPostgresFileStore } from '../../server/src/adapters/fileStore';
import type { Mail } from '../../server/src/adapters/mailer';
import { createServer } from '../../server/src/createServer';
import { JOBS } from '../../server/src/jobs/runner';
import { parseSettings } from '../../server/src/settings';
import { createTestDatabase } from './database';
import { TEST_ENVIRONMENT } from './environment';

/** Starts a server in this process for one test file: `const backend = await startTestServer()`. */
export async function startTestServer(environment: Record<string, string> = {}) {
    const database = await createTestDatabase();
    const sentMail: Mail[] = [];
    const settings = parseSettings({
        ...TEST_ENVIRONMENT,
        DATABASE_URL: database.url,
        ...environment,
    });
    const server = await createServer(settings, {
        mailer: { sendMail: async (mail) => void sentMail.push(mail) },
        fileStore: createPostgresFileStore(settings),
    });
    afterAll(async () => {
        await server.close();
        await database.drop();
    });
    return {
        url: `http://localhost:${server.port}`,
        database,
        sentMail,
        context: server.context,
        runJob: (name: string, payload?: unknown) => JOBS[name].run(server.context, payload),
    };
}
