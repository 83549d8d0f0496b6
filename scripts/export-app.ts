import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { runCommand } from '../server/src/process';
import { EXPO_ENVIRONMENT } from './expo-environment';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const WEB_OUTPUT_DIRECTORY = 'dist/web';
const COMPRESSIBLE_FILE = /\.(js|css|ico)$/;
// Expo's tree shaking drops about 100 KB, mostly the unused views of react-native-calendars.
const WEB_ENVIRONMENT = {
    WEB_BASE_PATH: '/app',
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: process.env.TREE_SHAKING ?? '1',
    EXPO_UNSTABLE_TREE_SHAKING: process.env.TREE_SHAKING ?? '1',
};

function runExpoExport(args: string[], environment: Record<string, string> = {}): void {
    execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...args], {
        stdio: 'inherit',
        env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    });
}

async function writeCompressedCopies(path: string): Promise<void> {
    const content = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
    await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

runCommand(async () => {
    if (process.argv[2] === 'native') {
        // This export only checks that the bundles build; a store build makes its own.
        runExpoExport(
            ['-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', 'dist/native'],
            {
                EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://zvono.invalid',
            },
        );
        return;
    }
    runExpoExport(['-p', 'web', '--output-dir', WEB_OUTPUT_DIRECTORY], WEB_ENVIRONMENT);
    const files = await readdir(WEB_OUTPUT_DIRECTORY, { recursive: true });
    const compressibleFiles = files.filter((file) => COMPRESSIBLE_FILE.test(file));
    await Promise.all(
        compressibleFiles.map((file) => writeCompressedCopies(join(WEB_OUTPUT_DIRECTORY, file))),
    );
});
