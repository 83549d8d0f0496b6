import { ALL_ROLES, type ScreenTable } from '@/src/navigation/types';
import NewsTile from '../school/news/news-tile';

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
        load: () => import('../school/news/news'),
        tile: NewsTile,
    },
    NewsItem: {
        path: 'news/:newsId',
        audiences: ALL_ROLES,
        load: () => import('../school/news/news-item'),
    },
} satisfies ScreenTable;
