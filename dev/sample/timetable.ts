import {
    addDays,
    findNextSchoolDay,
    getLessonsOnDate,
    getWeekStart,
    listSimultaneousLessons,
    type Lesson,
} from '@zvono/contract';
import { insertRow, type RowValues } from '../../server/src/db/rows';
import type { Transaction } from '../../server/src/db/transaction';
import { runWithMutedAlerts } from './mutedAlerts';
import {
    AFTERNOON_PERIODS,
    GRAMMAR_WEEK,
    INDIVIDUAL_PERIODS,
    MORNING_PERIODS,
    MUSIC_WEEK,
    ROOM_BY_SUBJECT,
    type WeekPlan,
} from './timetablePlans';
import { readTimetable } from './readTimetable';
import type { SampleClass, SampleContext } from './types';

const FIRST_CLASSROOM_NO = 12;
const FIRST_INDIVIDUAL_LESSON_NO = 5;

/** Morning is inserted first, which makes it the default of the other classes. */
async function insertShifts(
    transaction: Transaction,
    schoolId: string,
    alternatingClassId: string,
): Promise<void> {
    const morningId = await insertRow(transaction, 'bell_schedules', {
        schoolId,
        name: 'Prva smjena',
        periods: JSON.stringify(MORNING_PERIODS),
    });
    const afternoonId = await insertRow(transaction, 'bell_schedules', {
        schoolId,
        name: 'Druga smjena',
        periods: JSON.stringify(AFTERNOON_PERIODS),
    });
    await transaction.queryRows(
        'insert into class_shifts (class_id, week_a_schedule_id, week_b_schedule_id) values ($1, $2, $3)',
        [alternatingClassId, morningId, afternoonId],
    );
}

async function insertWeek(
    transaction: Transaction,
    schoolClass: SampleClass,
    week: WeekPlan,
    classIndex: number,
): Promise<void> {
    for (const [dayIndex, dayPlan] of week.entries()) {
        const lessons = [...dayPlan.slice(classIndex), ...dayPlan.slice(0, classIndex)];
        for (const [lessonIndex, subjectNames] of lessons.entries()) {
            const subjects = schoolClass.subjects.filter(({ name }) =>
                [subjectNames].flat().includes(name),
            );
            for (const subject of subjects) {
                await insertRow(transaction, 'timetable_slots', {
                    classId: schoolClass.id,
                    subjectId: subject.id,
                    weekday: dayIndex + 1,
                    lessonNo: lessonIndex + 1,
                    room: ROOM_BY_SUBJECT[subject.name] ?? String(FIRST_CLASSROOM_NO + classIndex),
                });
            }
        }
    }
}

/** Each pupil of an instrument gets one lesson in each individual period, two days apart. */
async function insertIndividualLessons(
    transaction: Transaction,
    schoolClass: SampleClass,
): Promise<void> {
    for (const subject of schoolClass.subjects.filter(({ wholeClass }) => !wholeClass)) {
        for (const [studentIndex, studentId] of subject.studentIds.entries()) {
            for (const [periodIndex, period] of INDIVIDUAL_PERIODS.entries()) {
                await insertRow(transaction, 'timetable_slots', {
                    classId: schoolClass.id,
                    subjectId: subject.id,
                    studentId,
                    weekday: ((studentIndex + 2 * periodIndex) % MUSIC_WEEK.length) + 1,
                    lessonNo: FIRST_INDIVIDUAL_LESSON_NO + periodIndex,
                    startTime: period.start,
                    endTime: period.end,
                    room: ROOM_BY_SUBJECT[subject.name],
                });
            }
        }
    }
}

async function insertDayExceptions(
    { transaction, today }: SampleContext,
    schoolId: string,
): Promise<void> {
    const getDate = (weekOffset: number, weekday: number): string =>
        addDays(getWeekStart(today), 7 * weekOffset + weekday - 1);
    const exceptions = [
        { name: 'Dan škole', startDate: getDate(2, 5), endDate: getDate(2, 5) },
        {
            name: 'Radna subota',
            startDate: getDate(3, 6),
            endDate: getDate(3, 6),
            followsWeekday: 5,
        },
        { name: 'Raspust', startDate: getDate(8, 1), endDate: getDate(8, 5) },
    ];
    for (const exception of exceptions) {
        await insertRow(transaction, 'day_exceptions', { schoolId, ...exception });
    }
}

function insertChange(
    transaction: Transaction,
    { slotId, date }: Lesson,
    change: RowValues,
): Promise<string> {
    return insertRow(transaction, 'lesson_changes', { slotId, date, ...change });
}

/** The sample teacher substitutes on the first school day from today; the child's next day changes too. */
async function insertLessonChanges({
    transaction,
    today,
    grammarSchool,
}: SampleContext): Promise<void> {
    const timetable = await readTimetable(transaction, grammarSchool.classes);
    const [childClass, , seniorClass] = grammarSchool.classes;
    const substituteId = childClass.classTeacherId;
    const listLessonsAfter = (date: string, schoolClass: SampleClass): Lesson[] =>
        getLessonsOnDate(timetable, findNextSchoolDay(timetable, date) ?? date).filter(
            ({ classId }) => classId === schoolClass.id,
        );

    const [substitutedLesson] = listLessonsAfter(addDays(today, -1), seniorClass).filter(
        (lesson) =>
            lesson.wholeClass &&
            [lesson, ...listSimultaneousLessons(timetable, lesson)].every(
                ({ teacherId }) => teacherId !== substituteId,
            ),
    );
    await insertChange(transaction, substitutedLesson, { substituteId });

    const childLessons = listLessonsAfter(today, childClass);
    await insertChange(transaction, childLessons[0], {
        cancelled: true,
        note: 'Nastava počinje od drugog časa.',
    });
}

export async function seedTimetable(context: SampleContext): Promise<void> {
    const { transaction, grammarSchool, musicSchool } = context;
    await runWithMutedAlerts(transaction, async () => {
        await insertShifts(transaction, grammarSchool.id, grammarSchool.classes[1].id);
        await insertWeek(transaction, grammarSchool.previousClass, GRAMMAR_WEEK, 0);
        for (const [classIndex, schoolClass] of grammarSchool.classes.entries()) {
            await insertWeek(transaction, schoolClass, GRAMMAR_WEEK, classIndex);
        }
        await insertDayExceptions(context, grammarSchool.id);

        await insertShifts(transaction, musicSchool.id, musicSchool.classes[0].id);
        for (const schoolClass of [musicSchool.previousClass, ...musicSchool.classes]) {
            await insertWeek(transaction, schoolClass, MUSIC_WEEK, 0);
            await insertIndividualLessons(transaction, schoolClass);
        }
        await insertDayExceptions(context, musicSchool.id);
    });
    await insertLessonChanges(context);
}
