import { FAMILY, STAFF, type ScreenTable } from '@/src/navigation/types';
import ClassBookTile from '../teacher/class-book/class-book-tile';
import ClassOverviewTile from '../teacher/grades/class-overview-tile';

type PeriodParam = { period?: '1' | '2' | 'year' };

declare global {
    interface ScreenParams {
        Grades: PeriodParam | undefined;
        YearGrades: PeriodParam & { yearId: string };
        SubjectGrades: PeriodParam & { subjectId: string; yearId?: string };
        ClassBook: undefined;
        SubjectBook: {
            subjectId: string;
            tab?: 'roll-call' | 'grades' | 'tests' | 'more';
        };
        FinalGrades: { subjectId: string };
        ClassOverview: { classId?: string } | undefined;
    }
}

export const gradesScreens = {
    Grades: {
        path: 'grades',
        audiences: FAMILY,
        load: async () => (await import('../bundles/family')).Grades,
    },
    YearGrades: {
        path: 'year-grades/:yearId',
        audiences: FAMILY,
        load: async () => (await import('../bundles/family')).Grades,
    },
    SubjectGrades: {
        path: 'subject-grades/:subjectId',
        audiences: FAMILY,
        load: async () => (await import('../bundles/family')).SubjectGrades,
    },
    ClassBook: {
        path: 'class-book',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).ClassBook,
        tile: ClassBookTile,
    },
    SubjectBook: {
        path: 'subject-book/:subjectId',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).SubjectBook,
        hidesTabBar: true,
    },
    FinalGrades: {
        path: 'final-grades/:subjectId',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).FinalGrades,
        hidesTabBar: true,
    },
    ClassOverview: {
        path: 'class-overview',
        audiences: STAFF,
        load: async () => (await import('../bundles/staff')).ClassOverview,
        tile: ClassOverviewTile,
        hidesTabBar: true,
    },
} satisfies ScreenTable;
