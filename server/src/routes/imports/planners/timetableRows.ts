import { randomUUID } from 'node:crypto';
import {
    findSlotTimes,
    parseInput,
    Refusal,
    timetableSlotSchema,
    WEEK_ROTATIONS,
    type SlotDetails,
    type Subject,
    type Timetable,
} from '@zvono/contract';
import { parseOptionalCell, parseRequiredCell, type SourceRow } from '../reader/sourceRow';
import { parseLessonNo, parseTime, parseWeekday } from '../values/lessons';
import { buildNameKey } from '../values/names';
import type { ClassLookup } from './classes';
import { buildSubjectKey, type ClassMemberLookup } from './lookups';

type SlotLookups = {
    timetable: Timetable;
    classes: ClassLookup;
    subjectsByKey: Map<string, Subject[]>;
    getClassMember: ClassMemberLookup;
};

type OwnTimes = Pick<SlotDetails, 'start' | 'end'>;

const BELL_TIMES: OwnTimes = { start: null, end: null };

/** The row's teacher and student select among the groups of one subject. */
function selectSubject(
    subjects: Subject[],
    teacherName: string | undefined,
    studentId: string | undefined,
): Subject {
    if (subjects.length === 0) throw new Refusal('import_subject_unknown');
    const taughtSubjects = subjects.filter(
        (subject) =>
            !teacherName || buildNameKey(subject.teacherName ?? '') === buildNameKey(teacherName),
    );
    if (taughtSubjects.length === 0)
        throw new Refusal('import_subject_teacher_differs', {
            params: { value: teacherName ?? '' },
        });
    const matches = taughtSubjects.filter(
        (subject) => !studentId || subject.wholeClass || subject.studentIds.includes(studentId),
    );
    if (matches.length === 0) throw new Refusal('student_not_on_roster');
    if (matches.length > 1) throw new Refusal('import_subject_ambiguous');
    return matches[0];
}

/** Times that equal a bell period of the class are dropped, so that the slot follows its shifts. */
function parseOwnTimes(
    row: SourceRow,
    timetable: Timetable,
    classId: string,
    lessonNo: number,
): OwnTimes {
    const periods = WEEK_ROTATIONS.map((rotation) =>
        findSlotTimes(timetable, { classId, lessonNo, ...BELL_TIMES }, rotation),
    );
    const hasBellPeriods = periods.every(Boolean);
    if (!row.cells.start && !row.cells.end) {
        if (!hasBellPeriods) {
            row.errors.push({
                code: 'bell_period_missing',
                field: 'lessonNo',
                params: { lessonNo, className: row.cells.className ?? '' },
            });
        }
        return BELL_TIMES;
    }
    const start = parseRequiredCell(row, 'start', parseTime) ?? null;
    const end = parseRequiredCell(row, 'end', parseTime) ?? null;
    if (start && end && end <= start) row.errors.push({ code: 'end_before_start', field: 'end' });
    const isBellPeriod = periods.some((period) => period?.start === start && period.end === end);
    return hasBellPeriods && isBellPeriod ? BELL_TIMES : { start, end };
}

/** The slot that `row` describes, with a temporary id; undefined when the row has errors. */
export function parseSlotRow(
    row: SourceRow,
    { timetable, classes, subjectsByKey, getClassMember }: SlotLookups,
): SlotDetails | undefined {
    const schoolClass = parseRequiredCell(row, 'className', classes.getClass);
    const weekday = parseRequiredCell(row, 'weekday', parseWeekday);
    const lessonNo = parseRequiredCell(row, 'lessonNo', parseLessonNo);
    const room = parseOptionalCell(row, 'room', (text) =>
        parseInput(timetableSlotSchema.shape.room, text),
    );
    if (!schoolClass) return undefined;

    const student = parseOptionalCell(row, 'studentNo', (text) =>
        getClassMember(schoolClass.id, text),
    );
    const subject = parseRequiredCell(row, 'subjectName', (text) =>
        selectSubject(
            subjectsByKey.get(buildSubjectKey(schoolClass.id, text)) ?? [],
            row.cells.teacherName,
            student?.id,
        ),
    );
    if (!lessonNo) return undefined;
    const times = parseOwnTimes(row, timetable, schoolClass.id, lessonNo);
    if (!weekday || !subject || row.errors.length > 0) return undefined;

    return {
        id: randomUUID(),
        classId: schoolClass.id,
        className: schoolClass.name,
        weekday,
        lessonNo,
        ...times,
        room: room ?? '',
        subjectId: subject.id,
        subjectName: subject.name,
        wholeClass: subject.wholeClass,
        teacherId: subject.teacherId,
        teacherName: subject.teacherName,
        studentId: student?.id ?? null,
        studentName: student?.fullName ?? null,
    };
}
