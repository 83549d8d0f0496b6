import { FAMILY, STAFF, type ScreenTable } from '@/src/navigation/types';
import ReadingTile from '../family/reading/reading-tile';

declare global {
    interface ScreenParams {
        ReadingList: undefined;
        SubjectReading: { subjectId: string };
    }
}

export const readingScreens = {
    ReadingList: {
        path: 'reading-list',
        audiences: FAMILY,
        load: () => import('../family/reading/reading-list'),
        tile: ReadingTile,
    },
    SubjectReading: {
        path: 'subject-reading/:subjectId',
        audiences: STAFF,
        load: () => import('../teacher/reading/subject-reading'),
    },
} satisfies ScreenTable;
