import { addDays, summarizeYearRecords } from '@zvono/contract';
import { beforeEach, expect, test } from 'vitest';
import { createActivity } from '../../support/activities';
import { createGradedSubject } from '../../support/recordBook';
import { createParent, createSchool, type TestSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const { insertRow } = backend.database;

let school: TestSchool;
beforeEach(async () => {
    school = await createSchool(backend);
});

async function readBook(user = school.parent) {
    return (await user.get(`/record-book?studentId=${school.studentId}`)).body;
}

async function readCurrentRecords(user = school.parent) {
    return (await readBook(user)).years[0].records;
}

test('a family reads the student’s data and every year, newest first', async () => {
    await createParent(backend, school.studentId, 'Ivan Kovač');
    expect(await readBook(school.student)).toMatchObject({
        fullName: 'Ana Kovač',
        birthDate: '2010-03-04',
        programme: 'General programme',
        schoolName: 'Riverside Grammar School',
        classTeacherId: school.classTeacher.staffId,
        guardianNames: ['Milica Kovač', 'Ivan Kovač'],
        years: [
            {
                label: '2026/27',
                isInProgress: true,
                records: { className: 'II-3', classTeacherName: 'Jelena Ilić' },
            },
            { label: '2025/26', isInProgress: false, records: { className: 'I-3' } },
        ],
    });
});

test('final grades give the overall success and stay out of the overall average', async () => {
    for (const [name, values, value] of [
        ['History', [5, 4], 5],
        ['Art', [4, 3], 4],
    ]) {
        const subjectId = await createGradedSubject(backend, school, name, values);
        await insertRow('final_grades', {
            subjectId,
            studentId: school.studentId,
            period: 'year',
            value,
        });
    }
    expect(summarizeYearRecords(await readCurrentRecords())).toMatchObject({
        overallAverage: 400,
        yearSuccess: { average: 450, grade: 5 },
        term1Success: null,
    });
});

test('there is no overall success while a graded subject lacks its final grade', async () => {
    const subjectId = await createGradedSubject(backend, school, 'History', [5]);
    await createGradedSubject(backend, school, 'Art', [2]);
    await insertRow('final_grades', {
        subjectId,
        studentId: school.studentId,
        period: 'year',
        value: 5,
    });
    expect(summarizeYearRecords(await readCurrentRecords()).yearSuccess).toBeNull();
});

test('a group subject that the student does not take is omitted', async () => {
    await insertRow('subjects', { classId: school.classId, name: 'French', wholeClass: false });
    expect((await readCurrentRecords()).subjects).toMatchObject([{ name: 'Mathematics' }]);
});

test('after a move the new class teacher reads one subject with the grades of both classes', async () => {
    const { admin, otherTeacher, otherClassId, studentId } = school;
    await createGradedSubject(backend, school, 'History', [5]);
    await admin.patch(`/students/${studentId}`, { classId: otherClassId });
    await createGradedSubject(backend, { ...school, classId: otherClassId }, 'History', [3]);

    const { subjects } = summarizeYearRecords(await readCurrentRecords(otherTeacher));
    expect(subjects).toMatchObject([{ name: 'History', average: 400 }]);
});

test('absences are counted by status', async () => {
    const { studentId, subjectId, today, teacher, classTeacher } = school;
    const absence = { studentId, subjectId, date: today, createdBy: teacher.staffId };
    await insertRow('absences', { ...absence, lessonNo: 1 });
    for (const lessonNo of [2, 3]) {
        await insertRow('absences', {
            ...absence,
            lessonNo,
            status: 'excused',
            decidedBy: classTeacher.staffId,
        });
    }
    expect((await readCurrentRecords()).absences).toEqual({ excused: 2, unexcused: 0, pending: 1 });
});

test('a year has the behaviour grade and commendations, but no measures', async () => {
    for (const [kind, value] of [
        ['behaviourGrade', 'primjerno'],
        ['commendation', 'Award'],
        ['measure', 'Warning'],
    ]) {
        await school.classTeacher.post('/conduct-entries', {
            studentId: school.studentId,
            kind,
            value,
            reason: 'Reason',
        });
    }
    expect(await readCurrentRecords()).toMatchObject({
        behaviourByTerm: { 1: 'primjerno' },
        commendations: [{ value: 'Award' }],
    });
});

test('a year lists memberships, but no requests', async () => {
    for (const [name, status] of [
        ['Choir', 'active'],
        ['Drama', 'requested'],
    ]) {
        const activityId = await createActivity(backend, school, { name });
        await insertRow('activity_members', { activityId, studentId: school.studentId, status });
    }
    expect((await readCurrentRecords()).activities).toMatchObject([{ name: 'Choir' }]);
});

test('a class teacher gets no records of a year in which they did not teach the student', async () => {
    expect((await readBook(school.classTeacher)).years[1]).toMatchObject({
        label: '2025/26',
        records: null,
    });
});

test('a class teacher gets the records of an earlier year in which they taught the class', async () => {
    await insertRow('subjects', {
        classId: school.previousClassId,
        name: 'Art',
        teacherId: school.classTeacher.staffId,
    });
    expect((await readBook(school.classTeacher)).years[1].records.className).toBe('I-3');
});

test('a class teacher gets no records of a year of which they taught only a part', async () => {
    const { schoolId, studentId, previousYearId: yearId, classTeacher, today } = school;
    const classId = await insertRow('classes', {
        yearId,
        name: 'I-1',
        classTeacherId: classTeacher.staffId,
    });
    const date = addDays(today, -465);
    await insertRow('enrolments', {
        schoolId,
        studentId,
        classId,
        yearId,
        startDate: date,
        endDate: date,
        endReason: 'moved',
    });

    expect((await readBook(classTeacher)).years[1].records).toBeNull();
});

test('a class’s books are sorted by surname and hold only the class’s year', async () => {
    const { body } = await school.admin.get(`/record-books?classId=${school.classId}`);
    const years = [{ yearId: school.yearId }];
    expect(body.items).toMatchObject([
        { fullName: 'Luka Babić', years },
        { fullName: 'Ana Kovač', years },
    ]);
});
