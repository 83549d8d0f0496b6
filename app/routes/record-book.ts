import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        RecordBook: undefined;
        StudentRecordBook: { studentId: string };
        ClassRecordBooks: { classId?: string } | undefined;
    }
}

export const recordBookScreens = {} satisfies ScreenTable;
