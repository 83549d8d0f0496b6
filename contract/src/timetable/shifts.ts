import { countDaysBetween, getWeekStart, type IsoDate } from '../core';
import type { BellSchedule, LessonTimes, Timetable, TimetableSlot } from './types';

export const WEEK_ROTATIONS = ['A', 'B'] as const;
type WeekRotation = (typeof WEEK_ROTATIONS)[number];

// ISO week numbers cannot be used: weeks 53 and 1 are consecutive and both odd.
const WEEK_A_MONDAY = '2024-01-01';

export function getWeekRotation(date: IsoDate): WeekRotation {
    return countDaysBetween(WEEK_A_MONDAY, getWeekStart(date)) % 14 === 0 ? 'A' : 'B';
}

export function findBellSchedule(
    { shifts, bellSchedules }: Pick<Timetable, 'shifts' | 'bellSchedules'>,
    classId: string,
    rotation: WeekRotation,
): BellSchedule | undefined {
    const shift = shifts.find((candidate) => candidate.classId === classId);
    const scheduleId = rotation === 'A' ? shift?.weekAScheduleId : shift?.weekBScheduleId;
    return bellSchedules.find(({ id }) => id === scheduleId);
}

/** The slot's own times, or those of its class's bell schedule in a week of `rotation`. */
export function findSlotTimes(
    timetable: Pick<Timetable, 'shifts' | 'bellSchedules'>,
    slot: Pick<TimetableSlot, 'classId' | 'lessonNo' | 'start' | 'end'>,
    rotation: WeekRotation,
): LessonTimes | undefined {
    if (slot.start && slot.end) return { start: slot.start, end: slot.end };
    return findBellSchedule(timetable, slot.classId, rotation)?.periods[slot.lessonNo - 1];
}

/** A lesson's bell period in each week of the rotation; empty unless both weeks have one. */
export function listBellTimes(
    timetable: Pick<Timetable, 'shifts' | 'bellSchedules'>,
    classId: string,
    lessonNo: number,
): LessonTimes[] {
    const slot = { classId, lessonNo, start: null, end: null };
    const periods = WEEK_ROTATIONS.map((rotation) => findSlotTimes(timetable, slot, rotation));
    return periods.every((period) => period !== undefined) ? periods : [];
}
