import {
    addDays,
    findNextFreeTestDate,
    type TestAnnouncementInput,
    type TestKind,
} from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import { GRADE_TOPICS } from './gradeTopics';
import { runWithMutedAlerts } from './mutedAlerts';
import { readTimetable } from './readTimetable';
import type { SampleClass, SampleContext } from './types';

const ROUND_DAY_OFFSETS = [-90, -45, 1];
const DAYS_BETWEEN_SUBJECTS = 3;
const UNTESTED_SUBJECT = 'Fizičko vaspitanje';

const KIND_BY_SUBJECT: Record<string, TestKind> = {
    Matematika: 'written',
    'Srpski jezik i književnost': 'written',
    Klavir: 'exam',
    Violina: 'exam',
};

/** Each subject has one test in each round, on its first free lesson day. */
async function planClassTests(
    { transaction, today }: SampleContext,
    { id, year, subjects }: SampleClass,
): Promise<TestAnnouncementInput[]> {
    const timetable = await readTimetable(transaction, [{ id, year }]);
    const testedSubjects = subjects.filter(({ name }) => name !== UNTESTED_SUBJECT);
    const tests: TestAnnouncementInput[] = [];
    for (const [roundIndex, roundOffset] of ROUND_DAY_OFFSETS.entries()) {
        for (const [subjectIndex, { id: subjectId, name }] of testedSubjects.entries()) {
            const searchStart = addDays(today, roundOffset + subjectIndex * DAYS_BETWEEN_SUBJECTS);
            const testDates = tests.map((test) => test.date);
            const date = findNextFreeTestDate({ timetable, subjectId, testDates }, searchStart);
            if (!date || searchStart < year.startDate) continue;
            tests.push({
                subjectId,
                date,
                kind: KIND_BY_SUBJECT[name] ?? 'test',
                topic: GRADE_TOPICS[name][roundIndex],
            });
        }
    }
    return tests;
}

export async function seedTests(context: SampleContext): Promise<void> {
    const { transaction, grammarSchool, musicSchool } = context;
    const tests: TestAnnouncementInput[] = [];
    for (const schoolClass of [...grammarSchool.classes, ...musicSchool.classes]) {
        tests.push(...(await planClassTests(context, schoolClass)));
    }
    const alertedTest = tests.find(({ date }) => date > context.today);
    await runWithMutedAlerts(transaction, async () => {
        for (const test of tests) {
            if (test !== alertedTest) await insertRow(transaction, 'test_announcements', test);
        }
    });
    if (alertedTest) await insertRow(transaction, 'test_announcements', alertedTest);
}
