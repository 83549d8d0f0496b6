import type { JobTable } from './job';

export const coreJobs: JobTable = {
    // The queue itself waits four hours before it retries the jobs of a server that was killed.
    unlock_abandoned_jobs: {
        schedule: '*/5 * * * *',
        async run({ ownerPool }) {
            await ownerPool.query(
                `select graphile_worker.force_unlock_workers(array(
                    select locked_by from graphile_worker.jobs
                    where locked_at < now() - interval '5 minutes'
                ))`,
            );
        },
    },
    delete_expired_sessions: {
        schedule: '7 * * * *',
        async run({ ownerPool }) {
            await ownerPool.query('delete from sessions where expires_at < now()');
        },
    },
    delete_expired_idempotency_keys: {
        schedule: '9 * * * *',
        async run({ ownerPool }) {
            await ownerPool.query(
                "delete from idempotency_keys where created_at < now() - interval '1 day'",
            );
        },
    },
};
