import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        News: undefined;
        NewsItem: { newsId: string };
    }
}

export const newsScreens = {} satisfies ScreenTable;
