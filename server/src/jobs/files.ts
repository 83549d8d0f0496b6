import type { ServerContext } from '../context';
import type { JobTable } from './job';

/** Deletes the content first, so that a failure leaves a row for the next cleanup job to find. */
export async function deleteUpload(
    { fileStore, ownerPool }: ServerContext,
    fileId: string,
): Promise<void> {
    await fileStore.deleteFile(fileId);
    await ownerPool.query('delete from files where id = $1', [fileId]);
}

export const filesJobs: JobTable = {
    delete_unused_uploads: {
        schedule: '23 * * * *',
        async run(context) {
            // No message can attach an expired file, so its content is then safe to delete.
            const { rows } = await context.ownerPool.query<{ id: string }>(
                `update files set status = 'expired'
                 where status <> 'attached' and created_at < now()
                    - case status when 'uploaded' then interval '1 day' else interval '1 hour' end
                 returning id`,
            );
            for (const { id } of rows) await deleteUpload(context, id);
        },
    },
};
