import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { TEST_ENVIRONMENT } from './environment';

export const SOURCE_ENTRY = ['--import', 'tsx', 'server/src/main.ts'];
export const BUILT_ENTRY = ['server/dist/main.js'];

export async function findFreePort() {
    const server = createServer().listen(0);
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

/** Runs the production entry point in a child process. `environment` needs DATABASE_URL. */
export async function startServerProcess(entry: string[], environment: Record<string, string>) {
    const port = environment.PORT ?? String(await findFreePort());
    const url = `http://localhost:${port}`;
    const child = spawn(process.execPath, entry, {
        env: {
            ...process.env,
            ...TEST_ENVIRONMENT,
            PORT: port,
            PUBLIC_URL: url,
            LOG_LEVEL: 'info',
            ...environment,
        },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const logLines: string[] = [];
    await new Promise<void>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            if (line.includes('"msg":"listening"')) resolve();
            else logLines.push(line);
        });
        void exited.then(([code]) => reject(new Error(`The server exited with code ${code}.`)));
    });
    return {
        url,
        port,
        pid: child.pid as number,
        logLines,
        isRunning: () => child.exitCode === null && child.signalCode === null,
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            const [exitCode] = await exited;
            return exitCode;
        },
    };
}
