const GRADE_COLUMNS_BY_FIELD = {
    id: 'id',
    value: 'value',
    kind: 'kind',
    date: 'date',
    note: 'note',
    createdBy: 'created_by',
};

type RecordSourceOptions = {
    /** May use the columns that grades, final_grades and grade_changes share. */
    condition: string;
    /** Added to grade_columns. */
    extraColumnsByField: Record<string, string>;
    gradeOrderClause?: string;
};

/** The FROM items grade_columns, final_list and change_list, of one row each. */
export function buildRecordSources({
    condition,
    extraColumnsByField,
    gradeOrderClause = '',
}: RecordSourceOptions): string {
    const gradeArrays = Object.entries({ ...GRADE_COLUMNS_BY_FIELD, ...extraColumnsByField }).map(
        ([field, column]) => `coalesce(array_agg(${column}), '{}') as "${field}"`,
    );
    return `
    lateral (
        select ${gradeArrays.join(', ')}
        from (select * from grades where ${condition} ${gradeOrderClause}) grade
    ) grade_columns,
    lateral (
        select coalesce(json_agg(item), '[]') as items from (
            select id, student_id as "studentId", subject_id as "subjectId", period, value
            from final_grades where ${condition} order by created_at
        ) item
    ) final_list,
    lateral (
        select coalesce(json_agg(item), '[]') as items, array_agg("changedBy") as author_ids from (
            select id, grade_id as "gradeId", student_id as "studentId", subject_id as "subjectId",
                changed_by as "changedBy", changed_at as "changedAt", before, after
            from grade_changes where ${condition} order by changed_at
        ) item
    ) change_list`;
}

/** The fields of GradeRecords, from the items of `buildRecordSources`. */
export const RECORD_COLUMNS = `
    to_json(grade_columns) as grades, final_list.items as "finalGrades", change_list.items as changes`;

/** An array of the Staff ids that entered or changed those records, with duplicates. */
export const RECORD_AUTHOR_IDS = 'grade_columns."createdBy" || change_list.author_ids';
