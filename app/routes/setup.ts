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
        load: async () => (await import('../bundles/staff')).Overview,
    },
    SchoolSetup: {
        path: 'setup',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).SchoolSetup,
    },
    People: {
        path: 'people',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).People,
    },
    Years: {
        path: 'years',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).Years,
        tile: YearsTile,
    },
    Classes: {
        path: 'classes',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).Classes,
        tile: ClassesTile,
    },
    ClassDetail: {
        path: 'classes/:classId',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).ClassDetail,
    },
    StudentDetail: {
        path: 'students/:studentId',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).StudentDetail,
    },
    StaffDetail: {
        path: 'staff/:staffId',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).StaffDetail,
    },
} satisfies ScreenTable;
