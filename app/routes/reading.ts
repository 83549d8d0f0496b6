import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        ReadingList: undefined;
        SubjectReading: { subjectId: string };
    }
}

export const readingScreens = {} satisfies ScreenTable;
