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
        load: () => import('../family/timetable/timetable'),
    },
    TeacherTimetable: {
        path: 'my-timetable',
        audiences: ['teacher'],
        load: () => import('../teacher/timetable/teacher-timetable'),
    },
    TimetableEditor: {
        path: 'timetable-editor',
        audiences: ['admin'],
        load: () => import('../admin/timetable/timetable-editor'),
        tile: TimetableEditorTile,
    },
    BellSchedules: {
        path: 'bell-schedules',
        audiences: ['admin'],
        load: () => import('../admin/timetable/bell-schedules'),
        tile: BellSchedulesTile,
    },
    TimetableChanges: {
        path: 'timetable-changes',
        audiences: ['admin'],
        load: () => import('../admin/timetable/timetable-changes'),
        tile: TimetableChangesTile,
    },
} satisfies ScreenTable;
