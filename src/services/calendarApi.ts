import type { CalendarEvent, CalendarEventInput, CalendarFilter } from '@zvono/contract';
import { downloadFile } from './fileTransfer';
import { createResourceClient } from './resourceClient';

export const calendarEventsApi = createResourceClient<
    CalendarEvent,
    CalendarEventInput,
    CalendarFilter
>('/calendar-events');

export function downloadCalendar(filter: CalendarFilter, fileName: string): Promise<void> {
    return downloadFile({ url: '/calendar.ics', params: filter }, fileName);
}
