import type { SchoolClock } from '../core';
import type { Lesson } from '../timetable/types';
import type { RollCall } from './types';

/** A roll of the whole roster also covers an individual lesson with the same number. */
export function findRollCall(rollCalls: RollCall[], lesson: Lesson): RollCall | undefined {
    return rollCalls.find(
        ({ subjectId, date, lessonNo, studentId }) =>
            subjectId === lesson.subjectId &&
            date === lesson.date &&
            lessonNo === lesson.lessonNo &&
            (studentId === null || studentId === lesson.studentId),
    );
}

/** True once a lesson that is not cancelled has started. */
export function isRollDue(lesson: Lesson, { date, time }: SchoolClock): boolean {
    return (
        !lesson.cancelled && (lesson.date < date || (lesson.date === date && lesson.start <= time))
    );
}
