import { getDatabaseUrl } from '../scripts/databases';
import { createServer } from '../server/src/createServer';
import { closeOnSignal, runCommand } from '../server/src/process';
import { parseSettings } from '../server/src/settings';
import { API_PORT, APP_ORIGIN, APP_PORT } from './ports';
import { consoleMailer } from './server-services/consoleMailer';
import { directoryFileStore } from './server-services/directoryFileStore';

runCommand(async () => {
    const settings = parseSettings({
        PUBLIC_URL: APP_ORIGIN,
        CORS_ORIGINS: `${APP_ORIGIN},http://127.0.0.1:${APP_PORT}`,
        SMTP_URL: 'smtp://localhost',
        MAIL_FROM: 'zvono@example.org',
        MINISTRY_NAME: 'Ministarstvo prosvjete',
        ...process.env,
        PORT: String(API_PORT),
        DATABASE_URL: getDatabaseUrl(),
    });
    closeOnSignal(
        await createServer(settings, { mailer: consoleMailer, fileStore: directoryFileStore }),
    );
});
