import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Grades: { yearId?: string; period?: '1' | '2' | 'year' } | undefined;
        SubjectGrades: { subjectId: string; yearId?: string; period?: '1' | '2' | 'year' };
        ClassBook: undefined;
        SubjectBook: {
            subjectId: string;
            tab?: 'roll-call' | 'grades' | 'tests' | 'more';
            date?: string;
            lessonNo?: string;
        };
        FinalGrades: { subjectId: string };
        ClassOverview: { classId?: string } | undefined;
    }
}

export const gradesScreens = {} satisfies ScreenTable;
