import {
    addDays,
    calculateAverage,
    listGradeValues,
    MAX_GRADE,
    MIN_GRADE,
    suggestFinalGrade,
    type FinalPeriod,
    type GradeDetails,
    type IsoDate,
} from '@zvono/contract';
import { insertRow, updateRow } from '../../server/src/db/rows';
import { listAssessments } from './assessments';
import { runWithMutedAlerts } from './mutedAlerts';
import { getLatestSchoolDay } from './schoolDays';
import type { SampleClass, SampleContext, SampleSchool } from './types';

/** The mean grade of each student by index. The sample parent's child is the first. */
const STUDENT_LEVELS = [4.2, 4.9, 3.4, 2.8, 4.4, 3.8, 1.9, 4.6, 3.1, 3.9, 3.5];
const IMPROVEMENT_PER_GRADE = 0.07;

/** A repeatable value from -1 to 1. */
function getNoise(seed: number): number {
    return (Math.sin(seed + 5) * 10_000) % 1;
}

function getGradeValue(studentIndex: number, subjectIndex: number, gradeIndex: number): number {
    const seed = studentIndex * 100 + subjectIndex;
    const level =
        STUDENT_LEVELS[studentIndex % STUDENT_LEVELS.length] +
        gradeIndex * IMPROVEMENT_PER_GRADE +
        getNoise(seed) * 0.8 +
        getNoise(seed * 20 + gradeIndex) * 0.9;
    return Math.min(MAX_GRADE, Math.max(MIN_GRADE, Math.round(level)));
}

async function seedClassGrades(context: SampleContext, sampleClass: SampleClass): Promise<void> {
    const { transaction, today } = context;
    const { year, subjects, studentIds } = sampleClass;
    const periodEnds: [FinalPeriod, IsoDate][] = [
        ['term1', year.termSplit],
        ['year', year.endDate],
    ];
    const finishedPeriods = periodEnds.filter(([, endDate]) => endDate <= today);
    const gradeRows = [];
    const finalRows = [];
    for (const [subjectIndex, subject] of subjects.entries()) {
        const assessments = await listAssessments(context, sampleClass, subjectIndex);
        for (const studentId of subject.studentIds) {
            const owner = { subject_id: subject.id, student_id: studentId };
            const grades = assessments.map((assessment, gradeIndex) => ({
                ...owner,
                ...assessment,
                value: getGradeValue(studentIds.indexOf(studentId), subjectIndex, gradeIndex),
            }));
            gradeRows.push(...grades);
            for (const [period, endDate] of finishedPeriods) {
                const average = calculateAverage(
                    listGradeValues(grades.filter(({ date }) => date < endDate)),
                );
                if (average)
                    finalRows.push({ ...owner, period, value: suggestFinalGrade(average) });
            }
        }
    }
    await transaction.queryRows(
        `insert into grades (subject_id, student_id, value, kind, date, note, created_at)
         select subject_id, student_id, value, kind, date, note, date + time '10:00'
         from json_populate_recordset(null::grades, $1)`,
        [JSON.stringify(gradeRows)],
    );
    await transaction.queryRows(
        `insert into final_grades (subject_id, student_id, period, value)
         select subject_id, student_id, period, value from json_populate_recordset(null::final_grades, $1)`,
        [JSON.stringify(finalRows)],
    );
}

function insertChildGrade(
    { transaction }: SampleContext,
    school: SampleSchool,
    subjectName: string,
    grade: GradeDetails,
): Promise<string> {
    return insertRow(transaction, 'grades', {
        ...grade,
        studentId: school.childId,
        subjectId: school.classes[0].subjects.find(({ name }) => name === subjectName)?.id,
        createdAt: `${grade.date}T10:00Z`,
    });
}

async function seedCorrection(context: SampleContext): Promise<void> {
    const { transaction, today, grammarSchool } = context;
    const date = getLatestSchoolDay(addDays(today, -16));
    const gradeId = await insertChildGrade(context, grammarSchool, 'Matematika', {
        value: 3,
        kind: 'test',
        date,
        note: 'Vijetova pravila',
    });
    await updateRow(transaction, 'grades', gradeId, { value: 4 });
    await transaction.queryRows('update grade_changes set changed_at = $2 where grade_id = $1', [
        gradeId,
        `${date}T12:40Z`,
    ]);
}

async function seedGradeHistory(context: SampleContext): Promise<void> {
    const { transaction, today, grammarSchool, musicSchool } = context;
    for (const { classes, previousClass } of [grammarSchool, musicSchool]) {
        for (const sampleClass of [...classes, previousClass])
            await seedClassGrades(context, sampleClass);
    }
    await seedCorrection(context);
    await transaction.queryRows(
        `insert into grade_views (profile_id, student_id, subject_id, seen_until)
         select distinct f.profile_id, g.student_id, g.subject_id, $1::timestamptz
         from family_profiles f join grades g on g.student_id = f.student_id`,
        [addDays(today, -3)],
    );
}

export async function seedGrades(context: SampleContext): Promise<void> {
    const { transaction, today, grammarSchool, musicSchool } = context;
    await runWithMutedAlerts(transaction, () => seedGradeHistory(context));

    const newGrade = {
        value: 5,
        kind: 'oral',
        date: getLatestSchoolDay(addDays(today, -1)),
    } as const;
    await insertChildGrade(context, grammarSchool, 'Matematika', {
        ...newGrade,
        note: 'Kvadratne jednačine',
    });
    await insertChildGrade(context, musicSchool, 'Klavir', { ...newGrade, note: 'Šopen, valcer' });
}
