import { ALL_ROLES, FAMILY, STAFF, type ScreenTable } from '@/src/navigation/types';
import RecordBookTile from '../family/record-book/record-book-tile';
import ClassRecordBooksTile from '../teacher/record-book/class-record-books-tile';

declare global {
    interface ScreenParams {
        RecordBook: undefined;
        /** Staff pass `studentId`; a family sees the active student. */
        RecordYear: { yearId: string; studentId?: string };
        StudentRecordBook: { studentId: string };
        ClassRecordBooks: { classId?: string } | undefined;
    }
}

export const recordBookScreens = {
    RecordBook: {
        path: 'record-book',
        audiences: FAMILY,
        load: async () => (await import('../bundles/family')).RecordBook,
        tile: RecordBookTile,
    },
    RecordYear: {
        path: 'record-year/:yearId/:studentId?',
        audiences: ALL_ROLES,
        load: async () => (await import('../bundles/common')).RecordYear,
    },
    StudentRecordBook: {
        path: 'record-books/:studentId',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).StudentRecordBook,
    },
    ClassRecordBooks: {
        path: 'record-books',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).ClassRecordBooks,
        tile: ClassRecordBooksTile,
    },
} satisfies ScreenTable;
