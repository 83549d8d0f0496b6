import { FAMILY, type ScreenTable } from '@/src/navigation/types';
import {
    BellSchedulesTile,
    TimetableChangesTile,
    TimetableEditorTile,
} from '../admin/timetable/timetable-tiles';

declare global {
    interface ScreenParams {
        Timetable: { date?: string } | undefined;
        TeacherTimetable: { date?: string } | undefined;
        TimetableEditor: { classId?: string } | undefined;
        BellSchedules: undefined;
        TimetableChanges: undefined;
    }
}

export const timetableScreens = {
    Timetable: {
        path: 'timetable',
        audiences: FAMILY,
        load: async () => (await import('../bundles/family')).Timetable,
    },
    TeacherTimetable: {
        path: 'my-timetable',
        audiences: ['teacher'],
        load: async () => (await import('../bundles/staff')).TeacherTimetable,
    },
    TimetableEditor: {
        path: 'timetable-editor',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).TimetableEditor,
        tile: TimetableEditorTile,
    },
    BellSchedules: {
        path: 'bell-schedules',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).BellSchedules,
        tile: BellSchedulesTile,
    },
    TimetableChanges: {
        path: 'timetable-changes',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).TimetableChanges,
        tile: TimetableChangesTile,
    },
} satisfies ScreenTable;
