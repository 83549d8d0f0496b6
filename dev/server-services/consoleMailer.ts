import type { Mailer } from '../../server/src/adapters/mailer';

export const consoleMailer: Mailer = {
    async sendMail({ to, subject, text }) {
        console.log(`Mail to ${to}: ${subject}\n${text}\n`);
    },
};
