import {
    linkOrderSchema,
    linkPatchSchema,
    linkSchema,
    parseInput,
    schoolQuerySchema,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { refuseWrite } from '../../db/rows';
import { getIdParam } from '../../http/request';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
    type RowResource,
} from '../../http/rowHandlers';

const SELECT_LINKS = `
    select id, school_id as "schoolId", title, url, description, category, audience, pinned,
        id in (select link_id from link_favourites) as favourite
    from links`;

const LINKS: RowResource = { table: 'links', selectById: `${SELECT_LINKS} where id = $1` };

const UPDATE_ORDER = `
    update links set sort_index = array_position($1::uuid[], id) where id = any($1) returning id`;

export function registerLinksRoutes(router: Router, { db }: ServerContext): void {
    router.get('/links', async (request, response) => {
        const { schoolId } = parseInput(schoolQuerySchema, request.query);
        const filter = buildFilter({ 'school_id = ?': schoolId });
        const sql = `${SELECT_LINKS} where ${filter.condition} order by sort_index, created_at, id`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/links', createInsertHandler(db, LINKS, linkSchema));
    router.patch('/links/:id', createUpdateHandler(db, LINKS, linkPatchSchema));
    router.delete('/links/:id', createDeleteHandler(db, LINKS.table));

    router.put('/links/order', async (request, response) => {
        const { ids } = parseInput(linkOrderSchema, request.body);
        await db.transact(request, async (transaction) => {
            const updatedRows = await transaction.queryRows(UPDATE_ORDER, [ids]);
            if (updatedRows.length < ids.length) await refuseWrite(transaction, 'links', ids);
        });
        response.status(204).end();
    });

    router.put('/links/:id/favourite', async (request, response) => {
        const id = getIdParam(request);
        const sql = 'insert into link_favourites (link_id) values ($1) on conflict do nothing';
        await db.transact(request, (transaction) => transaction.queryRows(sql, [id]));
        response.status(204).end();
    });

    router.delete('/links/:id/favourite', async (request, response) => {
        const id = getIdParam(request);
        const sql = 'delete from link_favourites where link_id = $1';
        await db.transact(request, (transaction) => transaction.queryRows(sql, [id]));
        response.status(204).end();
    });
}
