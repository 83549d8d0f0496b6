export function convertRowsToColumns(rows) {
    const fields = new Set(['id', ...rows.flatMap(Object.keys)]);
    return Object.fromEntries([...fields].map((field) => [field, rows.map((row) => row[field])]));
}
