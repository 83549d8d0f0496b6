import { addDays, type GradeDetails, type GradeKind } from '@zvono/contract';
import { GRADE_TOPICS } from './gradeTopics';
import { getLatestSchoolDay } from './schoolDays';
import type { SampleClass, SeedContext } from './types';

const UNANNOUNCED_KINDS: GradeKind[] = ['oral', 'other', 'oral'];
const ALL_KINDS: GradeKind[] = ['oral', 'test', 'written', 'oral', 'test', 'other'];
const TEACHING_DAY_COUNT = 280;

type Assessment = Omit<GradeDetails, 'value'>;

/** A subject's held tests, and other graded work on its lesson days, oldest first. */
export async function listAssessments(
    { transaction, today }: SeedContext,
    { year, subjects }: SampleClass,
    subjectIndex: number,
): Promise<Assessment[]> {
    const { id, name } = subjects[subjectIndex];
    const [lastDate] = [addDays(today, -4), addDays(year.startDate, TEACHING_DAY_COUNT)].sort();
    const heldTests = await transaction.queryRows<Assessment>(
        `select date, case kind when 'exam' then 'other' else kind end as kind, topic as note
         from test_announcements where subject_id = $1 and date <= $2`,
        [id, lastDate],
    );
    const { weekdays } = await transaction.queryRow<{ weekdays: number[] | null }>(
        'select array_agg(weekday) as weekdays from timetable_slots where subject_id = $1',
        [id],
    );

    // Only the current year has announced tests.
    const kinds = year.isCurrent ? UNANNOUNCED_KINDS : ALL_KINDS;
    const intervalDays = 38 + (subjectIndex % 4) * 5;
    const otherWork: Assessment[] = [];
    const firstDate = addDays(year.startDate, 12 + subjectIndex);
    for (let date = firstDate; date <= lastDate; date = addDays(date, intervalDays)) {
        otherWork.push({
            date: getLatestSchoolDay(date, weekdays ?? undefined),
            kind: kinds[otherWork.length % kinds.length],
            note: GRADE_TOPICS[name][otherWork.length] ?? '',
        });
    }
    return [...heldTests, ...otherWork].sort((first, second) =>
        first.date.localeCompare(second.date),
    );
}
