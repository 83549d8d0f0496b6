import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Grades: undefined;
        SubjectGrades: { subjectId: string };
        ClassBook: undefined;
        SubjectBook: {
            subjectId: string;
            tab?: 'roll-call' | 'grades' | 'tests' | 'more';
            date?: string;
            lessonNo?: string;
        };
        ClassOverview: { classId?: string } | undefined;
    }
}

export const gradesScreens = {} satisfies ScreenTable;
