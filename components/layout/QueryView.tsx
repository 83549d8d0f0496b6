import type { ReactNode } from 'react';
import Skeleton from '@/components/ui/Skeleton';
import type { QueryState } from '@/src/utils/queryState';
import QueryError from './QueryError';
import StaleBanner from './StaleBanner';

type Props<Data> = {
    query: QueryState<Data>;
    children: (data: Data) => ReactNode;
    /** Shown instead of `children` when the data is an empty array. */
    empty?: ReactNode;
    /** For a second view on a screen that already shows the banner. Its error is compact. */
    hideStaleBanner?: boolean;
};

/** Renders the loading, error, stale and empty states of a query around its content. */
export default function QueryView<Data>({
    query,
    children,
    empty,
    hideStaleBanner,
}: Props<Data>): ReactNode {
    const { data, error, refetch } = query;
    if (data === undefined) {
        return error ? (
            <QueryError error={error} onRetry={refetch} compact={hideStaleBanner} />
        ) : (
            <Skeleton />
        );
    }
    return (
        <>
            {hideStaleBanner ? null : <StaleBanner query={query} />}
            {empty && Array.isArray(data) && data.length === 0 ? empty : children(data)}
        </>
    );
}
