import { randomUUID } from 'node:crypto';
import {
    formatDate,
    getDefaultSurname,
    nameSchema,
    normalizeForSearch,
    parseInput,
    Refusal,
    type IsoDate,
    type Language,
    type Student,
} from '@zvono/contract';
import {
    createDuplicateCheck,
    parseOptionalCell,
    parseRequiredCell,
    type SourceRow,
} from '../reader/sourceRow';
import { detectSlashDateOrder, parseDate } from '../values/dates';
import { readPersonName, type ImportedName } from '../values/names';
import { parseStudentNo } from '../values/text';
import { loadClassLookup, type ClassRef } from './classes';
import {
    loadContactsByStudent,
    planContacts,
    saveContacts,
    type PlannedContact,
} from './guardians';
import { listChanges, type ImportContext, type ImportPlan, type RowOutcome } from './plan';
import { buildPersonKey, loadStudentMatcher } from './studentMatching';

const UPDATED_FIELDS = ['fullName', 'surname', 'birthDate', 'programme'] as const;

type PlannedStudent = {
    source: SourceRow;
    stored: Student | undefined;
    values: Pick<Student, 'id' | 'studentNo' | (typeof UPDATED_FIELDS)[number]>;
    schoolClass: ClassRef;
    contacts: PlannedContact[];
};

const UPSERT_STUDENTS = `
    insert into students (school_id, id, student_no, full_name, surname, birth_date, programme)
    select $1, item.* from json_to_recordset($2) item (
        id uuid, "studentNo" text, "fullName" text, surname text, "birthDate" date, programme text
    )
    on conflict (id) do update set full_name = excluded.full_name, surname = excluded.surname,
        birth_date = excluded.birth_date, programme = excluded.programme`;

/** A single name column that only reorders the stored name does not change it. */
function resolveName(
    { fullName, surname }: ImportedName,
    stored: Student | undefined,
): Required<ImportedName> {
    if (surname) return { fullName, surname };
    const sortWords = (name: string): string => name.toLowerCase().split(' ').sort().join(' ');
    if (stored && sortWords(stored.fullName) === sortWords(fullName))
        return { fullName: stored.fullName, surname: stored.surname };
    return { fullName, surname: getDefaultSurname(fullName) };
}

/** An empty cell, or one that differs only in letter case, keeps the stored programme. */
function resolveProgramme(programme: string | undefined, storedProgramme = ''): string {
    return programme && programme.toLowerCase() !== storedProgramme.toLowerCase()
        ? programme
        : storedProgramme;
}

function describeStudent(
    { source, stored, values, schoolClass, contacts }: PlannedStudent,
    language: Language,
): RowOutcome {
    const birthDate = formatDate(values.birthDate, language, 'long');
    const guardians = contacts.map(({ fullName, email }) => [fullName, email].join(' ').trim());
    const summary: Omit<RowOutcome, 'changes'> = {
        source,
        title: values.fullName,
        details: [values.studentNo, schoolClass.name, birthDate, values.programme, ...guardians],
        warnings: contacts
            .filter(({ isUnlinked }) => isUnlinked)
            .map(({ fullName, email }) => ({
                code: 'import_guardian_unlinked',
                params: { name: fullName || (email ?? '') },
            })),
    };
    if (!stored) return { ...summary, changes: null };
    const changes = listChanges({
        fullName: [stored.fullName, values.fullName],
        surname: [stored.surname, values.surname],
        birthDate: [formatDate(stored.birthDate, language, 'long'), birthDate],
        className: [stored.className, schoolClass.name],
        programme: [stored.programme, values.programme],
    });
    return { ...summary, changes: [...changes, ...contacts.flatMap((contact) => contact.changes)] };
}

async function saveStudents(context: ImportContext, students: PlannedStudent[]): Promise<void> {
    const changedStudents = students.filter(({ stored, values }) =>
        UPDATED_FIELDS.some((field) => stored?.[field] !== values[field]),
    );
    await context.transaction.queryRows(UPSERT_STUDENTS, [
        context.schoolId,
        JSON.stringify(changedStudents.map(({ values }) => values)),
    ]);
    const movedStudents = students.filter(
        ({ stored, schoolClass }) => stored?.classId !== schoolClass.id,
    );
    await context.transaction.queryRows('select enrol_students($1, $2)', [
        movedStudents.map(({ values }) => values.id),
        movedStudents.map(({ schoolClass }) => schoolClass.id),
    ]);
    await saveContacts(
        context,
        students.flatMap(({ contacts }) => contacts),
    );
}

export async function planStudentImport(
    context: ImportContext,
    rows: SourceRow[],
): Promise<ImportPlan> {
    const classes = await loadClassLookup(context);
    const matchStudent = await loadStudentMatcher(context);
    const contactsByStudent = await loadContactsByStudent(context);
    const slashDateOrder = detectSlashDateOrder(rows.map(({ cells }) => cells.birthDate ?? ''));
    const checkDuplicateNumber = createDuplicateCheck({
        code: 'import_student_no_repeated',
        field: 'studentNo',
    });
    const checkDuplicatePerson = createDuplicateCheck();

    function parseBirthDate(text: string): IsoDate {
        const date = parseDate(text, slashDateOrder);
        if (date > context.today) throw new Refusal('birth_date_in_future');
        return date;
    }

    function planStudent(source: SourceRow): PlannedStudent | undefined {
        const studentNo = parseRequiredCell(source, 'studentNo', parseStudentNo);
        if (studentNo) checkDuplicateNumber(source, normalizeForSearch(studentNo));
        const name = readPersonName(source);
        const birthDate = parseRequiredCell(source, 'birthDate', parseBirthDate);
        const schoolClass = parseRequiredCell(source, 'className', classes.getOrPlanClass);
        const programme = parseOptionalCell(source, 'programme', (text) =>
            parseInput(nameSchema, text),
        );
        if (!studentNo || !name || !birthDate || !schoolClass) return undefined;

        const identity = { studentNo, fullName: name.fullName, birthDate };
        const { stored, conflict } = matchStudent(identity);
        if (conflict) source.errors.push(conflict);
        if (!stored && source.errors.length === 0)
            checkDuplicatePerson(source, buildPersonKey(identity));
        const id = stored?.id ?? randomUUID();
        return {
            source,
            stored,
            values: {
                id,
                studentNo,
                birthDate,
                ...resolveName(name, stored),
                programme: resolveProgramme(programme, stored?.programme),
            },
            schoolClass,
            contacts: planContacts(source, id, contactsByStudent.get(id) ?? []),
        };
    }

    const students = rows.map(planStudent).filter((student) => student !== undefined);
    return {
        outcomes: students.map((student) => describeStudent(student, context.language)),
        newClassNames: classes.listPlannedNames(),
        async save() {
            await classes.insertPlannedClasses();
            await saveStudents(context, students);
        },
    };
}
