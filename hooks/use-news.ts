import { isFamilyMembership, type NewsItem } from '@zvono/contract';
import { fetchNewsItem, fetchNewsPage, markNewsRead } from '@/src/services/newsApi';
import { invalidateResources } from '@/src/state/queryClient';
import { flattenPages, type PagedQueryState } from '@/src/utils/pagedQuery';
import { mapQuery, type QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { usePagedQuery } from './use-paged-query';
import { useMembership } from './use-session';

const RESOURCE = 'news';

const newsQuery = defineQuery(RESOURCE, fetchNewsPage);
const newsItemQuery = defineQuery('news-item', fetchNewsItem, [RESOURCE]);

/** The news of the active membership's school and classes, newest first. */
export function useNews(): PagedQueryState<NewsItem> {
    const membership = useMembership();
    const filter = {
        schoolId: membership.schoolId,
        classId: isFamilyMembership(membership) ? membership.classId : undefined,
    };
    return flattenPages(usePagedQuery(newsQuery, filter));
}

/** Reads the item from the stored feed, and fetches it only when the feed does not hold it. */
export function useNewsItem(newsId: string): QueryState<NewsItem> {
    const feed = useNews();
    const feedItem = feed.data?.find(({ id }) => id === newsId);
    const fetched = useApiQuery(newsItemQuery, feedItem ? null : newsId);
    return feedItem ? mapQuery(feed, () => feedItem) : fetched;
}

export async function markNewsItemsRead(newsIds: string[]): Promise<void> {
    await markNewsRead(newsIds);
    await invalidateResources([RESOURCE, 'notifications']);
}
