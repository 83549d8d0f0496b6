import nodemailer from 'nodemailer';
import type { Settings } from '../settings';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { sendMail: (mail: Mail) => Promise<void> };

const SMTP_TIMEOUT_MS = 20_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailer(settings: Settings): Mailer {
    const url = new URL(settings.SMTP_URL);
    const defaults = {
        // Without requireTLS, nodemailer sends plaintext when the server offers no STARTTLS.
        requireTLS: !LOOPBACK_HOSTS.includes(url.hostname),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    };
    for (const [name, value] of Object.entries(defaults)) {
        if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
    }
    const transport = nodemailer.createTransport(url.href, { from: settings.MAIL_FROM });
    return {
        async sendMail(mail) {
            await transport.sendMail(mail);
        },
    };
}
