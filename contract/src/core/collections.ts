/** Groups in order of first occurrence. Map.groupBy is missing from Node 20 and Hermes. */
export function groupBy<Item, Key>(
    items: readonly Item[],
    getKey: (item: Item) => Key,
): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function areDistinct(values: readonly unknown[]): boolean {
    return new Set(values).size === values.length;
}

/** A copy of `items` without `item` if it was present, and with it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Rows as one array per field, which is shorter as JSON and quicker to write. */
export type Columns<Row> = { [Field in keyof Row]: Row[Field][] };

export function convertColumnsToRows<Row extends { id: string }>(columns: Columns<Row>): Row[] {
    return columns.id.map((_id, index) => {
        const row = {} as Row;
        for (const field in columns) row[field] = columns[field][index];
        return row;
    });
}
