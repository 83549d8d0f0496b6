import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/adapters/mailer';

export const REJECTED_ADDRESS = 'unknown.user@example.org';

export async function startSmtpServer(port = 0) {
    const sentMail: Mail[] = [];
    const smtpServer = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        onRcptTo({ address }, _session, callback) {
            callback(address === REJECTED_ADDRESS ? new Error('No such user') : undefined);
        },
        async onData(stream, session, callback) {
            const { subject, text } = await simpleParser(stream);
            sentMail.push({ to: session.envelope.rcptTo[0].address, subject, text });
            callback();
        },
    });
    const listener = smtpServer.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return {
        url: `smtp://127.0.0.1:${listener.address().port}`,
        sentMail,
        close: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}
