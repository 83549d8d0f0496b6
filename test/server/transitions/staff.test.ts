import { addDays } from '@zvono/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAbsence, createMathsLesson, postAbsence } from '../../support/absences';
import { addGrade, buildGradeBody } from '../../support/grades';
import { addGuardianship, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const { insertRow, queryRows } = backend.database;

let school;

beforeEach(async () => {
    school = await createSchool(backend);
});

describe('after a subject is given to another teacher', () => {
    let gradePath;

    beforeEach(async () => {
        gradePath = `/grades/${(await addGrade(school)).id}`;
        await school.admin.patch(`/subjects/${school.subjectId}`, {
            teacherId: school.otherTeacher.staffId,
        });
    });

    test('the previous teacher no longer reads or changes their grade', async () => {
        expect((await school.teacher.get(gradePath)).status).toBe(404);
        expect((await school.teacher.patch(gradePath, { value: 1 })).status).toBe(404);
    });

    test('the new teacher reads that grade but cannot change it', async () => {
        expect((await school.otherTeacher.get(gradePath)).status).toBe(200);
        expect((await school.otherTeacher.patch(gradePath, { value: 1 })).status).toBe(403);
    });
});

describe('a teacher who is the parent of a student in another class', () => {
    beforeEach(async () => {
        await addGuardianship(backend, school.otherTeacher, school.studentId);
    });

    test("reads none of the classmates' records", async () => {
        const { otherTeacher, classId, classmateId, subjectId } = school;
        await addGrade(school, { studentId: classmateId });
        await createAbsence(school, { studentId: classmateId });

        const responses = await Promise.all(
            [
                `/students?classId=${classId}`,
                `/grades?classId=${classId}`,
                `/grade-book?subjectId=${subjectId}`,
                `/class-grades?classId=${classId}&period=year`,
                `/absences?classId=${classId}`,
                `/absence-totals?classId=${classId}`,
                `/roll-sheet?subjectId=${subjectId}&date=${school.today}&lessonNo=3`,
                `/record-books?classId=${classId}`,
                '/contacts',
                '/guardianships',
            ].map((path) => otherTeacher.get(path)),
        );

        const text = JSON.stringify(responses.map(({ body }) => body));
        expect(text).toContain(school.studentId);
        expect(text).not.toContain(classmateId);
    });

    test("writes none of their child's records", async () => {
        const { otherTeacher, studentId } = school;
        const absenceId = await createAbsence(school);

        const responses = [
            await otherTeacher.post('/grades', buildGradeBody(school)),
            await postAbsence(school, { lessonNo: 4 }, otherTeacher),
            await otherTeacher.patch(`/absences/${absenceId}`, { status: 'excused' }),
            await otherTeacher.delete(`/absences/${absenceId}`),
            await otherTeacher.post('/conduct-entries', {
                studentId,
                kind: 'behaviourGrade',
                value: 'primjerno',
            }),
        ];

        expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
    });
});

describe('a class teacher who is also an admin', () => {
    let adminStaffId;

    beforeEach(async () => {
        const { profileId, fullName } = school.classTeacher;
        const { schoolId } = school;
        adminStaffId = await insertRow('staff', { schoolId, profileId, fullName, role: 'admin' });
    });

    test('commends their student as the teacher', async () => {
        const { body } = await school.classTeacher.post('/conduct-entries', {
            studentId: school.studentId,
            kind: 'commendation',
            value: 'Commendation',
            reason: 'Helped a classmate',
        });

        expect(body.issuedBy).toBe(school.classTeacher.staffId);
    });

    test("writes their class's news as the teacher", async () => {
        const { classTeacher, classId } = school;
        const { body } = await classTeacher.post('/news', { classId, title: 'Trip', body: 'At 8' });

        expect(body.createdBy).toBe(classTeacher.staffId);
    });

    test("writes the school's news as the admin", async () => {
        const { body } = await school.classTeacher.post('/news', { title: 'Trip', body: 'At 8' });

        expect(body.createdBy).toBe(adminStaffId);
    });
});

test('a retired teacher cannot be made the leader of an activity', async () => {
    const { admin, formerTeacher } = school;
    await admin.patch(`/staff/${formerTeacher.staffId}`, { retired: true });

    const { body } = await admin.post('/activities', {
        name: 'Choir',
        leaderId: formerTeacher.staffId,
    });

    expect(body).toMatchObject({ code: 'teacher_retired', field: 'leaderId' });
});

test('retiring a teacher ends their upcoming substitutions and keeps the past ones', async () => {
    const { slotId, date } = await createMathsLesson(backend, school);
    const substituteId = school.otherTeacher.staffId;
    await insertRow('lesson_changes', { slotId, substituteId, date: addDays(date, -7) });
    await insertRow('lesson_changes', { slotId, substituteId, date: addDays(date, 7) });
    await insertRow('lesson_changes', { slotId, substituteId, date: addDays(date, 14), room: '9' });

    await school.admin.patch(`/staff/${substituteId}`, { retired: true });

    expect(
        await queryRows(
            'select substitute_id, room from lesson_changes where slot_id = $1 order by date',
            [slotId],
        ),
    ).toEqual([
        { substitute_id: substituteId, room: '' },
        { substitute_id: null, room: '9' },
    ]);
});

describe("changing a teacher's role to admin", () => {
    function changeRole(user) {
        return school.admin.patch(`/staff/${user.staffId}`, { role: 'admin' });
    }

    test.each(['classTeacher', 'teacher'])('is refused for the %s of a class', async (actor) => {
        expect((await changeRole(school[actor])).body.code).toBe('teacher_has_assignments');
    });

    test('is allowed when only a closed year names them', async () => {
        expect((await changeRole(school.formerTeacher)).body.role).toBe('admin');
    });
});
