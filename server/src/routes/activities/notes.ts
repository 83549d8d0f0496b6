import {
    activityNotePatchSchema,
    activityNoteSchema,
    activityQuerySchema,
    parseInput,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
    type RowResource,
} from '../../http/rowHandlers';

export const SELECT_NOTES = `
    select id, activity_id as "activityId", kind, title, body, created_at as "createdAt"
    from activity_notes`;

const NOTES: RowResource = { table: 'activity_notes', selectById: `${SELECT_NOTES} where id = $1` };

export function registerActivityNoteRoutes(router: Router, { db }: ServerContext): void {
    router.get('/activity-notes', async (request, response) => {
        const { activityId } = parseInput(activityQuerySchema, request.query);
        const sql = `${SELECT_NOTES} where activity_id = $1 order by created_at desc`;
        sendJson(response, await db.readList(request, sql, [activityId]));
    });

    router.post('/activity-notes', createInsertHandler(db, NOTES, activityNoteSchema));
    router.patch('/activity-notes/:id', createUpdateHandler(db, NOTES, activityNotePatchSchema));
    router.delete('/activity-notes/:id', createDeleteHandler(db, NOTES.table));
}
