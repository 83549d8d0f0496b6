import type { List, NewsFilter, NewsInput, NewsItem } from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient } from './resourceClient';

export const newsApi = createResourceClient<NewsItem, NewsInput, NewsFilter>('/news');

export function fetchNewsPage(
    filter: NewsFilter,
    options?: RequestOptions,
): Promise<List<NewsItem>> {
    return sendRequest({ ...options, url: '/news', params: filter });
}

export function fetchNewsItem(newsId: string, options?: RequestOptions): Promise<NewsItem> {
    return sendRequest({ ...options, url: `/news/${encodeURIComponent(newsId)}` });
}

export function markNewsRead(newsIds: string[]): Promise<void> {
    return sendRequest({ method: 'POST', url: '/news-reads', data: { newsIds } });
}
