import { ALL_ROLES, type ScreenTable } from '@/src/navigation/types';
import NewsTile from '../common/news/news-tile';

declare global {
    interface ScreenParams {
        News: undefined;
        NewsItem: { newsId: string };
    }
}

export const newsScreens = {
    News: {
        path: 'news',
        audiences: ALL_ROLES,
        load: async () => (await import('../bundles/common')).News,
        tile: NewsTile,
    },
    NewsItem: {
        path: 'news/:newsId',
        audiences: ALL_ROLES,
        load: async () => (await import('../bundles/common')).NewsItem,
    },
} satisfies ScreenTable;
