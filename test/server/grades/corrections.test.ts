import { addDays, ALERTS, mergeSubjects } from '@zvono/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { addGrade, buildFinalGradesBody, getStudentGrades } from '../../support/grades';
import { createSchool, type TestSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const backend = await startTestServer();
const { queryRows } = backend.database;

let school: TestSchool;
let gradeId: string;
let gradePath: string;
beforeEach(async () => {
    school = await createSchool(backend);
    gradeId = (await addGrade(school, { value: 3 })).id;
    gradePath = `/grades/${gradeId}`;
});

function closeYear() {
    return queryRows('update school_years set closed_at = now() where id = $1', [school.yearId]);
}

function putFinalGrade(value: number | null, user = school.teacher) {
    return user.put('/final-grades', buildFinalGradesBody(school, value));
}

async function listParentAlerts(targetType = 'grade') {
    const rows = await queryRows(
        'select kind, params from notifications where profile_id = $1 and target_type = $2',
        [school.parent.profileId, targetType],
    );
    return rows.map(({ kind, params }) => ALERTS[kind](params, 'en'));
}

describe('history', () => {
    test('the family sees who corrected a grade, and its values before and after', async () => {
        await school.admin.patch(gradePath, { value: 4 });

        expect(await getStudentGrades(school)).toMatchObject({
            grades: [{ value: 4 }],
            changes: [
                {
                    gradeId,
                    changedBy: school.admin.staffId,
                    before: { value: 3 },
                    after: { value: 4 },
                },
            ],
            staffNames: { [school.admin.staffId]: 'Gordana Simić' },
        });
    });

    test('the family sees a deleted grade in the history', async () => {
        await school.teacher.delete(gradePath);

        expect(await getStudentGrades(school)).toMatchObject({
            grades: [],
            changes: [{ before: { value: 3, kind: 'oral', date: school.today }, after: null }],
        });
    });

    test('saving the same values is no correction', async () => {
        await school.teacher.patch(gradePath, { value: 3 });

        expect((await getStudentGrades(school)).changes).toEqual([]);
    });
});

describe.each(['patch', 'delete'])('%s', (method) => {
    test("is refused for the subject's next teacher, who is not the author", async () => {
        await queryRows('update subjects set teacher_id = $2 where id = $1', [
            school.subjectId,
            school.otherTeacher.staffId,
        ]);

        expect((await school.otherTeacher[method](gradePath, { value: 5 })).status).toBe(403);
    });

    test('is refused for an admin once the year is closed', async () => {
        await closeYear();

        expect((await school.admin[method](gradePath, { value: 5 })).body.code).toBe('year_closed');
    });
});

test('a correction cannot move a grade into the future', async () => {
    const response = await school.teacher.patch(gradePath, { date: addDays(school.today, 2) });

    expect(response.body.code).toBe('date_in_future');
});

describe('final grades', () => {
    test('a second save replaces the first and is kept in the history', async () => {
        await putFinalGrade(3);
        await putFinalGrade(4);

        expect(await getStudentGrades(school)).toMatchObject({
            finalGrades: [{ period: 'term1', value: 4 }],
            changes: [{ before: { period: 'term1', value: 3 }, after: { value: 4 } }],
        });
    });

    test('a null value deletes it', async () => {
        await putFinalGrade(3);
        await putFinalGrade(null);

        expect((await getStudentGrades(school)).finalGrades).toEqual([]);
    });

    test.each([5, null])(
        "the class teacher cannot set %j in someone else's subject",
        async (value) => {
            await putFinalGrade(3);

            expect((await putFinalGrade(value, school.classTeacher)).status).toBe(403);
        },
    );

    test.each([5, null])('%j is refused once the year is closed', async (value) => {
        await putFinalGrade(3);
        await closeYear();

        expect((await putFinalGrade(value)).body.code).toBe('year_closed');
    });
});

describe('alerts', () => {
    test('a new grade names the child, the subject and the value', async () => {
        expect(await listParentAlerts()).toEqual([
            { title: 'New grade', body: 'Ana Kovač · Mathematics: 3' },
        ]);
    });

    test('a correction within a minute rewords that alert', async () => {
        await school.teacher.patch(gradePath, { value: 4 });

        expect(await listParentAlerts()).toEqual([
            { title: 'Grade corrected', body: 'Ana Kovač · Mathematics: 3 → 4' },
        ]);
    });

    test('deleting the grade removes its alert', async () => {
        await school.teacher.delete(gradePath);

        expect(await listParentAlerts()).toEqual([]);
    });

    test('a final grade saved twice alerts once', async () => {
        await putFinalGrade(3);
        await putFinalGrade(3);

        expect(await listParentAlerts('final_grade')).toEqual([
            { title: 'Final grade', body: 'Ana Kovač · Term 1 · Mathematics: 3' },
        ]);
    });
});

describe('the "New" mark', () => {
    async function getSubject(user = school.parent) {
        return mergeSubjects(await getStudentGrades(school, user))[0];
    }

    async function markSeen(seenUntil) {
        const { parent, studentId, subjectId } = school;
        await parent.put('/grade-views', { studentId, subjectId, seenUntil });
    }

    test('goes once the parent has seen the subject', async () => {
        await markSeen((await getSubject()).lastEntryAt);

        expect((await getSubject()).newGradeIds).toEqual([]);
    });

    test('stays for the student when only the parent has seen it', async () => {
        await markSeen((await getSubject()).lastEntryAt);

        expect((await getSubject(school.student)).newGradeIds).toEqual([gradeId]);
    });

    test('stays on a grade that was entered after the screen was loaded', async () => {
        const { lastEntryAt } = await getSubject();
        const laterGrade = await addGrade(school);
        await markSeen(lastEntryAt);

        expect((await getSubject()).newGradeIds).toEqual([laterGrade.id]);
    });

    test('returns after a correction', async () => {
        await markSeen((await getSubject()).lastEntryAt);
        await school.teacher.patch(gradePath, { value: 2 });

        expect((await getSubject()).newGradeIds).toEqual([gradeId]);
    });
});
