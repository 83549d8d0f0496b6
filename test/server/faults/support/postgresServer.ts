import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '../../../support/serverProcess';

function getMajorVersion(programPath: string) {
    const { stdout } = spawnSync(programPath, ['--version'], { encoding: 'utf8' });
    return Number(/\d+/.exec(stdout)?.[0]);
}

/** The directory that has `program` in `majorVersion`. Debian keeps server programs off the PATH. */
export function findProgramDirectory(program: string, majorVersion: number) {
    const directories = [
        `/usr/lib/postgresql/${majorVersion}/bin`,
        ...process.env.PATH.split(delimiter),
    ];
    return directories.find((directory) => {
        const path = join(directory, program);
        return existsSync(path) && getMajorVersion(path) === majorVersion;
    });
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedIds() {
    if (process.getuid() !== 0) return undefined;
    const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
    return { uid, gid };
}

/** Creates and starts a PostgreSQL server in a temporary directory. `url` is its superuser's. */
export async function startPostgresServer(programDirectory: string) {
    const directory = mkdtempSync(join(tmpdir(), 'zvono-postgres-'));
    const ownerIds = getUnprivilegedIds();
    const password = randomUUID();
    writeFileSync(join(directory, 'password'), password);
    if (ownerIds) {
        for (const name of ['.', 'password'])
            chownSync(join(directory, name), ownerIds.uid, ownerIds.gid);
    }

    function runProgram(program: string, args: string[]) {
        const options = { ...ownerIds, cwd: directory, env: { LC_ALL: 'C', PGDATA: 'data' } };
        return promisify(execFile)(join(programDirectory, program), args, options);
    }

    await runProgram('initdb', [
        '--username=postgres',
        '--auth=scram-sha-256',
        '--pwfile=password',
        '--no-sync',
    ]);
    const port = await findFreePort();
    const serverOptions = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c fsync=off`;
    await runProgram('pg_ctl', ['start', '--log=log', `--options=${serverOptions}`]);
    return {
        url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
        async stop() {
            await runProgram('pg_ctl', ['stop', '--mode=immediate']);
            rmSync(directory, { recursive: true });
        },
    };
}
