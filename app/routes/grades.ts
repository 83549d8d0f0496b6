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
    Grades: { path: 'grades', audiences: FAMILY, load: () => import('../family/grades/grades') },
    YearGrades: {
        path: 'year-grades/:yearId',
        audiences: FAMILY,
        load: () => import('../family/grades/grades'),
    },
    SubjectGrades: {
        path: 'subject-grades/:subjectId',
        audiences: FAMILY,
        load: () => import('../family/grades/subject-grades'),
    },
    ClassBook: {
        path: 'class-book',
        audiences: STAFF,
        load: () => import('../teacher/class-book/class-book'),
        tile: ClassBookTile,
    },
    SubjectBook: {
        path: 'subject-book/:subjectId',
        audiences: STAFF,
        load: () => import('../teacher/class-book/subject-book'),
        hidesTabBar: true,
    },
    FinalGrades: {
        path: 'final-grades/:subjectId',
        audiences: STAFF,
        load: () => import('../teacher/grades/final-grades'),
        hidesTabBar: true,
    },
    ClassOverview: {
        path: 'class-overview',
        audiences: STAFF,
        load: () => import('../teacher/grades/class-overview'),
        tile: ClassOverviewTile,
        hidesTabBar: true,
    },
} satisfies ScreenTable;
