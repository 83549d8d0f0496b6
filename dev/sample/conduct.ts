import { addDays, getTerm, type BehaviourGrade, type IsoDate } from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import { runWithMutedAlerts } from './mutedAlerts';
import { getLatestSchoolDay } from './schoolDays';
import type { SampleClass, SampleContext } from './types';

// The class teacher still has these students to grade in the current term.
const UNGRADED_STUDENT_COUNT = 4;
const GRADE_BY_STUDENT_INDEX: Record<number, BehaviourGrade> = {
    3: 'dobro',
    5: 'vrlo dobro',
    12: 'vrlo dobro',
};

type NotePlan = {
    studentIndex: number;
    subjectIndex: number;
    daysAgo: number;
    kind: 'commendation' | 'measure';
    value: string;
    reason: string;
};

const GRAMMAR_NOTES: NotePlan[] = [
    {
        studentIndex: 0,
        subjectIndex: 0,
        daysAgo: 18,
        kind: 'commendation',
        value: 'Pismena pohvala',
        reason: 'Prvo mjesto na međuškolskom matematičkom kvizu.',
    },
    {
        studentIndex: 0,
        subjectIndex: 1,
        daysAgo: 37,
        kind: 'commendation',
        value: 'Usmena pohvala',
        reason: 'Vodila je akciju prikupljanja knjiga za školsku biblioteku.',
    },
    {
        studentIndex: 0,
        subjectIndex: 5,
        daysAgo: 41,
        kind: 'measure',
        value: 'Opomena',
        reason: 'Korišćenje mobilnog telefona na času fizike.',
    },
    {
        studentIndex: 3,
        subjectIndex: 0,
        daysAgo: 22,
        kind: 'measure',
        value: 'Ukor odjeljenjskog starješine',
        reason: 'Samovoljno napuštanje nastave i pored ranije opomene.',
    },
    {
        studentIndex: 8,
        subjectIndex: 10,
        daysAgo: 29,
        kind: 'commendation',
        value: 'Nagrada',
        reason: 'Zlatna medalja na gradskom krosu srednjih škola.',
    },
];

const MUSIC_NOTES: NotePlan[] = [
    {
        studentIndex: 0,
        subjectIndex: 5,
        daysAgo: 25,
        kind: 'commendation',
        value: 'Nagrada',
        reason: 'Druga nagrada na smotri mladih pijanista.',
    },
    {
        studentIndex: 3,
        subjectIndex: 0,
        daysAgo: 31,
        kind: 'measure',
        value: 'Opomena',
        reason: 'Učestalo kašnjenje na časove solfeđa.',
    },
];

const PREVIOUS_YEAR_NOTES: NotePlan[] = [
    {
        studentIndex: 0,
        subjectIndex: 0,
        daysAgo: 80,
        kind: 'commendation',
        value: 'Pohvala nastavničkog vijeća',
        reason: 'Primjerno vladanje i zalaganje tokom cijele godine.',
    },
];

async function insertBehaviourGrades(
    { transaction }: SampleContext,
    schoolClass: SampleClass,
    studentIds: string[],
    date: IsoDate,
): Promise<void> {
    for (const [index, studentId] of studentIds.entries()) {
        await insertRow(transaction, 'conduct_entries', {
            studentId,
            classId: schoolClass.id,
            issuedBy: schoolClass.classTeacherId,
            kind: 'behaviourGrade',
            value: GRADE_BY_STUDENT_INDEX[index] ?? 'primjerno',
            date,
        });
    }
}

async function insertClassConduct(
    context: SampleContext,
    schoolClass: SampleClass,
    notes: NotePlan[],
): Promise<void> {
    const { id: classId, year, studentIds, subjects } = schoolClass;
    const lastDate = year.isCurrent ? addDays(context.today, -1) : year.endDate;
    if (getTerm(year, lastDate) === 2) {
        await insertBehaviourGrades(context, schoolClass, studentIds, addDays(year.termSplit, -1));
    }
    const gradedIds = year.isCurrent ? studentIds.slice(0, -UNGRADED_STUDENT_COUNT) : studentIds;
    await insertBehaviourGrades(context, schoolClass, gradedIds, lastDate);

    for (const { studentIndex, subjectIndex, daysAgo, ...note } of notes) {
        await insertRow(context.transaction, 'conduct_entries', {
            ...note,
            classId,
            studentId: studentIds[studentIndex],
            issuedBy: subjects[subjectIndex].teacherId,
            date: getLatestSchoolDay(addDays(lastDate, -daysAgo)),
        });
    }
}

export function seedConduct(context: SampleContext): Promise<void> {
    const { transaction, grammarSchool, musicSchool } = context;
    return runWithMutedAlerts(transaction, async () => {
        await insertClassConduct(context, grammarSchool.classes[0], GRAMMAR_NOTES);
        await insertClassConduct(context, musicSchool.classes[0], MUSIC_NOTES);
        for (const { previousClass } of [grammarSchool, musicSchool]) {
            await insertClassConduct(context, previousClass, PREVIOUS_YEAR_NOTES);
        }
    });
}
