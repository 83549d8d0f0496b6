import {
    decodeTimetableReply,
    findNextFreeTestDate,
    Refusal,
    type IsoDate,
    type TestPlan,
    type TimetableReply,
} from '@zvono/contract';
import type { ErrorRequestHandler } from 'express';
import type { Database } from '../../db/database';
import { convertToRefusal } from '../../http/errorMapping';
import { getIdParam } from '../../http/request';

type TestPlanRow = Omit<TestPlan, 'timetable'> & { timetable: TimetableReply; today: IsoDate };

// $1 is the id of a test being moved, and $2 the subject of a new test; the other one is null.
const SELECT_TEST_PLAN = `
    select s.id as "subjectId", get_school_today(s.school_id) as today,
        to_json(get_class_timetable(s.class_id)) as timetable,
        array(
            select t.date::text from test_announcements t
            where t.class_id = s.class_id and t.id is distinct from $1
        ) as "testDates"
    from subjects s
    where s.id = coalesce($2, (select subject_id from test_announcements where id = $1))`;

/** Adds `nextDate` to the limit refusals that check_test_limits() raises. */
export function createLimitErrorHandler(db: Database): ErrorRequestHandler {
    return async (error, request, _response, _next) => {
        const { code } = convertToRefusal(error);
        if (code !== 'test_day_limit' && code !== 'test_week_limit') throw error;

        const { subjectId, date } = request.body;
        const params = request.method === 'PATCH' ? [getIdParam(request), null] : [null, subjectId];
        const { today, ...row }: TestPlanRow = JSON.parse(
            await db.readRow(request, SELECT_TEST_PLAN, params),
        );
        const plan = { ...row, timetable: decodeTimetableReply(row.timetable) };
        const nextDate = findNextFreeTestDate(plan, date > today ? date : today);
        throw nextDate
            ? new Refusal(code, { params: { nextDate } })
            : new Refusal('test_no_free_date');
    };
}
