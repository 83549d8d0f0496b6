import {
    parseInput,
    Refusal,
    rolloverSchema,
    rolloverSourceQuerySchema,
    type RolloverInput,
    type RolloverResult,
} from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { insertRow } from '../../db/rows';
import type { Transaction } from '../../db/transaction';
import { sendJson } from '../../http/response';

// The earliest year that still has enrolled students, so undecided students come before a new run.
// The join is FULL because an inner one is planned as an index look-up for each student.
const SELECT_SOURCE = `
    select y.id as "yearId", y.closed_at is not null as "isClosed", array(
        select json_build_object(
            'id', s.id, 'fullName', s.full_name, 'surname', s.surname, 'classId', e.class_id,
            'hasFailingGrade', s.id in (
                select student_id from final_grades
                where school_id = $1 and year_id = y.id and period = 'year' and value = 1
            )
        )
        from (select * from enrolments where school_id = $1 and year_id = y.id and end_date is null) e
        full join (select * from students where school_id = $1) s on s.id = e.student_id
        where num_nulls(e.student_id, s.id) = 0
        order by s.sort_key
    ) as students
    from school_years y
    where y.school_id = $1 and y.school_id = any((select get_admin_school_ids())::uuid[])
        and y.id in (select year_id from enrolments where school_id = $1 and end_date is null)
    order by y.start_date limit 1`;

type SourceYear = { schoolId: string; startDate: string };

/** A year with the same label is reused, whatever dates the request names. */
async function findOrInsertYear(
    transaction: Transaction,
    { schoolId, startDate: sourceStartDate }: SourceYear,
    year: RolloverInput['year'],
): Promise<string> {
    const [existingYear] = await transaction.queryRows<{ id: string; startDate: string }>(
        'select id, start_date as "startDate" from school_years where school_id = $1 and label = $2',
        [schoolId, year.label],
    );
    if ((existingYear ?? year).startDate <= sourceStartDate)
        throw new Refusal('new_year_not_later');
    return existingYear?.id ?? insertRow(transaction, 'school_years', { ...year, schoolId });
}

async function runRollover(
    transaction: Transaction,
    { sourceYearId, year, classes, decisions }: RolloverInput,
): Promise<RolloverResult> {
    await transaction.queryRows('select mute_alerts()');
    const sourceYear = await transaction.queryRow<SourceYear>(
        'select school_id as "schoolId", start_date as "startDate" from school_years where id = $1',
        [sourceYearId],
    );
    await transaction.queryRows('select close_year($1)', [sourceYearId]);
    const yearId = await findOrInsertYear(transaction, sourceYear, year);

    await transaction.queryRows('select copy_classes_forward($1, $2, $3, $4)', [
        sourceYearId,
        yearId,
        classes.map(({ sourceClassId }) => sourceClassId),
        classes.map(({ name }) => name),
    ]);
    const { settledCount } = await transaction.queryRow<{ settledCount: number }>(
        `select settle_students(source, target, $3, $4, $5) as "settledCount"
         from school_years source, school_years target where source.id = $1 and target.id = $2`,
        [
            sourceYearId,
            yearId,
            decisions.map(({ studentId }) => studentId),
            decisions.map(({ outcome }) => outcome),
            decisions.map((decision) => ('className' in decision ? decision.className : null)),
        ],
    );
    return { yearId, settledCount };
}

export function registerRolloverRoutes(router: Router, { db }: ServerContext): void {
    router.get('/rollover-sources', async (request, response) => {
        const { schoolId } = parseInput(rolloverSourceQuerySchema, request.query);
        sendJson(response, await db.readList(request, SELECT_SOURCE, [schoolId]));
    });

    router.post('/rollovers', async (request, response) => {
        const input = parseInput(rolloverSchema, request.body);
        const result = await db.transact(request, (transaction) => runRollover(transaction, input));
        response.status(201).json(result);
    });
}
