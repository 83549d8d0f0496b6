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
        load: async () => (await import('../bundles/family')).ReadingList,
        tile: ReadingTile,
    },
    SubjectReading: {
        path: 'subject-reading/:subjectId',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).SubjectReading,
    },
} satisfies ScreenTable;
