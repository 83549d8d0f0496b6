import {
    decodeTimetableReply,
    getLessonsOnDate,
    lessonChangePatchSchema,
    lessonChangeSchema,
    parseInput,
    Refusal,
    type LessonChangeInput,
    type TimetableReply,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { insertRow } from '../../db/rows';
import type { Transaction } from '../../db/transaction';
import { createDeleteHandler, createUpdateHandler } from '../../http/rowHandlers';

const CHANGES = {
    table: 'lesson_changes',
    selectById: `
        select c.id, c.slot_id as "slotId", c.date, c.cancelled, c.room, c.note,
            c.substitute_id as "substituteId", t.full_name as "substituteName"
        from lesson_changes c left join staff t on t.id = c.substitute_id
        where c.id = $1`,
};

async function requireLessonOnDate(
    transaction: Transaction,
    { slotId, date }: LessonChangeInput,
): Promise<void> {
    const reply = await transaction.queryRow<TimetableReply>(
        'select * from get_class_timetable((select class_id from timetable_slots where id = $1))',
        [slotId],
    );
    const lessons = getLessonsOnDate(decodeTimetableReply(reply), date);
    if (!lessons.some((lesson) => lesson.slotId === slotId))
        throw new Refusal('lesson_not_on_date');
}

export function registerLessonChangeRoutes(router: Router, { db }: ServerContext): void {
    router.post('/lesson-changes', async (request, response) => {
        const input = parseInput(lessonChangeSchema, request.body);
        const change = await db.transactOnce(request, async (transaction) => {
            // The insert comes first so that the policy refuses a caller before the date is checked.
            const id = await insertRow(transaction, CHANGES.table, input);
            await requireLessonOnDate(transaction, input);
            return transaction.queryRow(CHANGES.selectById, [id]);
        });
        response.status(201).json(change);
    });
    router.patch('/lesson-changes/:id', createUpdateHandler(db, CHANGES, lessonChangePatchSchema));
    router.delete('/lesson-changes/:id', createDeleteHandler(db, CHANGES.table));
}
