import type { ScreenTable } from '@/src/navigation/types';
import { ClassesTile, YearsTile } from '../admin/setup/setup-tiles';

declare global {
    interface ScreenParams {
        Overview: undefined;
        SchoolSetup: undefined;
        People: { tab?: 'students' | 'staff' } | undefined;
        Years: undefined;
        Classes: undefined;
        ClassDetail: { classId: string };
        StudentDetail: { studentId: string };
        StaffDetail: { staffId: string };
    }
}

export const setupScreens = {
    Overview: {
        path: 'overview',
        audiences: ['admin'],
        load: () => import('../admin/overview/overview'),
    },
    SchoolSetup: {
        path: 'setup',
        audiences: ['admin'],
        load: () => import('../admin/setup/school-setup'),
    },
    People: { path: 'people', audiences: ['admin'], load: () => import('../admin/people/people') },
    Years: {
        path: 'years',
        audiences: ['admin'],
        load: () => import('../admin/years/years'),
        tile: YearsTile,
    },
    Classes: {
        path: 'classes',
        audiences: ['admin'],
        load: () => import('../admin/classes/classes'),
        tile: ClassesTile,
    },
    ClassDetail: {
        path: 'classes/:classId',
        audiences: ['admin'],
        load: () => import('../admin/classes/class-detail'),
    },
    StudentDetail: {
        path: 'students/:studentId',
        audiences: ['admin'],
        load: () => import('../admin/people/student-detail'),
    },
    StaffDetail: {
        path: 'staff/:staffId',
        audiences: ['admin'],
        load: () => import('../admin/people/staff-detail'),
    },
} satisfies ScreenTable;
