import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const PASSWORD_PATH = join(__dirname, '../.data/password');

export const SAMPLE_LOGINS = {
    parent: {
        email: 'parent@zvono.test',
        fullName: 'Milica Kovač',
        description: 'parent of two: Ana (grammar school) and Luka (music school)',
    },
    student: { email: 'student@zvono.test', fullName: 'Ana Kovač', description: 'student in II-3' },
    teacher: {
        email: 'teacher@zvono.test',
        fullName: 'Jelena Ilić',
        description: 'maths teacher and class teacher of II-3',
    },
    pianoTeacher: {
        email: 'piano@zvono.test',
        fullName: 'Vesna Radić',
        description: 'piano teacher at the music school',
    },
    admin: {
        email: 'admin@zvono.test',
        fullName: 'Gordana Simić',
        description: 'admin of both schools',
    },
};

export type SampleLoginName = keyof typeof SAMPLE_LOGINS;

/** Generated on first use and kept in an ignored file. */
export function getSamplePassword(): string {
    if (!existsSync(PASSWORD_PATH)) {
        mkdirSync(dirname(PASSWORD_PATH), { recursive: true });
        writeFileSync(PASSWORD_PATH, randomBytes(6).toString('hex'));
    }
    return readFileSync(PASSWORD_PATH, 'utf8');
}
