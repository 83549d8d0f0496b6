import type { RunningServer } from './createServer';

/** Runs an entry point; a failure prints one line and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
    command().catch((error: NodeJS.ErrnoException) => {
        console.error(error.message || error.code);
        process.exit(1);
    });
}

export function closeOnSignal(server: RunningServer): void {
    let closing: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.on(signal, () => {
            closing ??= server.close().then(() => process.exit(0));
        });
    }
}
