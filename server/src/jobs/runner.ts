import {
    Logger as WorkerLogger,
    parseCronItems,
    run,
    type Runner,
    type Task,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { accountsJobs } from './accounts';
import { coreJobs } from './core';
import { filesJobs } from './files';
import type { JobTable } from './job';
import { notificationsJobs } from './notifications';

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

export function startJobRunner(context: ServerContext): Promise<Runner> {
    const cronItems = Object.entries(JOBS).flatMap(([task, { schedule }]) =>
        schedule ? [{ task, match: schedule }] : [],
    );
    return run({
        connectionString: context.settings.DATABASE_URL,
        concurrency: 2,
        maxPoolSize: 3,
        noHandleSignals: true,
        logger: new WorkerLogger(() => () => {}),
        taskList: Object.fromEntries(
            Object.keys(JOBS).map((name) => [name, createTask(context, name)]),
        ),
        parsedCronItems: parseCronItems(cronItems),
    });
}
