/** A subquery for the year that `findCurrentYear` picks. `schoolIdSql` is a column or a placeholder. */
export function selectCurrentYearId(schoolIdSql: string): string {
    return `(
        select id from school_years y where y.school_id = ${schoolIdSql}
        order by case when is_year_open(y) then y.start_date end, y.start_date desc
        limit 1
    )`;
}
