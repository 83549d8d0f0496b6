import type { Transaction } from '../../db/transaction';

/**
 * The subject_rosters of a group subject `s`, as an array. The view looks up each member of the class,
 * which is slow for every group of a school.
 */
export const GROUP_STUDENT_IDS = `array(
    select student_id from subject_students where subject_id = s.id
    intersect
    select student_id from class_members where class_id = s.class_id
)`;

type Roster = { subjectId: string; studentIds: string[] };

const ROSTERS = 'json_to_recordset($1) roster ("subjectId" uuid, "studentIds" uuid[])';

/** Rows of students who have moved or left are kept, as the record of the group they were in. */
export async function replaceRosters(transaction: Transaction, rosters: Roster[]): Promise<void> {
    const params = [JSON.stringify(rosters)];
    await transaction.queryRows(
        `delete from subject_students r using ${ROSTERS}, subjects s, class_members m
         where r.subject_id = roster."subjectId" and r.student_id <> all(roster."studentIds")
            and s.id = r.subject_id and m.class_id = s.class_id and m.student_id = r.student_id`,
        params,
    );
    await transaction.queryRows(
        `insert into subject_students (subject_id, student_id)
         select "subjectId", unnest("studentIds") from ${ROSTERS}
         on conflict do nothing`,
        params,
    );
}
