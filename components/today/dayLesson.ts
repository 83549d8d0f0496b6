import type { Lesson, RollCall, SchoolClock } from '@zvono/contract';
import type { TFunction } from 'i18next';
import { formatRoom, formatTimes } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';

/** What the card and the row of a teacher's lesson receive. */
export type DayLessonProps = {
    lesson: Lesson;
    rollCall: RollCall | undefined;
    clock: SchoolClock;
    /** The teacher whose day is shown. */
    staffId: string;
    onOpenRoll: () => void;
    onOpenGrades: () => void;
};

export function formatLessonTitle({ studentName, className, subjectName }: Lesson): string {
    return joinDetails(studentName ?? className, subjectName);
}

export function formatLessonDetails(t: TFunction, lesson: Lesson): string {
    return joinDetails(formatTimes(lesson), formatRoom(t, lesson.room));
}

export function isHeldBy(lesson: Lesson, staffId: string): boolean {
    return !lesson.cancelled && lesson.teacherId === staffId;
}
