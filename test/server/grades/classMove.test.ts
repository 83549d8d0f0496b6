import { addDays, buildClassOverview, listGradeValues, mergeSubjects } from '@zvono/contract';
import { beforeEach, expect, test } from 'vitest';
import {
    addGrade,
    addSubject,
    buildFinalGradesBody,
    getGradeBook,
    getStudentGrades,
} from '../../support/grades';
import { createSchool, type TestSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const { queryRows, insertRow } = backend.database;

let school: TestSchool;
let newSubjectId: string;

// Ana gets a 5 in II-3, moves to II-4 and gets a 4 there in a subject of the same name.
beforeEach(async () => {
    school = await createSchool(backend);
    const { schoolId, studentId, yearId, otherClassId: classId, otherTeacher, today } = school;
    await addGrade(school, { value: 5 });
    await addGrade(school, { value: 1, subjectId: await addSubject(backend, school, 'Latin') });
    await addSubject(backend, school, 'Art');
    await school.teacher.put('/final-grades', buildFinalGradesBody(school, 5));
    await queryRows(
        "update enrolments set end_date = $2, end_reason = 'moved' where student_id = $1 and end_date is null",
        [studentId, today],
    );
    await insertRow('enrolments', { schoolId, studentId, yearId, classId, startDate: today });
    newSubjectId = await addSubject(backend, school, 'MATHEMATICS', {
        classId,
        teacherId: otherTeacher.staffId,
    });
    await addGrade(school, { value: 4, subjectId: newSubjectId }, otherTeacher);
});

test('the family sees one subject of each name, and a former subject only if it has grades', async () => {
    expect(mergeSubjects(await getStudentGrades(school))).toMatchObject([
        { name: 'Latin', isTaken: false },
        { id: newSubjectId, grades: [{ value: 5 }, { value: 4 }] },
    ]);
});

test("the new teacher's grade book includes the earlier grade", async () => {
    const book = await getGradeBook(school.otherTeacher, newSubjectId);

    expect(listGradeValues(book.grades)).toEqual([5, 4]);
});

test("the former class's grade book omits the moved student's records", async () => {
    const book = await getGradeBook(school.teacher, school.subjectId);

    expect(book).toMatchObject({ grades: [], finalGrades: [] });
});

test("the new class's overview pools both subjects and marks the failing one", async () => {
    const { body } = await school.otherTeacher.get(
        `/class-grades?classId=${school.otherClassId}&period=year`,
    );

    expect(buildClassOverview(body)).toMatchObject([
        {
            cells: [{ average: 100 }, { average: 450 }],
            overallAverage: 275,
            failingSubjectNames: ['Latin'],
        },
    ]);
});

test('the former teacher reads nothing entered later', async () => {
    const { body } = await school.teacher.get(`/grades?studentId=${school.studentId}`);

    expect(listGradeValues(body.items)).toEqual([5, 1]);
});

test("the former teacher sees none of the new class's subjects among the student's grades", async () => {
    const { subjects } = await getStudentGrades(school, school.teacher);

    expect(subjects.map(({ name }) => name).sort()).toEqual(['Art', 'Latin', 'Mathematics']);
});

test("a merged subject's grades are in date order", async () => {
    const date = addDays(school.today, -1);
    await addGrade(school, { value: 2, subjectId: newSubjectId, date }, school.otherTeacher);

    const [, mathematics] = mergeSubjects(await getStudentGrades(school));

    expect(listGradeValues(mathematics.grades)).toEqual([2, 5, 4]);
});

test("the new teacher's final grade replaces the earlier one", async () => {
    await school.otherTeacher.put(
        '/final-grades',
        buildFinalGradesBody(school, 4, { subjectId: newSubjectId }),
    );

    expect((await getStudentGrades(school)).finalGrades).toMatchObject([{ value: 4 }]);
});
