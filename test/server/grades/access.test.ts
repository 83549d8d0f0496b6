import { expect, test } from 'vitest';
import { addGrade, buildFinalGradesBody, getStudentGrades } from '../../support/grades';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();

const READERS = ['admin', 'classTeacher', 'teacher', 'parent', 'student'];
const WRITERS = ['admin', 'teacher'];
const GRADE_ACCESS = { select: READERS, update: WRITERS, delete: WRITERS };

describeTableAccess(backend, 'grades', {
    ...GRADE_ACCESS,
    createRow: async (school) => ({ id: (await addGrade(school)).id }),
});

describeTableAccess(backend, 'final_grades', {
    ...GRADE_ACCESS,
    insert: WRITERS,
    async createRow(school) {
        await school.teacher.put('/final-grades', buildFinalGradesBody(school, 4));
        return { student_id: school.studentId };
    },
});

describeTableAccess(backend, 'grade_changes', {
    select: READERS,
    async createRow(school) {
        const { id } = await addGrade(school);
        await school.teacher.delete(`/grades/${id}`);
        return { grade_id: id };
    },
});

describeTableAccess(backend, 'grade_views', {
    select: ['parent'],
    insert: ['parent', 'student'],
    update: ['parent'],
    async createRow({ parent, studentId, subjectId }) {
        await parent.put('/grade-views', { studentId, subjectId, seenUntil: new Date() });
        return { profile_id: parent.profileId };
    },
});

const school = await createSchool(backend);
await addGrade(school);
const { studentId, yearId, subjectId, classId } = school;
const OUTSIDERS = ['otherParent', 'otherTeacher', 'formerTeacher', 'foreignAdmin'];

test.each(READERS)("%s reads the student's grades with their author's name", async (actor) => {
    const { grades, staffNames } = await getStudentGrades(school, school[actor]);
    expect(staffNames).toHaveProperty(grades[0].createdBy);
});

test.each(OUTSIDERS)("%s cannot read the student's grades", async (actor) => {
    const response = await school[actor].get(
        `/student-grades?studentId=${studentId}&yearId=${yearId}`,
    );
    expect(response.status).toBe(404);
});

test.each(OUTSIDERS)('%s gets none of them in an unfiltered list', async (actor) => {
    expect((await school[actor].get('/grades')).body.items).toEqual([]);
});

test.each([...OUTSIDERS, 'parent', 'student'])('%s cannot read the grade book', async (actor) => {
    expect((await school[actor].get(`/grade-book?subjectId=${subjectId}`)).status).toBe(404);
});

test.each([...OUTSIDERS, 'parent', 'student'])(
    '%s cannot read the class overview',
    async (actor) => {
        expect(
            (await school[actor].get(`/class-grades?classId=${classId}&period=year`)).status,
        ).toBe(404);
    },
);
