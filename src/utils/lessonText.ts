import type { LessonTimes } from '@zvono/contract';
import type { TFunction } from 'i18next';

export function formatTimes({ start, end }: LessonTimes): string {
    return `${start}–${end}`;
}

/** "12" becomes "Room 12"; a room that has a name stays as typed. */
export function formatRoom(t: TFunction, room: string): string {
    return /^\d/.test(room) ? t('timetable.roomNo', { room }) : room;
}
