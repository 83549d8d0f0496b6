import { groupBy, normalizeForSearch, Refusal, type Staff, type Subject } from '@zvono/contract';
import { SELECT_STAFF } from '../../school/staff';
import { SELECT_STUDENTS } from '../../school/students';
import { SELECT_SUBJECTS } from '../../school/subjects';
import { buildNameKey } from '../values/names';
import { buildTextKey } from '../values/text';
import type { ImportContext } from './plan';

type StaffByName = Map<string, Staff[]>;

export type ClassMember = { id: string; classId: string; studentNo: string; fullName: string };
/** Refuses when the class has no student with that number. */
export type ClassMemberLookup = (classId: string, studentNo: string) => ClassMember;

/** Keyed by buildNameKey. */
export async function loadStaffByName({
    transaction,
    schoolId,
}: ImportContext): Promise<StaffByName> {
    const staff = await transaction.queryRows<Staff>(`${SELECT_STAFF} where t.school_id = $1`, [
        schoolId,
    ]);
    return groupBy(staff, ({ fullName }) => buildNameKey(fullName));
}

export function getTeacher(staffByName: StaffByName, name: string): Staff {
    const teachers = (staffByName.get(buildNameKey(name)) ?? []).filter(
        ({ role }) => role === 'teacher',
    );
    const activeTeachers = teachers.filter(({ retired }) => !retired);
    if (teachers.length === 0) throw new Refusal('import_teacher_unknown');
    if (activeTeachers.length === 0) throw new Refusal('teacher_retired');
    if (activeTeachers.length > 1) throw new Refusal('import_match_ambiguous');
    return activeTeachers[0];
}

export function buildSubjectKey(classId: string, name: string): string {
    return `${classId} ${buildTextKey(name)}`;
}

/** Keyed by buildSubjectKey. The groups of one subject share a key. */
export async function loadSubjectsByKey({
    transaction,
    yearId,
}: ImportContext): Promise<Map<string, Subject[]>> {
    const subjects = await transaction.queryRows<Subject>(
        `${SELECT_SUBJECTS} where c.year_id = $1`,
        [yearId],
    );
    return groupBy(subjects, ({ classId, name }) => buildSubjectKey(classId, name));
}

export async function loadClassMemberLookup({
    transaction,
    schoolId,
    yearId,
}: ImportContext): Promise<ClassMemberLookup> {
    const members = await transaction.queryRows<ClassMember>(
        `${SELECT_STUDENTS} where s.school_id = $1 and e.year_id = $2`,
        [schoolId, yearId],
    );
    const membersByNumber = groupBy(members, ({ studentNo }) => normalizeForSearch(studentNo));
    return (classId, studentNo) => {
        const member = membersByNumber
            .get(normalizeForSearch(studentNo))
            ?.find((candidate) => candidate.classId === classId);
        if (!member)
            throw new Refusal('import_student_not_in_class', { params: { value: studentNo } });
        return member;
    };
}
