import type { SampleContext } from './types';

const UNREAD_COUNT = 5;

/** The other seeders raise their alerts at one instant; this spreads them over the past day. */
export async function seedNotifications({ transaction }: SampleContext): Promise<void> {
    await transaction.queryRows(
        `update notifications n
         set created_at = now() - ranked.rank * interval '37 minutes', read = n.read or ranked.rank > $1
         from (
            select id, row_number() over (partition by profile_id order by md5(kind || coalesce(params ->> 'studentName', ''))) as rank
            from notifications
         ) ranked
         where ranked.id = n.id`,
        [UNREAD_COUNT],
    );
}
