import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import Skeleton from '@/components/ui/Skeleton';
import { convertToApiError } from '@/src/services/apiError';
import type { QueryState } from '@/src/utils/queryState';
import StaleBanner from './StaleBanner';

type Props<Data> = {
    query: QueryState<Data>;
    children: (data: Data) => ReactNode;
    /** Shown instead of `children` when the data is an empty array. */
    empty?: ReactNode;
    /** For a second view on a screen that already shows the banner. */
    hideStaleBanner?: boolean;
};

/** Renders the loading, error, stale and empty states of a query around its content. */
export default function QueryView<Data>({
    query,
    children,
    empty,
    hideStaleBanner,
}: Props<Data>): ReactNode {
    const { t } = useTranslation();
    const { data, error, refetch } = query;
    if (data === undefined) {
        return error ? (
            <EmptyState
                icon="cloud-alert-outline"
                title={t('common.loadFailed')}
                message={convertToApiError(error).message}
                action={{ label: t('common.retry'), onPress: refetch }}
            />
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
