import { guardianshipFilterSchema, guardianshipSchema, parseInput } from '@zvono/contract';
import type { RequestHandler, Router } from 'express';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { buildFilter } from '../../db/filter';
import { getIdParam } from '../../http/request';
import { sendJson } from '../../http/response';
import { createDeleteHandler } from '../../http/rowHandlers';

const SELECT_GUARDIANSHIPS = `
    select g.id, g.school_id as "schoolId", g.student_id as "studentId",
        g.parent_profile_id as "parentProfileId",
        (select full_name from profiles where id = g.parent_profile_id) as "parentName"
    from guardianships g`;

function createUnlinkHandler(db: Database, table: 'students' | 'staff'): RequestHandler {
    return async (request, response) => {
        const id = getIdParam(request);
        await db.transact(request, (transaction) =>
            transaction.queryRow(`select unlink_login(id) from ${table} where id = $1`, [id]),
        );
        response.status(204).end();
    };
}

export function registerLoginLinkRoutes(router: Router, { db }: ServerContext): void {
    router.get('/guardianships', async (request, response) => {
        const query = parseInput(guardianshipFilterSchema, request.query);
        const filter = buildFilter({
            'g.school_id = ?': query.schoolId,
            'g.student_id = ?': query.studentId,
        });
        const sql = `${SELECT_GUARDIANSHIPS} where ${filter.condition} order by g.created_at`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/guardianships', async (request, response) => {
        const { studentId, parentProfileId } = parseInput(guardianshipSchema, request.body);
        const guardianship = await db.transactOnce(request, async (transaction) => {
            const { id } = await transaction.queryRow<{ id: string }>(
                'select link_guardian(id, $2) as id from students where id = $1',
                [studentId, parentProfileId],
            );
            return transaction.queryRow(`${SELECT_GUARDIANSHIPS} where g.id = $1`, [id]);
        });
        response.status(201).json(guardianship);
    });

    router.delete('/guardianships/:id', createDeleteHandler(db, 'guardianships'));
    router.delete('/students/:id/login', createUnlinkHandler(db, 'students'));
    router.delete('/staff/:id/login', createUnlinkHandler(db, 'staff'));
}
