import { decodeTimetableReply, type Timetable, type TimetableReply } from '@zvono/contract';
import type { Transaction } from '../../server/src/db/transaction';
import type { SampleClass } from './types';

/** `classes` belong to one year. */
export async function readTimetable(
    transaction: Transaction,
    classes: Pick<SampleClass, 'id' | 'year'>[],
): Promise<Timetable> {
    const reply = await transaction.queryRow<TimetableReply>(
        'select * from build_timetable($1, $2::uuid[], array(select s from timetable_slots s where class_id = any($2)))',
        [classes[0].year.id, classes.map(({ id }) => id)],
    );
    return decodeTimetableReply(reply);
}
