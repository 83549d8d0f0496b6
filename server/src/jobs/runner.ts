import { setTimeout } from 'node:timers/promises';
import {
    Logger as WorkerLogger,
    parseCronItems,
    run,
    type Runner,
    type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../context';
import { createPool } from '../db/pool';
import { accountsJobs } from './accounts';
import { coreJobs } from './core';
import { filesJobs } from './files';
import type { JobTable } from './job';
import { notificationsJobs } from './notifications';

const CONCURRENT_JOBS = 2;
// One more connection listens for new jobs.
const POOL_SIZE = CONCURRENT_JOBS + 1;
const RESTART_DELAY_MS = 1000;

export const JOBS: JobTable = { ...coreJobs, ...accountsJobs, ...filesJobs, ...notificationsJobs };

function createTask(context: ServerContext, name: string): Task {
    return async (payload) => {
        try {
            await JOBS[name].run(context, payload);
        } catch (error) {
            // The message can quote a mail address, so it stays in the job's last_error column.
            context.logger.warn({ job: name }, 'job failed and will be retried');
            throw error;
        }
    };
}

function startRunner(context: ServerContext, pgPool: pg.Pool): Promise<Runner> {
    const cronItems = Object.entries(JOBS).flatMap(([task, { schedule }]) =>
        schedule ? [{ task, match: schedule }] : [],
    );
    return run({
        pgPool,
        concurrency: CONCURRENT_JOBS,
        // Without batching, a failure to store a job's result is an unhandled rejection, which ends
        // the process. With it, only the runner stops.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        noHandleSignals: true,
        logger: new WorkerLogger(() => () => {}),
        taskList: Object.fromEntries(
            Object.keys(JOBS).map((name) => [name, createTask(context, name)]),
        ),
        parsedCronItems: parseCronItems(cronItems),
    });
}

/** Keeps a runner going, and returns the function that stops it once its current jobs end. */
export async function startJobRunner(context: ServerContext): Promise<() => Promise<void>> {
    const { settings, logger } = context;
    const pool = createPool({ databaseUrl: settings.DATABASE_URL, logger, size: POOL_SIZE });
    let runner: Runner | undefined = await startRunner(context, pool);
    let isStopped = false;

    async function superviseRunner(): Promise<void> {
        while (!isStopped) {
            await runner?.promise;
            if (isStopped) return;
            logger.warn('job runner stopped and will be restarted');
            await setTimeout(RESTART_DELAY_MS);
            runner = await startRunner(context, pool).catch(() => undefined);
        }
        await stopRunner();
    }

    async function stopRunner(): Promise<void> {
        // stop() rejects when the runner has already stopped by itself.
        await runner?.stop().catch(() => {});
    }

    const supervision = superviseRunner();
    return async () => {
        isStopped = true;
        await Promise.all([stopRunner(), supervision]);
        await pool.end();
    };
}
