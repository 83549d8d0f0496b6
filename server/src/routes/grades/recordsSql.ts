/**
 * The common table expressions grade_rows, final_rows and change_rows. `condition` may use the
 * columns that the three tables share. `extraGradeColumns` are added to grade_rows.
 */
export function buildRecordCtes(condition: string, extraGradeColumns: string): string {
    return `
    grade_rows as (
        select id, value, kind, date, note, created_by as "createdBy", ${extraGradeColumns}
        from grades where ${condition} order by date, created_at
    ),
    final_rows as (
        select id, student_id as "studentId", subject_id as "subjectId", period, value
        from final_grades where ${condition} order by created_at
    ),
    change_rows as (
        select id, grade_id as "gradeId", student_id as "studentId", subject_id as "subjectId",
            changed_by as "changedBy", changed_at as "changedAt", before, after
        from grade_changes where ${condition} order by changed_at
    )`;
}

/** The fields of GradeRecords, from the expressions of `buildRecordCtes`. */
export const RECORD_COLUMNS = `
    (select coalesce(json_agg(grade_rows), '[]') from grade_rows) as grades,
    (select coalesce(json_agg(final_rows), '[]') from final_rows) as "finalGrades",
    (select coalesce(json_agg(change_rows), '[]') from change_rows) as changes`;

export const SELECT_AUTHOR_IDS = `
    select "createdBy" from grade_rows union select "changedBy" from change_rows`;
