import { decodeGradeReply } from '@zvono/contract';
import type { Backend } from './database';
import type { TestSchool, TestUser } from './school';

/** The body of a valid POST /grades for Ana in Mathematics. */
export function buildGradeBody({ studentId, subjectId, today }: TestSchool, overrides = {}) {
    return { studentId, subjectId, value: 4, kind: 'oral', date: today, ...overrides };
}

/** Enters a grade as the Mathematics teacher and returns it. */
export async function addGrade(school: TestSchool, overrides = {}, author = school.teacher) {
    const { status, body } = await author.post('/grades', buildGradeBody(school, overrides));
    if (status !== 201) throw new Error(`POST /grades returned ${status}: ${body.code}`);
    return body;
}

export async function addGrades(school: TestSchool, values: number[], overrides = {}) {
    for (const value of values) await addGrade(school, { value, ...overrides });
}

export function buildFinalGradesBody(school: TestSchool, value: number | null, overrides = {}) {
    const entries = [{ studentId: school.studentId, value }];
    return { subjectId: school.subjectId, period: 'term1', entries, ...overrides };
}

export async function getStudentGrades({ parent, studentId, yearId }: TestSchool, user = parent) {
    const { body } = await user.get(`/student-grades?studentId=${studentId}&yearId=${yearId}`);
    return decodeGradeReply(body);
}

export async function getGradeBook(user: TestUser, subjectId: string) {
    return decodeGradeReply((await user.get(`/grade-book?subjectId=${subjectId}`)).body);
}

/** Adds a subject of II-3 that the Mathematics teacher teaches. */
export function addSubject(
    { database }: Backend,
    school: TestSchool,
    name: string,
    overrides = {},
) {
    const teacherId = school.teacher.staffId;
    return database.insertRow('subjects', {
        classId: school.classId,
        name,
        teacherId,
        ...overrides,
    });
}

/** Inserts `gradeCount` grades for Ana in Mathematics, without alerts. */
export function insertManyGrades({ database }: Backend, school: TestSchool, gradeCount: number) {
    return database.queryRows(
        `insert into grades (subject_id, student_id, value, kind, date)
         select $1, $2, 5, 'oral', $3 from mute_alerts(), generate_series(1, $4::integer)`,
        [school.subjectId, school.studentId, school.today, gradeCount],
    );
}
