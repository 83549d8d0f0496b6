import { getGenericAlertTitle, type Language } from '@zvono/contract';
import { postToGateway, type PushMessage } from '../adapters/pushGateway';
import type { JobTable } from './job';

const INBOX_RETENTION_DAYS = 180;

/** Parallel arrays, written by enqueue_pushes(). */
type PushBatch = { notificationIds: string[]; sessionIds: string[] };
type Delivery = Omit<PushMessage, 'title'> & { language: Language };

// Skips alerts that were read or removed, and sessions that ended, since the job was queued.
const SELECT_DELIVERIES = `
    select n.id as "notificationId", n.category, t.platform, t.token, p.language
    from unnest($1::uuid[], $2::uuid[]) batch (notification_id, session_id)
    join sessions s on s.id = batch.session_id and s.expires_at > now()
    join notifications n on n.profile_id = s.profile_id and not n.read and n.id = batch.notification_id
    join push_tokens t on t.session_id = s.id
    join profiles p on p.id = n.profile_id`;

export const notificationsJobs: JobTable = {
    send_pushes: {
        async run({ ownerPool, settings }, payload) {
            if (!settings.PUSH_GATEWAY_URL) return;
            const { notificationIds, sessionIds } = payload as PushBatch;
            const { rows } = await ownerPool.query<Delivery>(SELECT_DELIVERIES, [
                notificationIds,
                sessionIds,
            ]);
            if (rows.length === 0) return;

            const unregisteredTokens = await postToGateway(
                { url: settings.PUSH_GATEWAY_URL, iosTopic: settings.PUSH_IOS_TOPIC },
                rows.map(({ language, ...row }) => ({
                    ...row,
                    title: getGenericAlertTitle(language),
                })),
            );
            await ownerPool.query('delete from push_tokens where token = any($1)', [
                unregisteredTokens,
            ]);
        },
    },
    delete_old_notifications: {
        schedule: '23 2 * * *',
        async run({ ownerPool }) {
            await ownerPool.query(
                'delete from notifications where created_at < now() - make_interval(days => $1)',
                [INBOX_RETENTION_DAYS],
            );
        },
    },
};
