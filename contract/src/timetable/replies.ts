import { compareNames, convertColumnsToRows, type Columns } from '../core';
import type { SlotDetails, Timetable } from './types';

type SubjectField =
    'classId' | 'className' | 'subjectName' | 'wholeClass' | 'teacherId' | 'teacherName';

/** A timetable as the server sends it: the slots as columns, and each subject's fields once. */
export type TimetableReply<Decoded extends Timetable = Timetable> = Omit<Decoded, 'slots'> & {
    slots: Columns<Omit<SlotDetails, SubjectField>>;
    subjectsById: Record<string, Pick<SlotDetails, SubjectField>>;
};

function compareSlots(first: SlotDetails, second: SlotDetails): number {
    return (
        first.weekday - second.weekday ||
        first.lessonNo - second.lessonNo ||
        compareNames(first.className, second.className) ||
        compareNames(first.subjectName, second.subjectName) ||
        (first.start ?? '').localeCompare(second.start ?? '')
    );
}

export function decodeTimetableReply<Reply extends TimetableReply>({
    slots,
    subjectsById,
    ...fields
}: Reply): Omit<Reply, 'slots' | 'subjectsById'> & Pick<Timetable, 'slots'> {
    const rows = convertColumnsToRows<Omit<SlotDetails, SubjectField>>(slots);
    return {
        ...fields,
        slots: rows
            .map((slot) => ({ ...slot, ...subjectsById[slot.subjectId] }))
            .sort(compareSlots),
    };
}
