import { addDays, getWeekday, isDateInSpan, type IsoDate, type SchoolClock } from '../core';
import { findSlotTimes, getWeekRotation } from './shifts';
import type { DayException, Lesson, Timetable } from './types';

/** Of overlapping holidays, the one that starts last: a feast rather than the break around it. */
export function findDayException(timetable: Timetable, date: IsoDate): DayException | undefined {
    return timetable.exceptions.filter((exception) => isDateInSpan(date, exception)).at(-1);
}

/** The weekday whose slots apply on `date`; null on a holiday and outside the school year. */
function getEffectiveWeekday(timetable: Timetable, date: IsoDate): number | null {
    const { year } = timetable;
    if (!year || date < year.startDate || date > year.endDate) return null;
    const exception = findDayException(timetable, date);
    return exception ? exception.followsWeekday : getWeekday(date);
}

/** False on a holiday and outside the school year. */
export function isSchoolOpen(timetable: Timetable, date: IsoDate): boolean {
    return getEffectiveWeekday(timetable, date) !== null;
}

/** The lessons on `date` in order of time, cancelled ones included. */
export function getLessonsOnDate(timetable: Timetable, date: IsoDate): Lesson[] {
    const effectiveWeekday = getEffectiveWeekday(timetable, date);
    const rotation = getWeekRotation(date);
    const slots = timetable.slots.filter((slot) => slot.weekday === effectiveWeekday);
    const changes = timetable.changes.filter((change) => change.date === date);

    const lessons = slots.flatMap(({ id: slotId, weekday, ...slot }): Lesson[] => {
        const times = findSlotTimes(timetable, slot, rotation);
        // Only a finished year can have lost its bell schedule.
        if (!times) return [];
        const change = changes.find((candidate) => candidate.slotId === slotId) ?? null;
        const lesson: Lesson = {
            ...slot,
            ...times,
            slotId,
            date,
            change,
            cancelled: change?.cancelled ?? false,
            room: change?.room || slot.room,
            teacherId: change?.substituteId ?? slot.teacherId,
            teacherName: change?.substituteName ?? slot.teacherName,
            regularTeacherId: slot.teacherId,
            regularTeacherName: slot.teacherName,
        };
        return [lesson];
    });

    const { teacherId } = timetable;
    return lessons
        .filter(
            (lesson) =>
                !teacherId || [lesson.teacherId, lesson.regularTeacherId].includes(teacherId),
        )
        .sort(
            (first, second) =>
                first.start.localeCompare(second.start) || first.lessonNo - second.lessonNo,
        );
}

export function isLessonRunning(lesson: Lesson, { date, time }: SchoolClock): boolean {
    return !lesson.cancelled && lesson.date === date && lesson.start <= time && time < lesson.end;
}

/** The first date after `date` with a lesson that is not cancelled. */
export function findNextSchoolDay(timetable: Timetable, date: IsoDate): IsoDate | undefined {
    const { year, slots } = timetable;
    if (!year || slots.length === 0) return undefined;
    const firstDate = date < year.startDate ? year.startDate : addDays(date, 1);
    for (let candidate = firstDate; candidate <= year.endDate; candidate = addDays(candidate, 1)) {
        const lessons = getLessonsOnDate(timetable, candidate);
        if (lessons.some((lesson) => !lesson.cancelled)) return candidate;
    }
    return undefined;
}

/** The subject's lesson that is running at `clock`, or else its next one. */
export function findNextLesson(
    timetable: Timetable,
    subjectId: string,
    clock: SchoolClock,
): Lesson | undefined {
    const slots = timetable.slots.filter((slot) => slot.subjectId === subjectId);
    const subjectTimetable = { ...timetable, slots };
    const listHeldLessons = (date: IsoDate): Lesson[] =>
        getLessonsOnDate(subjectTimetable, date).filter((lesson) => !lesson.cancelled);
    const remainingLesson = listHeldLessons(clock.date).find((lesson) => lesson.end > clock.time);
    if (remainingLesson) return remainingLesson;
    const nextDate = findNextSchoolDay(subjectTimetable, clock.date);
    return nextDate ? listHeldLessons(nextDate)[0] : undefined;
}
