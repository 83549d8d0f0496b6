import { ALL_ROLES, type ScreenTable } from '@/src/navigation/types';
import CalendarTile from '../common/calendar/calendar-tile';

declare global {
    interface ScreenParams {
        Calendar: { date?: string } | undefined;
    }
}

export const calendarScreens = {
    Calendar: {
        path: 'calendar',
        audiences: ALL_ROLES,
        load: async () => (await import('../bundles/common')).Calendar,
        tile: CalendarTile,
    },
} satisfies ScreenTable;
