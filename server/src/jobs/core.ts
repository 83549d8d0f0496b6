import type { JobTable } from './job';

export const coreJobs: JobTable = {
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
