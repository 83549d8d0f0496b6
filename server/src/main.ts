import { createPostgresFileStore } from './adapters/fileStore';
import { createSmtpMailer } from './adapters/mailer';
import { createServer } from './createServer';
import { closeOnSignal, runCommand } from './process';
import { parseSettings } from './settings';

runCommand(async () => {
    const settings = parseSettings(process.env);
    const server = await createServer(settings, {
        mailer: createSmtpMailer(settings),
        fileStore: createPostgresFileStore(settings),
    });
    closeOnSignal(server);
    server.context.logger.info({ port: server.port }, 'listening');
});
