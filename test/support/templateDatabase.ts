import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../scripts/databases';
import { migrateDatabase } from '../../server/src/db/migrate';

/** Vitest's global setup: migrates one database, which each test file then copies. */
export default async function createTemplateDatabase() {
    const name = `zvono_template_${process.pid}`;
    await createDatabaseIfMissing(name);
    await migrateDatabase(getDatabaseUrl(name)).catch(async (error) => {
        await dropDatabase(name);
        throw error;
    });
    process.env.TEMPLATE_DATABASE = name;
    return () => dropDatabase(name);
}
