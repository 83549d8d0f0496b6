import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import { createDatabaseIfMissing, getDatabaseUrl } from '../scripts/databases';
import { EXPO_ENVIRONMENT } from '../scripts/expo-environment';
import { migrateDatabase } from '../server/src/db/migrate';
import { runCommand } from '../server/src/process';
import { API_PORT, APP_ORIGIN, APP_PORT } from './ports';
import { getSamplePassword, SAMPLE_LOGINS } from './sample/logins';
import { seedSampleData } from './sample/seed';

function listNetworkAddresses(): string[] {
    return Object.values(networkInterfaces())
        .flatMap((addresses) => addresses ?? [])
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
}

function printInstructions(password: string): void {
    console.log(
        `\nApp: ${APP_ORIGIN}/app (the first page load builds the bundle and takes about a minute)`,
    );
    // Without a terminal of its own, the Expo CLI prints no address for a phone.
    for (const address of listNetworkAddresses())
        console.log(`Expo Go: exp://${address}:${APP_PORT}`);
    console.log(`API: http://localhost:${API_PORT}\n\nTest logins:`);
    for (const { email, description } of Object.values(SAMPLE_LOGINS)) {
        console.log(`  ${email.padEnd(24)} ${description}`);
    }
    console.log(`Password: ${password}\n`);
}

runCommand(async () => {
    const databaseUrl = getDatabaseUrl();
    const password = getSamplePassword();
    await createDatabaseIfMissing(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    await migrateDatabase(databaseUrl);
    await seedSampleData(databaseUrl, password);
    printInstructions(password);

    const { result } = concurrently(
        [
            { name: 'api', command: 'tsx watch --clear-screen=false dev/server-entry.ts' },
            {
                name: 'fonts',
                command:
                    'tsx watch --clear-screen=false --include "{app,components,hooks,src}/**" scripts/generate-fonts.ts',
            },
            {
                name: 'app',
                command: `expo start dev --port ${APP_PORT}`,
                env: {
                    ...EXPO_ENVIRONMENT,
                    // One bundle builds faster than one per lazily imported screen.
                    EXPO_NO_METRO_LAZY: '1',
                    EXPO_PUBLIC_API_PORT: String(API_PORT),
                },
            },
        ],
        { killOthersOn: ['failure', 'success'] },
    );
    await result.catch(() => process.exit(1));
});
