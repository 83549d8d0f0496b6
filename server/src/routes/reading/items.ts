import {
    parseInput,
    readingItemFilterSchema,
    readingItemPatchSchema,
    readingItemSchema,
} from '@zvono/contract';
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

const ITEM_COLUMNS =
    'i.id, i.subject_id as "subjectId", s.name as "subjectName", i.title, i.author, i.mandatory';
// $1 is the studentId, which is the first filter of the list.
const STUDENT_ITEM_COLUMNS = `${ITEM_COLUMNS},
    i.id = any(array(select item_id from reading_marks where student_id = $1 and read)) as read`;
const FROM_ITEMS =
    'from reading_items i join subjects s on s.class_id = i.class_id and s.id = i.subject_id';

const ITEMS: RowResource = {
    table: 'reading_items',
    selectById: `select ${ITEM_COLUMNS} ${FROM_ITEMS} where i.id = $1`,
};

export function registerReadingItemRoutes(router: Router, { db }: ServerContext): void {
    router.get('/reading-items', async (request, response) => {
        const query = parseInput(readingItemFilterSchema, request.query);
        const filter = buildFilter({
            'i.subject_id = any(array(select subject_id from subject_rosters where student_id = ?))':
                query.studentId,
            'i.class_id = ?': query.classId,
            'i.subject_id = ?': query.subjectId,
        });
        const sql = `select ${query.studentId ? STUDENT_ITEM_COLUMNS : ITEM_COLUMNS} ${FROM_ITEMS}
            where ${filter.condition} order by s.name, i.mandatory desc, i.created_at`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });

    router.post('/reading-items', createInsertHandler(db, ITEMS, readingItemSchema));
    router.patch('/reading-items/:id', createUpdateHandler(db, ITEMS, readingItemPatchSchema));
    router.delete('/reading-items/:id', createDeleteHandler(db, ITEMS.table));
}
