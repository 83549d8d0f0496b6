import { ALL_ROLES, type ScreenTable } from '@/src/navigation/types';
import CalendarTile from '../shared/calendar/calendar-tile';

declare global {
    interface ScreenParams {
        Calendar: { date?: string } | undefined;
    }
}

export const calendarScreens = {
    Calendar: {
        path: 'calendar',
        audiences: ALL_ROLES,
        load: () => import('../shared/calendar/calendar'),
        tile: CalendarTile,
    },
} satisfies ScreenTable;
