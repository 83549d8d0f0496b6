import {
    addDays,
    getLessonsOnDate,
    type AbsenceStatus,
    type Lesson,
    type Timetable,
} from '@zvono/contract';
import { runWithMutedAlerts } from './mutedAlerts';
import { readTimetable } from './readTimetable';
import type { SampleClass, SampleContext, SampleSchool } from './types';

const ROLL_HISTORY_DAYS = 10;
const TAKEN_TODAY_LESSON_COUNT = 2;

type AbsentDay = { lessons: Lesson[]; status: AbsenceStatus };
type SampleAbsence = { lesson: Lesson; studentId: string; status: AbsenceStatus };

/** `dayIndex` counts school days back from the latest one before today. */
function planChildAbsence(lessons: Lesson[], dayIndex: number): AbsentDay | undefined {
    if (dayIndex === 0) return { lessons: lessons.slice(-2), status: 'pending' };
    if (dayIndex === 2) return { lessons: lessons.slice(0, 1), status: 'pending' };
    if (dayIndex % 90 === 8) return { lessons: lessons.slice(0, 1), status: 'unexcused' };
    if ([24, 25].includes(dayIndex % 100)) return { lessons, status: 'excused' };
    if (dayIndex % 100 === 58) return { lessons: lessons.slice(-3), status: 'excused' };
    return undefined;
}

function planClassmateAbsence(
    lessons: Lesson[],
    dayIndex: number,
    studentIndex: number,
): AbsentDay | undefined {
    if (studentIndex === 3 && dayIndex < 3) return { lessons, status: 'pending' };
    if (dayIndex < 3) return undefined;
    const dayOffset = dayIndex + studentIndex * 17;
    if (dayOffset % (55 + studentIndex) < studentIndex % 4) return { lessons, status: 'excused' };
    const isLate = studentIndex % 3 === 1 && dayOffset % (20 + studentIndex) === 0;
    return isLate ? { lessons: lessons.slice(0, 1), status: 'unexcused' } : undefined;
}

/** The lessons of each school day before today, latest day first. */
function listPastDays(timetable: Timetable, { year }: SampleClass, today: string): Lesson[][] {
    const days: Lesson[][] = [];
    for (let date = addDays(today, -1); date >= year.startDate; date = addDays(date, -1)) {
        const isSummerBreak = !year.isCurrent && date.slice(5) > '06-15' && date.slice(5) < '09-01';
        const lessons = getLessonsOnDate(timetable, date);
        if (lessons.length > 0 && !isSummerBreak) days.push(lessons);
    }
    return days;
}

function planAbsences(
    schoolClass: SampleClass,
    days: Lesson[][],
    childId: string,
): SampleAbsence[] {
    const rosters = new Map(schoolClass.subjects.map(({ id, studentIds }) => [id, studentIds]));
    return schoolClass.studentIds.flatMap((studentId, studentIndex) =>
        days.flatMap((dayLessons, dayIndex) => {
            const lessons = dayLessons.filter((lesson) =>
                lesson.studentId
                    ? lesson.studentId === studentId
                    : rosters.get(lesson.subjectId)?.includes(studentId),
            );
            const absentDay =
                studentId === childId
                    ? planChildAbsence(lessons, dayIndex)
                    : planClassmateAbsence(lessons, dayIndex, studentIndex);
            if (!absentDay) return [];
            const status =
                absentDay.status === 'pending' && !schoolClass.year.isCurrent
                    ? 'excused'
                    : absentDay.status;
            return absentDay.lessons.map((lesson) => ({ lesson, studentId, status }));
        }),
    );
}

async function insertAbsences(
    { transaction }: SampleContext,
    schoolClass: SampleClass,
    absences: SampleAbsence[],
): Promise<void> {
    const rows = absences.map(({ lesson, studentId, status }) => ({
        student_id: studentId,
        subject_id: lesson.subjectId,
        date: lesson.date,
        lesson_no: lesson.lessonNo,
        created_by: lesson.teacherId,
        status,
        decided_by: status === 'pending' ? null : schoolClass.classTeacherId,
    }));
    const columns = 'student_id, subject_id, date, lesson_no, created_by, status, decided_by';
    await transaction.queryRows(
        `insert into absences (${columns}, created_at)
         select ${columns}, date + time '10:00' from json_populate_recordset(null::absences, $1)`,
        [JSON.stringify(rows)],
    );
}

async function insertRollCalls(
    { transaction }: SampleContext,
    schoolId: string,
    lessons: Lesson[],
): Promise<void> {
    await transaction.queryRows(
        `insert into roll_calls (school_id, class_id, subject_id, student_id, date, lesson_no, created_by)
         select $1, lesson.* from json_to_recordset($2) as lesson (
            "classId" uuid, "subjectId" uuid, "studentId" uuid, date date, "lessonNo" integer, "teacherId" uuid
         )`,
        [schoolId, JSON.stringify(lessons)],
    );
}

async function seedClass(
    context: SampleContext,
    school: SampleSchool,
    schoolClass: SampleClass,
): Promise<void> {
    const { transaction, today } = context;
    const timetable = await readTimetable(transaction, [schoolClass]);
    const days = listPastDays(timetable, schoolClass, today);
    const absences = planAbsences(schoolClass, days, school.childId);
    // The child is the first student and the latest day comes first.
    const alerted = absences.splice(0, schoolClass === school.classes[0] ? 1 : 0);

    await runWithMutedAlerts(transaction, async () => {
        await insertAbsences(context, schoolClass, absences);
    });
    await insertAbsences(context, schoolClass, alerted);

    await insertRollCalls(context, school.id, [
        ...getLessonsOnDate(timetable, today).filter(
            ({ lessonNo }) => lessonNo <= TAKEN_TODAY_LESSON_COUNT,
        ),
        ...days.slice(0, ROLL_HISTORY_DAYS).flat(),
    ]);
}

export async function seedAbsences(context: SampleContext): Promise<void> {
    for (const school of [context.grammarSchool, context.musicSchool]) {
        for (const schoolClass of [school.previousClass, ...school.classes]) {
            await seedClass(context, school, schoolClass);
        }
    }
}
