import type { SqlParam } from './statement';

export type Filter = { condition: string; params: SqlParam[] };

/**
 * Joins the conditions whose value is defined; `?` marks the value's position. Unlike
 * `$1 is null or column = $1`, each combination gets its own plan and can use its index.
 */
export function buildFilter(valuesByCondition: Record<string, SqlParam>): Filter {
    const entries = Object.entries(valuesByCondition).filter(([, value]) => value !== undefined);
    const conditions = entries.map(([condition], index) =>
        condition.split('?').join(`$${index + 1}`),
    );
    return {
        condition: conditions.join(' and ') || 'true',
        params: entries.map(([, value]) => value),
    };
}
