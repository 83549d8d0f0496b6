import { addDays, getWeekday, type SchoolClock } from '../core';
import { getLessonsOnDate, hasTimeOverlap, isSchoolOpen, type Timetable } from '../timetable';
import { listMeetingsOnDate, type StudentMeeting } from './meetings';
import type { ActivityMeeting, StudentActivity } from './types';

const DAYS_PER_WEEK = 7;

export type MeetingClash = {
    meeting: ActivityMeeting;
    subjectNames: string[];
    /** False when the class alternates between shifts and only one of them clashes. */
    isEveryWeek: boolean;
};

/** Compares `meetings` with the regular lessons of both weeks of the shift rotation. */
export function findMeetingClashes(
    meetings: readonly ActivityMeeting[],
    timetable: Timetable,
): MeetingClash[] {
    if (!timetable.year) return [];
    const { startDate } = timetable.year;
    const regularTimetable = { ...timetable, exceptions: [], changes: [] };

    return meetings.flatMap((meeting) => {
        const dayOffset = (meeting.weekday - getWeekday(startDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
        const subjectNamesByWeek = [dayOffset, dayOffset + DAYS_PER_WEEK].map((offset) =>
            getLessonsOnDate(regularTimetable, addDays(startDate, offset))
                .filter((lesson) => hasTimeOverlap(lesson, meeting))
                .map((lesson) => lesson.subjectName),
        );
        const subjectNames = [...new Set(subjectNamesByWeek.flat())];
        const isEveryWeek = subjectNamesByWeek.every((names) => names.length > 0);
        return subjectNames.length > 0 ? [{ meeting, subjectNames, isEveryWeek }] : [];
    });
}

/** The first meeting of the school year that has not ended, skipping days without school. */
export function findNextMeeting(
    activities: readonly StudentActivity[],
    timetable: Timetable,
    clock: SchoolClock,
): StudentMeeting | undefined {
    const { year } = timetable;
    if (!year) return undefined;
    const firstDate = clock.date > year.startDate ? clock.date : year.startDate;
    for (let date = firstDate; date <= year.endDate; date = addDays(date, 1)) {
        if (!isSchoolOpen(timetable, date)) continue;
        const meeting = listMeetingsOnDate(activities, date).find(
            ({ end }) => date > clock.date || end > clock.time,
        );
        if (meeting) return meeting;
    }
    return undefined;
}
