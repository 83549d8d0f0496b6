const PAGE_SIZE = 2000;

/**
 * Selects one page of `sql` as `{ items, next }`. Pages are cut by id, so `sql` continues with
 * `id > next`. `itemOrder` sorts the items within a page.
 */
export function buildPageSql(sql: string, itemOrder: string): string {
    return `
        select coalesce(json_agg(page order by ${itemOrder}), '[]') as items,
            case when count(*) = ${PAGE_SIZE} then (array_agg(id order by id desc))[1] end as next
        from (${sql} order by id limit ${PAGE_SIZE}) page`;
}
