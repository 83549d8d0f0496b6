import {
    parseInput,
    timetableSlotFilterSchema,
    timetableSlotPatchSchema,
    timetableSlotSchema,
    type TimetableSlotInput,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import type { RowValues } from '../../db/rows';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
} from '../../http/rowHandlers';

const SELECT_SLOTS = `
    select id, class_id as "classId", weekday, lesson_no as "lessonNo",
        to_char(start_time, 'HH24:MI') as start, to_char(end_time, 'HH24:MI') as "end",
        subject_id as "subjectId", room, student_id as "studentId"
    from timetable_slots`;

const SLOTS = { table: 'timetable_slots', selectById: `${SELECT_SLOTS} where id = $1` };

function convertToRow({ start, end, ...values }: Partial<TimetableSlotInput>): RowValues {
    return { ...values, startTime: start, endTime: end };
}

export function registerSlotRoutes(router: Router, { db }: ServerContext): void {
    router.get('/timetable-slots', async (request, response) => {
        const query = parseInput(timetableSlotFilterSchema, request.query);
        const filter = buildFilter({
            'school_id = ?': query.schoolId,
            'class_id = ?': query.classId,
            [`id in (
                select slot_id from slot_rosters join enrolments using (class_id, student_id)
                where student_id = ? and end_date is null
            )`]: query.studentId,
        });
        const sql = `${SELECT_SLOTS} where ${filter.condition} order by weekday, lesson_no`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });
    router.post(
        '/timetable-slots',
        createInsertHandler(db, SLOTS, timetableSlotSchema.transform(convertToRow)),
    );
    router.patch(
        '/timetable-slots/:id',
        createUpdateHandler(db, SLOTS, timetableSlotPatchSchema.transform(convertToRow)),
    );
    router.delete('/timetable-slots/:id', createDeleteHandler(db, SLOTS.table));
}
