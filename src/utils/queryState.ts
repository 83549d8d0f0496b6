/** The part of a query result that screens render from. */
export type QueryState<Data> = {
    data: Data | undefined;
    error: Error | null;
    dataUpdatedAt: number;
    refetch: () => Promise<unknown>;
};

/** One state for several queries. It has data once every query has data. */
export function combineQueries<Data extends Record<string, unknown>>(queries: {
    [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
    const entries = Object.entries<QueryState<unknown>>(queries);
    const states = entries.map(([, state]) => state);
    const isLoaded = states.every((state) => state.data !== undefined);
    return {
        data: isLoaded
            ? (Object.fromEntries(entries.map(([name, state]) => [name, state.data])) as Data)
            : undefined,
        error: states.find((state) => state.error)?.error ?? null,
        dataUpdatedAt: Math.min(...states.map((state) => state.dataUpdatedAt)),
        refetch: () => Promise.all(states.map((state) => state.refetch())),
    };
}

export function mapQuery<Data, Result>(
    query: QueryState<Data>,
    transform: (data: Data) => Result,
): QueryState<Result> {
    const { data, error, dataUpdatedAt, refetch } = query;
    return {
        data: data === undefined ? undefined : transform(data),
        error,
        dataUpdatedAt,
        refetch,
    };
}
