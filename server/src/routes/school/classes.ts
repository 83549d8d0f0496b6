import { classFilterSchema, classPatchSchema, classSchema, parseInput } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
    type RowResource,
} from '../../http/rowHandlers';

const SELECT_CLASSES = `
    select c.id, c.school_id as "schoolId", c.year_id as "yearId", c.name,
        c.class_teacher_id as "classTeacherId", t.full_name as "classTeacherName"
    from classes c left join staff t on t.id = c.class_teacher_id`;

const CLASSES: RowResource = { table: 'classes', selectById: `${SELECT_CLASSES} where c.id = $1` };

export function registerClassRoutes(router: Router, { db }: ServerContext): void {
    router.get('/classes', async (request, response) => {
        const query = parseInput(classFilterSchema, request.query);
        const filter = buildFilter({
            'c.school_id = ?': query.schoolId,
            'c.year_id = ?': query.yearId,
        });
        const sql = `${SELECT_CLASSES} where ${filter.condition} order by c.name`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/classes', createInsertHandler(db, CLASSES, classSchema));
    router.patch('/classes/:id', createUpdateHandler(db, CLASSES, classPatchSchema));
    router.delete('/classes/:id', createDeleteHandler(db, CLASSES.table));
}
