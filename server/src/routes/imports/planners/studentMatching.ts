import { formatDate, groupBy, normalizeForSearch, type Student } from '@zvono/contract';
import { SELECT_STUDENTS } from '../../school/students';
import type { Issue } from '../reader/sourceRow';
import { buildNameKey, listNameWords } from '../values/names';
import type { ImportContext } from './plan';

type Identity = Pick<Student, 'studentNo' | 'fullName' | 'birthDate'>;

/** The stored student with the number of `identity`, and the reason why the row cannot be saved. */
type StudentMatcher = (identity: Identity) => { stored?: Student; conflict?: Issue };

export function buildPersonKey({ fullName, birthDate }: Identity): string {
    return `${birthDate} ${buildNameKey(fullName)}`;
}

/** A row may correct the date of birth, or a part of the name, but not both. */
function isSameChild(stored: Identity, imported: Identity): boolean {
    if (buildNameKey(stored.fullName) === buildNameKey(imported.fullName)) return true;
    const storedWords = listNameWords(stored.fullName);
    return (
        stored.birthDate === imported.birthDate &&
        listNameWords(imported.fullName).some((word) => storedWords.includes(word))
    );
}

export async function loadStudentMatcher({
    transaction,
    schoolId,
    yearId,
    language,
}: ImportContext): Promise<StudentMatcher> {
    const students = await transaction.queryRows<Student>(
        `${SELECT_STUDENTS} where s.school_id = $1`,
        [schoolId],
    );
    const classes = await transaction.queryRows<{ id: string }>(
        'select id from classes where year_id = $1',
        [yearId],
    );
    const classIds = new Set(classes.map(({ id }) => id));
    const studentsByNumber = groupBy(students, ({ studentNo }) => normalizeForSearch(studentNo));
    const studentsByPerson = groupBy(students, buildPersonKey);

    function findConflict(identity: Identity, stored: Student | undefined): Issue | undefined {
        const namesakes = studentsByPerson.get(buildPersonKey(identity));
        if (namesakes?.every((namesake) => namesake !== stored)) {
            return {
                code: 'import_student_has_other_no',
                field: 'studentNo',
                params: { studentNo: namesakes[0].studentNo },
            };
        }
        if (!stored) return undefined;
        if (!isSameChild(stored, identity)) {
            const params = {
                name: stored.fullName,
                birthday: formatDate(stored.birthDate, language, 'numeric'),
            };
            return { code: 'import_student_no_conflict', field: 'studentNo', params };
        }
        if (!stored.classId) return { code: 'import_student_left', field: 'studentNo' };
        return classIds.has(stored.classId)
            ? undefined
            : { code: 'student_in_other_year', field: 'className' };
    }

    return (identity) => {
        const candidates = studentsByNumber.get(normalizeForSearch(identity.studentNo)) ?? [];
        const stored =
            candidates.find(({ studentNo }) => studentNo === identity.studentNo) ??
            candidates.at(0);
        return { stored, conflict: findConflict(identity, stored) };
    };
}
