import { randomUUID } from 'node:crypto';
import { groupBy, nameSchema, parseInput, type Staff, type Subject } from '@zvono/contract';
import { replaceRosters } from '../../school/rosters';
import {
    createDuplicateCheck,
    parseOptionalCell,
    parseRequiredCell,
    type SourceRow,
} from '../reader/sourceRow';
import { loadClassLookup, type ClassRef } from './classes';
import {
    buildSubjectKey,
    getTeacher,
    loadClassMemberLookup,
    loadStaffByName,
    loadSubjectsByKey,
    type ClassMember,
} from './lookups';
import { listChanges, type ImportContext, type ImportPlan, type RowOutcome } from './plan';

/** An undefined `teacher` or `roster` keeps the stored one. */
type SubjectRow = {
    source: SourceRow;
    schoolClass: ClassRef;
    name: string;
    teacher?: Staff;
    roster?: ClassMember[];
};
type PlannedSubject = SubjectRow & { id: string; stored?: Subject };

const UPSERT_SUBJECTS = `
    insert into subjects (school_id, id, class_id, name, teacher_id, whole_class)
    select $1, item.* from json_to_recordset($2) item (
        id uuid, "classId" uuid, name text, "teacherId" uuid, "wholeClass" boolean
    )
    on conflict (id) do update set teacher_id = excluded.teacher_id, whole_class = excluded.whole_class`;

/**
 * Pairs the rows and the stored subjects that share a class and a name. Groups are told apart by
 * their teacher, so only a subject that is alone on both sides can get another teacher.
 */
function matchSubjects(rows: SubjectRow[], storedSubjects: Subject[]): PlannedSubject[] {
    const checkDuplicate = createDuplicateCheck();
    return rows.map((row) => {
        const teacherId = row.teacher?.id ?? null;
        checkDuplicate(row.source, String(teacherId));
        const isOnlyPair = rows.length === 1 && storedSubjects.length === 1;
        const mayBeAnotherGroup =
            row.roster &&
            row.teacher &&
            storedSubjects.some((subject) => !subject.wholeClass && subject.teacherId);
        const matches =
            isOnlyPair && !mayBeAnotherGroup
                ? storedSubjects
                : storedSubjects.filter((subject) => subject.teacherId === teacherId);
        const isUnidentifiedGroup =
            matches.length === 0 && storedSubjects.length > 1 && !row.roster;
        if (matches.length > 1 || isUnidentifiedGroup) {
            row.source.errors.push({
                code: 'import_subject_ambiguous',
                field: 'subjectName',
                params: { value: row.name },
            });
        }
        const stored = matches.at(0);
        return { ...row, id: stored?.id ?? randomUUID(), stored };
    });
}

function hasNewRoster({ roster, stored }: PlannedSubject): boolean {
    if (!roster) return false;
    return (
        roster.length !== stored?.studentIds.length ||
        roster.some(({ id }) => !stored.studentIds.includes(id))
    );
}

function describeSubject(subject: PlannedSubject): RowOutcome {
    const { source, stored, schoolClass, name, teacher, roster } = subject;
    const rosterNames = roster?.map(({ fullName }) => fullName).join(', ') ?? '';
    const teacherName = teacher?.fullName ?? stored?.teacherName ?? '';
    return {
        source,
        title: stored?.name ?? name,
        details: [schoolClass.name, teacherName, rosterNames],
        changes: stored
            ? listChanges({
                  teacherName: [stored.teacherName, teacherName],
                  roster: ['', hasNewRoster(subject) ? rosterNames : ''],
              })
            : null,
    };
}

async function saveSubjects(
    { transaction, schoolId }: ImportContext,
    subjects: PlannedSubject[],
): Promise<void> {
    const changedSubjects = subjects
        .filter(
            (subject) =>
                !subject.stored ||
                hasNewRoster(subject) ||
                (subject.teacher && subject.teacher.id !== subject.stored.teacherId),
        )
        .map(({ id, stored, schoolClass, name, teacher, roster }) => ({
            id,
            classId: schoolClass.id,
            name,
            teacherId: teacher?.id ?? stored?.teacherId,
            wholeClass: !roster && (stored?.wholeClass ?? true),
        }));
    await transaction.queryRows(UPSERT_SUBJECTS, [schoolId, JSON.stringify(changedSubjects)]);
    await replaceRosters(
        transaction,
        subjects.filter(hasNewRoster).map(({ id, roster = [] }) => ({
            subjectId: id,
            studentIds: roster.map((member) => member.id),
        })),
    );
}

export async function planSubjectImport(
    context: ImportContext,
    rows: SourceRow[],
): Promise<ImportPlan> {
    const classes = await loadClassLookup(context);
    const staffByName = await loadStaffByName(context);
    const subjectsByKey = await loadSubjectsByKey(context);
    const getClassMember = await loadClassMemberLookup(context);

    function parseRow(source: SourceRow): SubjectRow | undefined {
        const schoolClass = parseRequiredCell(source, 'className', classes.getOrPlanClass);
        const name = parseRequiredCell(source, 'subjectName', (text) =>
            parseInput(nameSchema, text),
        );
        const teacher = parseOptionalCell(source, 'teacherName', (text) =>
            getTeacher(staffByName, text),
        );
        if (!schoolClass || !name) return undefined;
        const roster = parseOptionalCell(source, 'roster', (text) => {
            const studentNumbers = text.split(/ ?[,;] ?| /).filter(Boolean);
            return [
                ...new Set(
                    studentNumbers.map((studentNo) => getClassMember(schoolClass.id, studentNo)),
                ),
            ];
        });
        return source.errors.length > 0
            ? undefined
            : { source, schoolClass, name, teacher, roster };
    }

    const rowsByKey = groupBy(
        rows.map(parseRow).filter((row) => row !== undefined),
        ({ schoolClass, name }) => buildSubjectKey(schoolClass.id, name),
    );
    const subjects = [...rowsByKey].flatMap(([key, subjectRows]) =>
        matchSubjects(subjectRows, subjectsByKey.get(key) ?? []),
    );
    return {
        outcomes: subjects.map(describeSubject),
        newClassNames: classes.listPlannedNames(),
        async save() {
            await classes.insertPlannedClasses();
            await saveSubjects(context, subjects);
        },
    };
}
