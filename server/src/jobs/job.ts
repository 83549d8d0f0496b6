import type { ServerContext } from '../context';

/** A background task, queued with the SQL function enqueue_job(). A failed run is retried. */
export type Job = {
    /** A crontab schedule such as "17 * * * *", for a job that runs periodically. */
    schedule?: string;
    run: (context: ServerContext, payload: unknown) => Promise<void>;
};

export type JobTable = Record<string, Job>;
