import { ISO_DATE_FORMAT } from '@zvono/contract';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { useI18n } from '@/src/i18n/context';
import type { QueryState } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import { useIsOffline } from '@/src/utils/useIsOffline';

type Props = { query: QueryState<unknown> };

function LastUpdatedBanner({ query, isOffline }: Props & { isOffline: boolean }): ReactNode {
    const { t, formatDate } = useI18n();
    const updatedAt = dayjs(query.dataUpdatedAt);
    const clockTime = updatedAt.format('HH:mm');
    const time = updatedAt.isSame(dayjs(), 'day')
        ? clockTime
        : `${formatDate(updatedAt.format(ISO_DATE_FORMAT))} ${clockTime}`;
    return (
        <Banner
            icon="cloud-off-outline"
            message={joinDetails(
                isOffline && t('common.offline'),
                t('common.lastUpdated', { time }),
            )}
        />
    );
}

/** Says when the data on screen was fetched, if it could not be refreshed. */
export default function StaleBanner({ query }: Props): ReactNode {
    const isOffline = useIsOffline();
    if (query.data === undefined || (!isOffline && !query.error)) return null;
    return <LastUpdatedBanner query={query} isOffline={isOffline} />;
}
