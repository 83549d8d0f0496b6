import {
    bellSchedulePatchSchema,
    bellScheduleSchema,
    classShiftSchema,
    parseInput,
    schoolQuerySchema,
    type BellScheduleInput,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter } from '../../db/filter';
import type { RowValues } from '../../db/rows';
import { getIdParam } from '../../http/request';
import { sendJson } from '../../http/response';
import {
    createDeleteHandler,
    createInsertHandler,
    createUpdateHandler,
} from '../../http/rowHandlers';

const SELECT_SCHEDULES = 'select id, name, periods from bell_schedules';

const SCHEDULES = { table: 'bell_schedules', selectById: `${SELECT_SCHEDULES} where id = $1` };

const UPSERT_CLASS_SHIFT = `
    insert into class_shifts (class_id, week_a_schedule_id, week_b_schedule_id) values ($1, $2, $3)
    on conflict (class_id) do update set week_a_schedule_id = $2, week_b_schedule_id = $3
    returning class_id as "classId", week_a_schedule_id as "weekAScheduleId",
        week_b_schedule_id as "weekBScheduleId"`;

function convertToRow({ periods, ...values }: Partial<BellScheduleInput>): RowValues {
    return { ...values, periods: periods && JSON.stringify(periods) };
}

export function registerBellScheduleRoutes(router: Router, { db }: ServerContext): void {
    router.get('/bell-schedules', async (request, response) => {
        const query = parseInput(schoolQuerySchema, request.query);
        const filter = buildFilter({ 'school_id = ?': query.schoolId });
        const sql = `${SELECT_SCHEDULES} where ${filter.condition} order by created_at, id`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });
    router.post(
        '/bell-schedules',
        createInsertHandler(db, SCHEDULES, bellScheduleSchema.transform(convertToRow)),
    );
    router.patch(
        '/bell-schedules/:id',
        createUpdateHandler(db, SCHEDULES, bellSchedulePatchSchema.transform(convertToRow)),
    );
    router.delete('/bell-schedules/:id', createDeleteHandler(db, SCHEDULES.table));

    router.put('/class-shifts/:id', async (request, response) => {
        const classId = getIdParam(request);
        const { weekAScheduleId, weekBScheduleId } = parseInput(classShiftSchema, request.body);
        const shift = await db.transact(request, (transaction) =>
            transaction.queryRow(UPSERT_CLASS_SHIFT, [classId, weekAScheduleId, weekBScheduleId]),
        );
        response.json(shift);
    });
}
