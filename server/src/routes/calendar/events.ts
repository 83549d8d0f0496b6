import {
    calendarEventPatchSchema,
    calendarEventSchema,
    calendarFilterSchema,
    parseInput,
    type CalendarEventInput,
    type CalendarFilter,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { buildFilter, type Filter } from '../../db/filter';
import { insertRow, type RowValues } from '../../db/rows';
import type { Transaction } from '../../db/transaction';
import { sendJson } from '../../http/response';
import { createDeleteHandler, createUpdateHandler } from '../../http/rowHandlers';

export const SELECT_EVENTS = `
    select id, school_id as "schoolId", class_id as "classId", owner_profile_id as "ownerProfileId",
        title, description, start_at as start, end_at as "end", all_day as "allDay"
    from calendar_events`;

const EVENTS = { table: 'calendar_events', selectById: `${SELECT_EVENTS} where id = $1` };

// Families store this list on the device, so it leaves out school events older than a year.
const STUDENT_CONDITION = `(
    owner_profile_id = (select get_profile_id())
    or coalesce(end_at, start_at) > now() - interval '1 year' and (
        class_id = any(array(select class_id from class_members where student_id = ?))
        or owner_profile_id is null and class_id is null
            and school_id = (select school_id from enrolments where student_id = ? limit 1)
    )
)`;

export function buildEventFilter({ studentId, schoolId, classId }: CalendarFilter): Filter {
    return buildFilter({
        [STUDENT_CONDITION]: studentId,
        'owner_profile_id is null and school_id = ?': schoolId,
        'class_id = ?': classId,
    });
}

function convertToRow({ start, end, ...values }: Partial<CalendarEventInput>): RowValues {
    return { ...values, startAt: start, endAt: end };
}

/** Without ownerProfileId and classId, an admin's event is the school's and anyone else's is private. */
async function resolveOwnerId(
    transaction: Transaction,
    { ownerProfileId, classId }: CalendarEventInput,
): Promise<string | null> {
    if (ownerProfileId !== undefined) return ownerProfileId;
    if (classId) return null;
    const caller = await transaction.queryRow<{ id: string; isAdmin: boolean }>(
        'select get_profile_id() as id, cardinality(get_admin_school_ids()) > 0 as "isAdmin"',
    );
    return caller.isAdmin ? null : caller.id;
}

export function registerEventRoutes(router: Router, { db }: ServerContext): void {
    router.get('/calendar-events', async (request, response) => {
        const filter = buildEventFilter(parseInput(calendarFilterSchema, request.query));
        const sql = `${SELECT_EVENTS} where ${filter.condition} order by start_at, id`;
        sendJson(response, await db.readList(request, sql, filter.params));
    });
    router.post('/calendar-events', async (request, response) => {
        const input = parseInput(calendarEventSchema, request.body);
        const event = await db.transactOnce(request, async (transaction) => {
            const ownerProfileId = await resolveOwnerId(transaction, input);
            const values = convertToRow({ ...input, ownerProfileId });
            const id = await insertRow(transaction, EVENTS.table, values);
            return transaction.queryRow(EVENTS.selectById, [id]);
        });
        response.status(201).json(event);
    });
    router.patch(
        '/calendar-events/:id',
        createUpdateHandler(db, EVENTS, calendarEventPatchSchema.transform(convertToRow)),
    );
    router.delete('/calendar-events/:id', createDeleteHandler(db, EVENTS.table));
}
