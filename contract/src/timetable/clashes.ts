import { groupBy, normalizeForSearch } from '../core';
import { getLessonsOnDate } from './lessons';
import { findSlotTimes, WEEK_ROTATIONS } from './shifts';
import type {
    Lesson,
    LessonTimes,
    SchoolTimetable,
    SlotDetails,
    Timetable,
    TimetableSlot,
} from './types';

/** A slot about to be saved. It has an `id` when it replaces a saved one. */
type SlotDraft = Omit<TimetableSlot, 'id'> &
    Pick<SlotDetails, 'teacherId' | 'wholeClass'> & { id?: string };

export type TimetableClash = {
    kind: 'teacher' | 'room' | 'student';
    /** What would be booked twice: the teacher, the room, or the class or its students. */
    name: string;
    other: Pick<SlotDetails, 'className' | 'subjectName' | 'lessonNo'>;
};

export function isForWholeClass(slot: Pick<SlotDetails, 'wholeClass' | 'studentId'>): boolean {
    return slot.wholeClass && slot.studentId === null;
}

export function hasTimeOverlap(first: LessonTimes, second: LessonTimes): boolean {
    return first.start < second.end && second.start < first.end;
}

function findTeacherAndRoomClashes(
    booking: Pick<SlotDetails, 'teacherId' | 'room'>,
    other: SlotDetails | Lesson,
    normalizeRoom: (room: string) => string = normalizeForSearch,
): TimetableClash[] {
    const clashes: TimetableClash[] = [];
    if (other.teacherName && other.teacherId === booking.teacherId) {
        clashes.push({ kind: 'teacher', name: other.teacherName, other });
    }
    if (other.room && normalizeRoom(other.room) === normalizeRoom(booking.room.trim())) {
        clashes.push({ kind: 'room', name: other.room, other });
    }
    return clashes;
}

/** The names of the students in both slots, or the class's name when one slot is for all of it. */
function listSharedAttendees(
    { groupMembers }: SchoolTimetable,
    draft: SlotDraft,
    other: SlotDetails,
): string[] {
    if (draft.classId !== other.classId) return [];
    if ([draft, other].some(isForWholeClass)) {
        return [other.studentName ?? other.className];
    }

    function isInDraft(studentId: string | null): boolean {
        if (draft.studentId) return draft.studentId === studentId;
        return groupMembers.some(
            (member) => member.subjectId === draft.subjectId && member.studentId === studentId,
        );
    }

    if (other.studentName) return isInDraft(other.studentId) ? [other.studentName] : [];
    return groupMembers
        .filter((member) => member.subjectId === other.subjectId && isInDraft(member.studentId))
        .map((member) => member.studentName);
}

/** The slot's times in each week of the shift rotation. */
function listWeekTimes(timetable: Timetable, slot: SlotDraft): (LessonTimes | undefined)[] {
    return WEEK_ROTATIONS.map((rotation) => findSlotTimes(timetable, slot, rotation));
}

/** Returns `findSlotClashes` for many drafts: each slot's times and room are resolved only once. */
export function createClashFinder(
    timetable: SchoolTimetable,
): (draft: SlotDraft) => TimetableClash[] {
    const bookingsByWeekday = groupBy(
        timetable.slots.map((slot) => ({ slot, weekTimes: listWeekTimes(timetable, slot) })),
        ({ slot }) => slot.weekday,
    );
    const rooms = new Set(timetable.slots.map(({ room }) => room));
    const normalizedRooms = new Map([...rooms].map((room) => [room, normalizeForSearch(room)]));
    const normalizeRoom = (room: string): string =>
        normalizedRooms.get(room) ?? normalizeForSearch(room);

    return (draft) => {
        const draftWeekTimes = listWeekTimes(timetable, draft);
        const clashes: TimetableClash[] = [];
        for (const { slot: other, weekTimes } of bookingsByWeekday.get(draft.weekday) ?? []) {
            if (other.id === draft.id) continue;
            const isSimultaneous = weekTimes.some((otherTimes, weekIndex) => {
                const draftTimes = draftWeekTimes[weekIndex];
                return draftTimes && otherTimes && hasTimeOverlap(draftTimes, otherTimes);
            });
            if (isSimultaneous)
                clashes.push(...findTeacherAndRoomClashes(draft, other, normalizeRoom));
            // Absences are kept by lesson number, so a student cannot have one number twice a day.
            if (isSimultaneous || other.lessonNo === draft.lessonNo) {
                const names = listSharedAttendees(timetable, draft, other);
                if (names.length > 0)
                    clashes.push({ kind: 'student', name: names.join(', '), other });
            }
        }
        return clashes;
    };
}

/** What `draft` would book twice, in either week of the shift rotation. */
export function findSlotClashes(timetable: SchoolTimetable, draft: SlotDraft): TimetableClash[] {
    const slots = timetable.slots.filter(({ weekday }) => weekday === draft.weekday);
    return createClashFinder({ ...timetable, slots })(draft);
}

/** What giving `lesson` the teacher or the room of `booking` would book twice on its date. */
export function findLessonClashes(
    timetable: Timetable,
    lesson: Lesson,
    booking: Pick<Lesson, 'teacherId' | 'room'>,
): TimetableClash[] {
    return listSimultaneousLessons(timetable, lesson).flatMap((other) =>
        findTeacherAndRoomClashes(booking, other),
    );
}

/** The other lessons that take place during `lesson`. */
export function listSimultaneousLessons(timetable: Timetable, lesson: Lesson): Lesson[] {
    return getLessonsOnDate(timetable, lesson.date).filter(
        (other) =>
            other.slotId !== lesson.slotId && !other.cancelled && hasTimeOverlap(other, lesson),
    );
}
