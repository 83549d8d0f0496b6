import { groupBy } from '../core';
import type { SchoolClass } from '../school';
import { findClassLevel, isFinalClass, suggestNextClassName } from './classNames';
import type { NextYear, RolloverInput, RolloverSource, RolloverStudent } from './schemas';

export type YearDecision =
    | { outcome: 'promoted' | 'repeated'; className: string }
    | { outcome: 'graduated' | 'left_after_year' }
    | { outcome: 'undecided' };
export type YearOutcome = YearDecision['outcome'];

export const YEAR_OUTCOMES: YearOutcome[] = [
    'promoted',
    'repeated',
    'graduated',
    'left_after_year',
    'undecided',
];

type SourceClass = Pick<SchoolClass, 'id' | 'name'>;

/** The admin's own decisions, by class id or student id. Everything else is suggested. */
export type RolloverChoices = Partial<Record<string, YearDecision>>;

export type PlannedStudent = RolloverStudent & { decision: YearDecision };
export type PlannedClass = SourceClass & { decision: YearDecision; students: PlannedStudent[] };

const UNDECIDED: YearDecision = { outcome: 'undecided' };

function suggestClassDecision(name: string): YearDecision {
    const className = suggestNextClassName(name);
    if (className) return { outcome: 'promoted', className };
    return isFinalClass(name) ? { outcome: 'graduated' } : UNDECIDED;
}

/** A student follows their class, unless they failed a subject or an earlier run left them undecided. */
export function planRollover(
    source: RolloverSource,
    classes: SourceClass[],
    choices: RolloverChoices,
): PlannedClass[] {
    const studentsByClassId = groupBy(source.students, ({ classId }) => classId);
    return classes.map(({ id, name }) => {
        const decision = choices[id] ?? suggestClassDecision(name);
        const students = (studentsByClassId.get(id) ?? []).map((student) => {
            const suggestion = source.isClosed || student.hasFailingGrade ? UNDECIDED : decision;
            return { ...student, decision: choices[student.id] ?? suggestion };
        });
        return { id, name, decision, students };
    });
}

/** The classes that the run creates. Where two share a name, the first supplies the subjects. */
export function listClassCopies(
    source: RolloverSource,
    plan: PlannedClass[],
): RolloverInput['classes'] {
    // A later run must not bring back classes that were renamed or deleted since the first.
    if (source.isClosed) return [];
    const continuingClasses = plan.flatMap(({ id, decision }) =>
        'className' in decision ? [{ sourceClassId: id, name: decision.className }] : [],
    );
    const intakeClasses = plan
        .filter(({ name }) => findClassLevel(name) === 1)
        .map(({ id, name }) => ({ sourceClassId: id, name }));
    return [...continuingClasses, ...intakeClasses];
}

export function buildRolloverInput(
    source: RolloverSource,
    plan: PlannedClass[],
    year: NextYear,
): RolloverInput {
    const classes = listClassCopies(source, plan);
    const decisions: RolloverInput['decisions'] = [];
    for (const { id, classId, decision } of plan.flatMap(({ students }) => students)) {
        if (decision.outcome === 'undecided') continue;
        decisions.push({ studentId: id, ...decision });
        if ('className' in decision && !classes.some(({ name }) => name === decision.className)) {
            classes.push({ sourceClassId: classId, name: decision.className });
        }
    }
    return { sourceYearId: source.yearId, year, classes, decisions };
}
