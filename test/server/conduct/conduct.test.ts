import { addDays } from '@zvono/contract';
import { describe, expect, test } from 'vitest';
import { listNotifications } from '../../support/notifications';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess } from '../../support/tableAccess';

const backend = await startTestServer();
const { queryRows } = backend.database;

const READERS = ['admin', 'classTeacher', 'teacher', 'parent', 'student'];

function addCommendation({ teacher, studentId }, fields = {}) {
    return teacher.post('/conduct-entries', {
        studentId,
        kind: 'commendation',
        value: 'Written commendation',
        reason: 'First place',
        ...fields,
    });
}

function setBehaviour({ classTeacher, studentId }, fields = {}) {
    return classTeacher.post('/conduct-entries', {
        studentId,
        kind: 'behaviourGrade',
        value: 'primjerno',
        ...fields,
    });
}

async function moveStudent({ admin, studentId, otherClassId }) {
    const { status } = await admin.patch(`/students/${studentId}`, { classId: otherClassId });
    expect(status).toBe(200);
}

describe.each([
    {
        kind: 'a commendation',
        addEntry: addCommendation,
        writers: ['admin', 'teacher'],
        issuers: ['admin', 'teacher', 'classTeacher'],
    },
    {
        kind: 'a behaviour grade',
        addEntry: setBehaviour,
        writers: ['admin', 'classTeacher'],
        issuers: ['admin', 'classTeacher'],
    },
])('$kind', ({ addEntry, writers, issuers }) => {
    describeTableAccess(backend, 'conduct_entries', {
        createRow: async (school) => ({ id: (await addEntry(school)).body.id }),
        select: READERS,
        insert: issuers,
        update: writers,
        delete: writers,
    });
});

describe('entries', () => {
    test('the server fills in the issuer, the date and the term', async () => {
        const school = await createSchool(backend);

        const { status, body } = await addCommendation(school, {
            term: 2,
            issuedBy: school.admin.staffId,
        });

        expect(status).toBe(201);
        expect(body).toMatchObject({ issuerName: 'Marko Savić', date: school.today, term: 1 });
    });

    test('a date in the future is refused', async () => {
        const school = await createSchool(backend);
        const { body } = await addCommendation(school, { date: addDays(school.today, 2) });
        expect(body.code).toBe('date_in_future');
    });

    test('the reason of a measure cannot be emptied', async () => {
        const school = await createSchool(backend);
        const { id } = (await addCommendation(school, { kind: 'measure' })).body;

        const { body } = await school.teacher.patch(`/conduct-entries/${id}`, { reason: ' ' });

        expect(body).toMatchObject({ code: 'conduct_reason_required', field: 'reason' });
    });

    test('a term split that would move an entry to the other term is refused', async () => {
        const school = await createSchool(backend);
        await addCommendation(school);

        const { body } = await school.admin.patch(`/school-years/${school.yearId}`, {
            termSplit: school.today,
        });

        expect(body.code).toBe('term_split_moves_records');
    });

    test('an entry of a closed year cannot be deleted', async () => {
        const school = await createSchool(backend);
        const { id } = (await addCommendation(school)).body;
        await queryRows('update school_years set closed_at = now() where id = $1', [school.yearId]);

        expect((await school.admin.delete(`/conduct-entries/${id}`)).body.code).toBe('year_closed');
    });
});

describe('behaviour grades', () => {
    test('a value outside the five grades is refused', async () => {
        const { body } = await setBehaviour(await createSchool(backend), { value: 'odlično' });
        expect(body).toMatchObject({ code: 'invalid_behaviour_grade', field: 'value' });
    });

    test('a second grade for the same term is refused', async () => {
        const school = await createSchool(backend);
        await setBehaviour(school);
        expect((await setBehaviour(school, { value: 'dobro' })).body.code).toBe(
            'behaviour_grade_exists',
        );
    });

    test("the first term's grade can be set during the second term", async () => {
        const school = await createSchool(backend);
        await queryRows('update school_years set term_split = $2 where id = $1', [
            school.yearId,
            school.today,
        ]);

        expect((await setBehaviour(school, { term: 1 })).body.term).toBe(1);
    });

    test('a batch keeps the grades that are already set', async () => {
        const school = await createSchool(backend);
        await setBehaviour(school, { value: 'dobro' });

        const { body } = await school.classTeacher.post('/conduct-entries/batch', {
            studentIds: [school.studentId, school.classmateId],
            term: 1,
            value: 'primjerno',
        });

        expect(body.items).toMatchObject([{ studentId: school.classmateId, value: 'primjerno' }]);
        expect((await school.parent.get('/conduct-entries')).body.items).toMatchObject([
            { value: 'dobro' },
        ]);
    });

    test('a subject teacher cannot save a batch', async () => {
        const { teacher, studentId } = await createSchool(backend);
        const batch = { studentIds: [studentId], term: 1, value: 'loše' };
        expect((await teacher.post('/conduct-entries/batch', batch)).status).toBe(403);
    });
});

describe('after a move to another class', () => {
    async function gradeAndMove() {
        const school = await createSchool(backend);
        const path = `/conduct-entries/${(await setBehaviour(school)).body.id}`;
        await moveStudent(school);
        return { ...school, path };
    }

    test("the new class lists the student's earlier entries", async () => {
        const { otherTeacher, otherClassId } = await gradeAndMove();
        const { body } = await otherTeacher.get(`/conduct-entries?classId=${otherClassId}`);
        expect(body.items).toMatchObject([{ issuerName: 'Jelena Ilić' }]);
    });

    test('the new class teacher becomes the issuer of the grade they correct', async () => {
        const { otherTeacher, path } = await gradeAndMove();
        const { body } = await otherTeacher.patch(path, { value: 'dobro' });
        expect(body).toMatchObject({ value: 'dobro', issuerName: 'Sanja Babić' });
    });

    test('the previous class teacher does not read that correction', async () => {
        const { classTeacher, otherTeacher, path } = await gradeAndMove();
        await otherTeacher.patch(path, { value: 'dobro' });
        expect((await classTeacher.get('/conduct-entries')).body.items).toEqual([]);
    });

    test('the previous class teacher cannot correct the grade', async () => {
        const { classTeacher, path } = await gradeAndMove();
        expect((await classTeacher.patch(path, { value: 'loše' })).status).toBe(403);
    });
});

describe('alerts', () => {
    test('a behaviour grade alerts under the grades category', async () => {
        const school = await createSchool(backend);
        await setBehaviour(school);

        expect(await listNotifications(school.parent)).toMatchObject([
            { category: 'grades', title: 'New behaviour grade', body: 'Ana Kovač · Exemplary' },
        ]);
    });

    test('a correction within a minute rewords the alert', async () => {
        const school = await createSchool(backend);
        const { id } = (await setBehaviour(school)).body;

        await school.classTeacher.patch(`/conduct-entries/${id}`, { value: 'dobro' });

        expect(await listNotifications(school.parent)).toMatchObject([
            { title: 'Corrected behaviour grade', body: 'Ana Kovač · Good' },
        ]);
    });

    test('deleting an entry removes its alert', async () => {
        const school = await createSchool(backend);
        await school.teacher.delete(`/conduct-entries/${(await addCommendation(school)).body.id}`);
        expect(await listNotifications(school.parent)).toEqual([]);
    });
});
