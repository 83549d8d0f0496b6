import { addDays } from '@zvono/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
    createAbsence,
    createMathsLesson,
    listAbsences,
    postAbsence,
} from '../../support/absences';
import { createSchool, type TestSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();
const { insertRow, queryRows } = backend.database;
let school: TestSchool;

beforeEach(async () => {
    school = await createSchool(backend);
});

function buildLesson(overrides) {
    return { subjectId: school.subjectId, date: school.today, lessonNo: 3, ...overrides };
}

function saveRoll(absentStudentIds, lesson = {}, user = school.teacher) {
    return user.post('/roll-calls', { ...buildLesson(lesson), absentStudentIds });
}

function getSheet(lesson = {}, user = school.teacher) {
    return user.get(`/roll-sheet?${new URLSearchParams(buildLesson(lesson))}`);
}

describeTableAccess(backend, 'roll_calls', {
    async createRow({ teacher, subjectId, today }) {
        const { body } = await teacher.post('/roll-calls', {
            subjectId,
            date: today,
            lessonNo: 1,
            absentStudentIds: [],
        });
        return { id: body.id };
    },
    select: ['admin', 'classTeacher', 'teacher'],
});

test('a new roll lists everyone as present, by surname', async () => {
    expect((await getSheet()).body).toMatchObject({
        className: 'II-3',
        isTaken: false,
        students: [
            { fullName: 'Luka Babić', isAbsent: false },
            { fullName: 'Ana Kovač', isAbsent: false },
        ],
    });
});

test('a roll with everyone present is recorded as taken', async () => {
    await saveRoll([]);
    const { body } = await school.teacher.get(
        `/roll-calls?schoolId=${school.schoolId}&date=${school.today}`,
    );
    expect(body.items).toMatchObject([{ lessonNo: 3, absentCount: 0 }]);
});

test('a roll of an earlier date reopens with what was saved', async () => {
    const date = addDays(school.today, -9);
    await saveRoll([school.studentId], { date });
    expect((await getSheet({ date })).body).toMatchObject({
        isTaken: true,
        students: [{ isAbsent: false }, { isAbsent: true, isLocked: false }],
    });
});

test('twenty concurrent saves of one roll leave one absence each', async () => {
    const responses = await Promise.all(
        Array.from({ length: 20 }, () => saveRoll([school.studentId, school.classmateId])),
    );
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201]));
    expect(await listAbsences(school)).toHaveLength(2);
});

test('saving again withdraws a mistaken absence', async () => {
    await saveRoll([school.studentId]);
    await saveRoll([school.classmateId]);
    expect(await listAbsences(school)).toMatchObject([{ studentId: school.classmateId }]);
});

test('a decided absence and a colleague’s absence are locked and survive a save', async () => {
    await school.classTeacher.patch(`/absences/${await createAbsence(school)}`, {
        status: 'excused',
    });
    await postAbsence(school, { studentId: school.classmateId }, school.classTeacher);
    await saveRoll([]);
    const locked = { isAbsent: true, isLocked: true };
    expect((await getSheet()).body.students).toMatchObject([locked, locked]);
});

test('the roll hints who missed the lesson before', async () => {
    await createAbsence(school, { lessonNo: 2 });
    expect((await getSheet()).body.students).toMatchObject([
        { missedPreviousLesson: false },
        { missedPreviousLesson: true, isAbsent: false },
    ]);
});

test('a roll of a future date is refused', async () => {
    expect((await saveRoll([], { date: addDays(school.today, 1) })).body.code).toBe(
        'date_in_future',
    );
});

test.each([
    ['parent', 403],
    ['student', 403],
    ['otherTeacher', 403],
    ['foreignAdmin', 404],
])('%s can neither read nor save a roll', async (actor, status) => {
    expect((await getSheet({}, school[actor])).status).toBe(status);
    expect((await saveRoll([], {}, school[actor])).status).toBe(status);
});

test('an individual lesson’s roll leaves other students’ absences alone', async () => {
    await saveRoll([school.studentId], { studentId: school.studentId });
    await saveRoll([], { studentId: school.classmateId });
    expect(await listAbsences(school)).toMatchObject([{ studentId: school.studentId }]);
});

test('the day’s attendance lists a student once', async () => {
    await createAbsence(school, { lessonNo: 1 });
    await createAbsence(school, { lessonNo: 2 });
    const { body } = await school.admin.get(
        `/attendance?schoolId=${school.schoolId}&date=${school.today}`,
    );
    expect(body.items).toEqual([
        { id: school.studentId, fullName: 'Ana Kovač', classId: school.classId, lessonCount: 2 },
    ]);
});

test('a student who changed class is not on the new class’s earlier rolls', async () => {
    const { otherClassId: classId, otherTeacher } = school;
    const subjectId = await insertRow('subjects', { classId, name: 'History' });
    await school.admin.patch(`/students/${school.studentId}`, { classId });
    expect((await getSheet({ subjectId }, otherTeacher)).body.students).toHaveLength(1);
    expect(
        (await getSheet({ subjectId, date: addDays(school.today, -5) }, otherTeacher)).body
            .students,
    ).toEqual([]);
});

describe('a language group', () => {
    let subjectId: string;

    beforeEach(async () => {
        subjectId = await insertRow('subjects', {
            classId: school.classId,
            name: 'French',
            teacherId: school.teacher.staffId,
            wholeClass: false,
        });
        await queryRows('insert into subject_students (subject_id, student_id) values ($1, $2)', [
            subjectId,
            school.classmateId,
        ]);
    });

    test('has only its own students on the roll', async () => {
        expect((await getSheet({ subjectId })).body.students).toMatchObject([
            { id: school.classmateId },
        ]);
    });

    test('saves nothing when one absent student is from another group', async () => {
        const response = await saveRoll([school.classmateId, school.studentId], { subjectId });
        expect(response.body.code).toBe('student_not_on_roster');
        expect(await listAbsences(school)).toEqual([]);
    });
});

describe('a substitute', () => {
    async function addSubstitution(slot = {}) {
        const { slotId, date } = await createMathsLesson(backend, school, slot);
        await insertRow('lesson_changes', {
            slotId,
            date,
            substituteId: school.otherTeacher.staffId,
        });
        return date;
    }

    test('takes and corrects that lesson’s roll', async () => {
        const date = await addSubstitution();
        await saveRoll([school.studentId], { date }, school.otherTeacher);
        expect((await saveRoll([school.classmateId], { date }, school.otherTeacher)).status).toBe(
            201,
        );
        expect(await listAbsences(school)).toMatchObject([{ studentId: school.classmateId }]);
    });

    test('reads no other lesson’s roll', async () => {
        const date = await addSubstitution();
        expect((await getSheet({ date, lessonNo: 4 }, school.otherTeacher)).status).toBe(403);
        expect((await getSheet({ date: addDays(date, -7) }, school.otherTeacher)).status).toBe(403);
    });

    test('learns nothing about other absences', async () => {
        const date = await addSubstitution();
        await createAbsence(school, { date, lessonNo: 2 });
        const noHint = { missedPreviousLesson: false };
        expect((await getSheet({ date }, school.otherTeacher)).body.students).toMatchObject([
            noHint,
            noHint,
        ]);
        expect(
            (await school.otherTeacher.get(`/absences?classId=${school.classId}`)).body.items,
        ).toEqual([]);
    });

    test('of an individual lesson learns one name', async () => {
        const { studentId, otherTeacher } = school;
        const date = await addSubstitution({ studentId });
        expect((await getSheet({ date, studentId }, otherTeacher)).body.students).toMatchObject([
            { id: studentId },
        ]);
        expect((await getSheet({ date }, otherTeacher)).status).toBe(403);
    });
});
