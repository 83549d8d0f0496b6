import type { SampleContext } from './types';

const UNREAD_COUNT = 5;

/** The other seeders raise their alerts at one instant; this dates each by its target, if it can. */
export async function seedNotifications({ transaction }: SampleContext): Promise<void> {
    await transaction.queryRows(
        `update notifications n set created_at = coalesce(
             (select created_at from grades where id = n.target_id),
             (select created_at from news where id = n.target_id),
             (select date + time '11:20' from absences where id = n.target_id),
             (select max(sent_at) from messages where conversation_id = n.target_id),
             now() - length(kind) * interval '13 minutes'
         )`,
    );
    await transaction.queryRows(
        `update notifications n set read = true
         where $1 <= (
             select count(*) from notifications newer
             where newer.profile_id = n.profile_id and newer.created_at > n.created_at
         )`,
        [UNREAD_COUNT],
    );
}
