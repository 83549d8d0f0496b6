import { getSchoolClock } from '@zvono/contract';
import { createPool } from '../../server/src/db/pool';
import { insertRow, updateRow } from '../../server/src/db/rows';
import { runTransaction, type Transaction } from '../../server/src/db/transaction';
import { createLogger } from '../../server/src/logger';
import { hashPassword } from '../../server/src/routes/accounts/passwords';
import { seedAbsences } from './absences';
import { seedActivities } from './activities';
import { seedCalendar } from './calendar';
import { seedConduct } from './conduct';
import { seedGrades } from './grades';
import { seedInvites } from './invites';
import { seedLinks } from './links';
import { seedMessages } from './messages';
import { seedNews } from './news';
import { seedNotifications } from './notifications';
import { seedReading } from './reading';
import { seedTests } from './tests';
import { seedTimetable } from './timetable';
import { SAMPLE_LOGINS, type SampleLoginName } from './logins';
import { GRAMMAR_SCHOOL, MUSIC_SCHOOL } from './schoolPlans';
import { seedSchool } from './schools';
import type { SampleContext, SeedContext } from './types';

const AREA_SEEDERS = [
    seedTimetable,
    seedTests,
    seedGrades,
    seedAbsences,
    seedConduct,
    seedReading,
    seedNews,
    seedCalendar,
    seedActivities,
    seedLinks,
    seedMessages,
    seedInvites,
    seedNotifications,
];

async function insertProfiles(
    transaction: Transaction,
    passwordHash: string,
): Promise<Record<SampleLoginName, string>> {
    const profileIds: Record<string, string> = {};
    for (const [name, { email, fullName }] of Object.entries(SAMPLE_LOGINS)) {
        profileIds[name] = await insertRow(transaction, 'profiles', {
            email,
            fullName,
            passwordHash,
            emailConfirmedAt: new Date().toISOString(),
        });
    }
    return profileIds;
}

async function insertSampleData(transaction: Transaction, passwordHash: string): Promise<void> {
    const seed: SeedContext = {
        transaction,
        today: getSchoolClock('Europe/Sarajevo', new Date()).date,
        profileIds: await insertProfiles(transaction, passwordHash),
    };
    const context: SampleContext = {
        ...seed,
        grammarSchool: await seedSchool(seed, GRAMMAR_SCHOOL),
        musicSchool: await seedSchool(seed, MUSIC_SCHOOL),
    };
    await updateRow(transaction, 'students', context.grammarSchool.childId, {
        profileId: seed.profileIds.student,
    });
    for (const seedArea of AREA_SEEDERS) await seedArea(context);
}

/** Inserts the sample schools once. Later calls only reset the sample logins to `password`. */
export async function seedSampleData(databaseUrl: string, password: string): Promise<void> {
    const passwordHash = await hashPassword(password);
    const emails = Object.values(SAMPLE_LOGINS).map((login) => login.email);
    const pool = createPool({ databaseUrl, size: 1, logger: createLogger('warn') });
    try {
        await runTransaction(pool, async (transaction) => {
            const existingLogins = await transaction.queryRows(
                'update profiles set password_hash = $1 where email = any($2) returning id',
                [passwordHash, emails],
            );
            if (existingLogins.length === 0) await insertSampleData(transaction, passwordHash);
        });
    } finally {
        await pool.end();
    }
}
