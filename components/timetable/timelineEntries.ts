import {
    countMinutesBetween,
    isLessonRunning,
    type Lesson,
    type LessonTimes,
    type SchoolClock,
    type TestAnnouncement,
} from '@zvono/contract';
import type { TFunction } from 'i18next';
import type { IconName, Tone } from '@/src/theme';
import { formatRoom } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';

export type LessonMark = { label: string; tone: Tone };

/** A lesson or an activity meeting, worded for display. */
export type TimelineEntry = LessonTimes & {
    key: string;
    lessonNo?: number;
    /** Shown instead of `lessonNo`. */
    icon?: IconName;
    title: string;
    subtitle: string;
    note?: string;
    marks: LessonMark[];
    cancelled?: boolean;
    /** Set while the lesson is running. */
    minutesLeft?: number;
    onPress?: () => void;
};

export function listChangeMarks(t: TFunction, { change }: Lesson): LessonMark[] {
    const marks: LessonMark[] = [];
    if (change?.cancelled) marks.push({ label: t('timetable.marks.cancelled'), tone: 'danger' });
    if (change?.substituteId) marks.push({ label: t('timetable.marks.substitute'), tone: 'info' });
    if (change?.room) marks.push({ label: t('timetable.marks.room'), tone: 'info' });
    return marks;
}

export function buildLessonEntry(t: TFunction, lesson: Lesson, clock: SchoolClock): TimelineEntry {
    const isRunning = isLessonRunning(lesson, clock);
    const marks = listChangeMarks(t, lesson);
    if (isRunning) marks.unshift({ label: t('timetable.marks.now'), tone: 'success' });
    return {
        key: lesson.slotId,
        start: lesson.start,
        end: lesson.end,
        lessonNo: lesson.lessonNo,
        title: lesson.subjectName,
        subtitle: joinDetails(formatRoom(t, lesson.room), lesson.teacherName),
        note: lesson.change?.note,
        marks,
        cancelled: lesson.cancelled,
        minutesLeft: isRunning ? countMinutesBetween(clock.time, lesson.end) : undefined,
    };
}

export function isTestInLesson(test: TestAnnouncement, lesson: Lesson): boolean {
    return !lesson.cancelled && test.date === lesson.date && test.subjectId === lesson.subjectId;
}

/** A student's lesson, marked with the announced test that falls in it. */
export function buildStudentLessonEntry(
    t: TFunction,
    lesson: Lesson,
    clock: SchoolClock,
    tests: TestAnnouncement[],
): TimelineEntry {
    const entry = buildLessonEntry(t, lesson, clock);
    const test = tests.find((candidate) => isTestInLesson(candidate, lesson));
    if (!test) return entry;
    return {
        ...entry,
        note: joinDetails(test.topic, entry.note),
        marks: [...entry.marks, { label: t(`timetable.marks.${test.kind}`), tone: 'caution' }],
    };
}
