import {
    decodeTimetableReply,
    findSlotClashes,
    formatWeekday,
    groupBy,
    type Language,
    type SchoolTimetable,
    type SlotDetails,
    type TimetableReply,
} from '@zvono/contract';
import { SELECT_BY_FILTER } from '../../timetable/timetables';
import { createDuplicateCheck, type Issue, type SourceRow } from '../reader/sourceRow';
import { buildTextKey } from '../values/text';
import { loadClassLookup } from './classes';
import { loadClassMemberLookup, loadSubjectsByKey } from './lookups';
import { listChanges, type ImportContext, type ImportPlan, type RowOutcome } from './plan';
import { parseSlotRow } from './timetableRows';

type PlannedSlot = {
    source: SourceRow;
    slot: SlotDetails;
    /** The stored slot of the same lesson, subject and student. */
    stored?: SlotDetails;
    /** Other stored slots that these students have under the same lesson number. */
    replacedSlots: SlotDetails[];
    warnings: Issue[];
};

// Keeps the clash search linear. No teacher or room has this many lessons in a day.
const MAX_COMPARED_SLOTS = 40;

const SLOT_RECORDS = `json_to_recordset($1) item (
    id uuid, "classId" uuid, "subjectId" uuid, "studentId" uuid, weekday integer, "lessonNo" integer,
    start time, "end" time, room text
)`;

function buildLessonKey({ classId, weekday, lessonNo }: SlotDetails): string {
    return `${classId} ${weekday} ${lessonNo}`;
}

function buildSlotKey(slot: SlotDetails): string {
    return `${buildLessonKey(slot)} ${slot.subjectId} ${slot.studentId}`;
}

/** Empty room and time cells keep the values of `stored`. */
function mergeSlot(source: SourceRow, imported: SlotDetails, stored: SlotDetails): SlotDetails {
    const { start, end } = source.cells.start ? imported : stored;
    const hasNewRoom =
        imported.room !== '' && buildTextKey(imported.room) !== buildTextKey(stored.room);
    return { ...stored, start, end, room: hasNewRoom ? imported.room : stored.room };
}

/** `lessonTimetable` holds only the stored slots of the class, day and lesson number of `slot`. */
function planSlot(
    source: SourceRow,
    slot: SlotDetails,
    lessonTimetable: SchoolTimetable,
): PlannedSlot {
    const stored = lessonTimetable.slots.find(
        (other) => buildSlotKey(other) === buildSlotKey(slot),
    );
    if (stored)
        return {
            source,
            slot: mergeSlot(source, slot, stored),
            stored,
            replacedSlots: [],
            warnings: [],
        };
    const clashes = findSlotClashes(lessonTimetable, slot).filter(({ kind }) => kind === 'student');
    const replacedSlots = lessonTimetable.slots.filter((other) =>
        clashes.some((clash) => clash.other === other),
    );
    return { source, slot, replacedSlots, warnings: [] };
}

/** Students booked twice are an error. A teacher or a room is a warning, since classes can be combined. */
function reportClashes(
    timetable: SchoolTimetable,
    keptSlots: SlotDetails[],
    plannedSlots: PlannedSlot[],
): void {
    const slotsByBooking = new Map<string, SlotDetails[]>();

    /** Registers `slot` and returns the earlier slots of its day with its class, teacher or room. */
    function registerSlot(slot: SlotDetails): SlotDetails[] {
        const bookings = [slot.classId, slot.teacherId, buildTextKey(slot.room)].filter(Boolean);
        const earlierSlots = bookings.flatMap((booking) => {
            const key = `${slot.weekday} ${booking}`;
            const slots = slotsByBooking.get(key) ?? [];
            slotsByBooking.set(key, [...slots, slot].slice(-MAX_COMPARED_SLOTS));
            return slots;
        });
        return [...new Set(earlierSlots)];
    }

    keptSlots.forEach(registerSlot);
    for (const { source, slot, warnings } of plannedSlots) {
        const clashes = findSlotClashes({ ...timetable, slots: registerSlot(slot) }, slot);
        for (const [kind, [{ name, other }]] of groupBy(clashes, (clash) => clash.kind)) {
            const params = { name, className: other.className, subjectName: other.subjectName };
            if (kind === 'student')
                source.errors.push({ code: 'import_student_clash', field: 'lessonNo', params });
            else warnings.push({ code: `import_${kind}_clash`, params });
        }
    }
}

function describeSlot(
    { source, slot, stored, replacedSlots, warnings }: PlannedSlot,
    language: Language,
): RowOutcome {
    const previousSlots = stored ? [stored] : replacedSlots;
    const previous = previousSlots.at(0);
    const lesson = `${formatWeekday(slot.weekday, language)}, ${slot.lessonNo}.`;
    return {
        source,
        warnings,
        title: slot.subjectName,
        details: [
            slot.className,
            lesson,
            slot.start && `${slot.start}–${slot.end}`,
            slot.room,
            slot.teacherName,
            slot.studentName,
        ],
        changes: previous
            ? listChanges({
                  subjectName: [
                      previousSlots.map(({ subjectName }) => subjectName).join(', '),
                      slot.subjectName,
                  ],
                  teacherName: [previous.teacherName, slot.teacherName],
                  fullName: [previous.studentName, slot.studentName],
                  room: [previous.room, slot.room],
                  start: [previous.start, slot.start],
                  end: [previous.end, slot.end],
              })
            : null,
    };
}

async function saveSlots(
    { transaction, schoolId }: ImportContext,
    plannedSlots: PlannedSlot[],
): Promise<void> {
    const replacedIds = plannedSlots.flatMap(({ replacedSlots }) =>
        replacedSlots.map(({ id }) => id),
    );
    const serializeSlots = (slots: PlannedSlot[]): string =>
        JSON.stringify(slots.map(({ slot }) => slot));
    await transaction.queryRows('delete from timetable_slots where id = any($1)', [replacedIds]);
    await transaction.queryRows(
        `update timetable_slots s set start_time = item.start, end_time = item."end", room = item.room
         from ${SLOT_RECORDS}
         where s.id = item.id
            and (s.start_time, s.end_time, s.room) is distinct from (item.start, item."end", item.room)`,
        [serializeSlots(plannedSlots.filter(({ stored }) => stored))],
    );
    await transaction.queryRows(
        `insert into timetable_slots (
            school_id, class_id, subject_id, student_id, weekday, lesson_no, start_time, end_time, room
         )
         select $2, "classId", "subjectId", "studentId", weekday, "lessonNo", start, "end", room
         from ${SLOT_RECORDS}`,
        [serializeSlots(plannedSlots.filter(({ stored }) => !stored)), schoolId],
    );
}

/** A row replaces what its students have in that lesson. Lessons that no row mentions are kept. */
export async function planTimetableImport(
    context: ImportContext,
    rows: SourceRow[],
): Promise<ImportPlan> {
    const reply = await context.transaction.queryRow<TimetableReply<SchoolTimetable>>(
        SELECT_BY_FILTER.yearId,
        [context.yearId],
    );
    const timetable = decodeTimetableReply(reply);
    const lookups = {
        timetable,
        classes: await loadClassLookup(context),
        subjectsByKey: await loadSubjectsByKey(context),
        getClassMember: await loadClassMemberLookup(context),
    };
    const slotsByLesson = groupBy(timetable.slots, buildLessonKey);
    const checkDuplicate = createDuplicateCheck();
    const plannedSlots: PlannedSlot[] = [];
    for (const source of rows) {
        const slot = parseSlotRow(source, lookups);
        if (slot) checkDuplicate(source, buildSlotKey(slot));
        if (!slot || source.errors.length > 0) continue;
        plannedSlots.push(
            planSlot(source, slot, {
                ...timetable,
                slots: slotsByLesson.get(buildLessonKey(slot)) ?? [],
            }),
        );
    }

    const coveredSlots = new Set(
        plannedSlots.flatMap(({ stored, replacedSlots }) => [stored, ...replacedSlots]),
    );
    const keptSlots = timetable.slots.filter((slot) => !coveredSlots.has(slot));
    reportClashes(timetable, keptSlots, plannedSlots);

    const classIds = new Set(plannedSlots.map(({ slot }) => slot.classId));
    const lessonCount = keptSlots.filter(({ classId }) => classIds.has(classId)).length;
    return {
        outcomes: plannedSlots.map((slot) => describeSlot(slot, context.language)),
        warnings: lessonCount > 0 ? [{ code: 'import_lessons_kept', params: { lessonCount } }] : [],
        save: () => saveSlots(context, plannedSlots),
    };
}
