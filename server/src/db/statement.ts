import type pg from 'pg';

type SqlScalar = string | number | boolean | null | undefined;
/** Objects are excluded: a value that throws while pg serialises it corrupts a pipeline. */
export type SqlParam = SqlScalar | Buffer | readonly SqlScalar[] | readonly Buffer[];

const statementNames = new Map<string, string>();

/** Names the statement so that each connection parses and plans `text` once. */
export function prepareStatement(text: string, values: SqlParam[] = []): pg.QueryConfig {
    const name = statementNames.get(text) ?? `s${statementNames.size}`;
    statementNames.set(text, name);
    return { name, text, values };
}
