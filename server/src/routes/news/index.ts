import {
    newsFilterSchema,
    newsPatchSchema,
    newsReadSchema,
    newsSchema,
    parseInput,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { getIdParam } from '../../http/request';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
    type RowResource,
} from '../../http/rowHandlers';

const PAGE_SIZE = 20;

const SELECT_NEWS = `
    select n.id, n.class_id as "classId", (select name from classes where id = n.class_id) as "className",
        n.title, n.body, n.created_by as "createdBy", author.full_name as "authorName",
        n.created_at as "createdAt", n.edited_at is not null as edited,
        n.created_at > now() - interval '14 days'
            and (select true from news_reads where news_id = n.id) is null
            and author.profile_id is distinct from (select get_profile_id()) as "isNew"
    from news n
    left join lateral (select full_name, profile_id from staff where id = n.created_by limit 1) author on true`;

// Reading an item also reads its alert.
const MARK_READ = `
    with read_alerts as (
        update notifications set read = true where target_id = any($1) and not read
    )
    insert into news_reads (news_id) select id from news where id = any($1) on conflict do nothing`;

// Unlike IN, this comparison with an array runs before the policies, so they see no other class's news.
const FOR_STUDENT = `
    n.school_id = (select school_id from students where id = ?)
    and (n.class_id is null or n.class_id = any(array(select class_id from class_members where student_id = ?)))`;

const NEWS: RowResource = { table: 'news', selectById: `${SELECT_NEWS} where n.id = $1` };

export function registerNewsRoutes(router: Router, { db }: ServerContext): void {
    router.get('/news', async (request, response) => {
        const query = parseInput(newsFilterSchema, request.query);
        const filter = buildFilter({
            'n.school_id = ?': query.schoolId,
            '(n.class_id is null or n.class_id = ?)': query.classId,
            [FOR_STUDENT]: query.studentId,
            '(n.created_at, n.id) < (select created_at, id from news where id = ?)': query.cursor,
        });
        // With a constant limit, the planner would sort all of the school's news instead of using the index.
        const sql = `
            select coalesce(json_agg(page), '[]') as items, (array_agg(page.id))[${PAGE_SIZE}] as next
            from (
                ${SELECT_NEWS} where ${filter.condition}
                order by n.created_at desc, n.id desc limit (select ${PAGE_SIZE})
            ) page`;
        sendJson(response, await db.readRow(request, sql, filter.params));
    });

    router.get('/news/:id', async (request, response) => {
        sendJson(response, await db.readRow(request, NEWS.selectById, [getIdParam(request)]));
    });

    router.post('/news', createInsertHandler(db, NEWS, newsSchema));
    router.patch('/news/:id', createUpdateHandler(db, NEWS, newsPatchSchema));
    router.delete('/news/:id', createDeleteHandler(db, NEWS.table));

    router.post('/news-reads', async (request, response) => {
        const { newsIds } = parseInput(newsReadSchema, request.body);
        await db.transact(request, (transaction) => transaction.queryRows(MARK_READ, [newsIds]));
        response.status(204).end();
    });
}
