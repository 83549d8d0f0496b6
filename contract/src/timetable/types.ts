import type { ClockTime, IsoDate } from '../core';
import type { SchoolYear } from '../school';

export type LessonTimes = { start: ClockTime; end: ClockTime };

/** `periods[0]` is lesson 1. */
export type BellSchedule = { id: string; name: string; periods: LessonTimes[] };

/** The two ids differ for a class that alternates between shifts. */
export type ClassShift = { classId: string; weekAScheduleId: string; weekBScheduleId: string };

export type TimetableSlot = {
    id: string;
    classId: string;
    /** 1 for Monday to 6 for Saturday. */
    weekday: number;
    lessonNo: number;
    /** `start` and `end` are null when the times come from the class's bell schedule. */
    start: ClockTime | null;
    end: ClockTime | null;
    subjectId: string;
    room: string;
    /** Set for an individual lesson, which only this student attends. */
    studentId: string | null;
};

/** A slot with the names and the subject's fields that screens need. */
export type SlotDetails = TimetableSlot & {
    className: string;
    subjectName: string;
    /** False for a subject with its own roster. */
    wholeClass: boolean;
    teacherId: string | null;
    teacherName: string | null;
    studentName: string | null;
};

export type DayException = {
    id: string;
    name: string;
    startDate: IsoDate;
    endDate: IsoDate;
    /** Null for days without school; otherwise the weekday whose lessons this one day has. */
    followsWeekday: number | null;
};

export type LessonChange = {
    id: string;
    slotId: string;
    date: IsoDate;
    cancelled: boolean;
    /** Empty when the lesson stays in its room. */
    room: string;
    substituteId: string | null;
    substituteName: string | null;
    note: string;
};

/** Everything that determines someone's lessons on any date of one school year. */
export type Timetable = {
    /** Null for a school without years. */
    year: Pick<SchoolYear, 'id' | 'startDate' | 'endDate'> | null;
    /** Set for a teacher's timetable, whose slots include those they substitute in on some date. */
    teacherId: string | null;
    slots: SlotDetails[];
    bellSchedules: BellSchedule[];
    shifts: ClassShift[];
    exceptions: DayException[];
    changes: LessonChange[];
};

export type SubjectGroupMember = { subjectId: string; studentId: string; studentName: string };
export type SchoolTimetable = Timetable & { groupMembers: SubjectGroupMember[] };

/** A slot on one date. `room`, `teacherId` and `teacherName` already reflect `change`. */
export type Lesson = Omit<SlotDetails, 'id' | 'weekday' | 'start' | 'end'> &
    LessonTimes & {
        slotId: string;
        date: IsoDate;
        cancelled: boolean;
        change: LessonChange | null;
        /** The subject's own teacher, also when a substitute holds the lesson. */
        regularTeacherId: string | null;
        regularTeacherName: string | null;
    };
