import {
    formatAlert,
    formatNotificationCursor,
    NOTIFICATION_PAGE_SIZE,
    notificationFilterSchema,
    notificationPatchSchema,
    parseInput,
    type Language,
    type List,
    type NotificationItem,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { updateRow } from '../../db/rows';
import { getIdParam, getRequestLanguage } from '../../http/request';
import { sendJson } from '../../http/response';
import { createDeleteHandler } from '../../http/rowHandlers';

type NotificationRow = Omit<NotificationItem, 'title' | 'body'>;

// createdAt is text because the cursor needs the microseconds that a JavaScript Date drops.
const SELECT_NOTIFICATIONS = `
    select id, profile_id as "profileId", membership_id as "membershipId", student_id as "studentId",
        category, kind, params, target_type as "targetType", target_id as "targetId",
        to_char(created_at, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"') as "createdAt", read
    from notifications`;

const SELECT_UNREAD_COUNTS = `
    select membership_id as "membershipId", count(*) as "unreadCount"
    from notifications where not read group by membership_id`;

function addAlertText(row: NotificationRow, language: Language): NotificationItem {
    return Object.assign(row, formatAlert(row.kind, row.params, language));
}

export function registerInboxRoutes(router: Router, { db }: ServerContext): void {
    router.get('/notifications', async (request, response) => {
        const query = parseInput(notificationFilterSchema, request.query);
        const filter = buildFilter({
            'category = ?': query.category,
            'student_id = ?': query.studentId,
            '(created_at, id) < ((?::text[])[1]::timestamptz, (?::text[])[2]::uuid)': query.cursor,
        });
        // The index orders read and unread rows separately, so a page is merged from both.
        const sql = `
            select page.* from unnest(array[${query.unread ? 'false' : 'false, true'}]) is_read, lateral (
                ${SELECT_NOTIFICATIONS} where read = is_read and ${filter.condition}
                order by created_at desc, id desc limit ${NOTIFICATION_PAGE_SIZE + 1}
            ) page
            order by "createdAt" collate "C" desc, id desc limit ${NOTIFICATION_PAGE_SIZE + 1}`;
        const rows: NotificationRow[] = JSON.parse(
            await db.readList(request, sql, filter.params),
        ).items;

        const language = getRequestLanguage(request);
        const items = rows
            .slice(0, NOTIFICATION_PAGE_SIZE)
            .map((row) => addAlertText(row, language));
        const next =
            rows.length > items.length
                ? formatNotificationCursor(items[items.length - 1])
                : undefined;
        response.json({ items, next } satisfies List<NotificationItem>);
    });

    router.get('/unread-notification-counts', async (request, response) => {
        sendJson(response, await db.readList(request, SELECT_UNREAD_COUNTS));
    });

    router.patch('/notifications/:id', async (request, response) => {
        const id = getIdParam(request);
        const values = parseInput(notificationPatchSchema, request.body);
        const row = await db.transact(request, async (transaction) => {
            await updateRow(transaction, 'notifications', id, values);
            return transaction.queryRow<NotificationRow>(`${SELECT_NOTIFICATIONS} where id = $1`, [
                id,
            ]);
        });
        response.json(addAlertText(row, getRequestLanguage(request)));
    });

    router.delete('/notifications/:id', createDeleteHandler(db, 'notifications'));

    router.post('/notifications/read-all', async (request, response) => {
        await db.transact(request, (transaction) =>
            transaction.queryRows('update notifications set read = true where not read'),
        );
        response.status(204).end();
    });
}
