import { describe, expect, test } from 'vitest';
import { addGuardianship, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess, SCHOOL_MEMBERS } from '../../support/tableAccess';

const backend = await startTestServer();
const { queryRows } = backend.database;

async function publishNews(author, classId?) {
    return (await author.post('/news', { title: 'Open day', body: 'Come at ten.', classId })).body;
}

async function listItems(user, path) {
    return (await user.get(path)).body.items;
}

async function listAlertedMembers(school) {
    const inboxes = await Promise.all(
        SCHOOL_MEMBERS.map((member) => listItems(school[member], '/notifications')),
    );
    return SCHOOL_MEMBERS.filter((_member, index) => inboxes[index].length > 0);
}

describe('school news', () => {
    describeTableAccess(backend, 'news', {
        createRow: async ({ admin }) => ({ id: (await publishNews(admin)).id }),
        select: SCHOOL_MEMBERS,
        insert: ['admin'],
        update: ['admin'],
        delete: ['admin'],
    });

    test('alerts everyone except its author', async () => {
        const school = await createSchool(backend);
        await publishNews(school.admin);
        expect(await listAlertedMembers(school)).toEqual(
            SCHOOL_MEMBERS.filter((member) => member !== 'admin'),
        );
    });

    test('alerts a parent of two students once', async () => {
        const { admin, parent, classmateId } = await createSchool(backend);
        await addGuardianship(backend, parent, classmateId);

        await publishNews(admin);

        expect(await listItems(parent, '/notifications')).toMatchObject([
            { category: 'news', title: 'School news' },
        ]);
    });

    test('stays readable and new with the news toggle off', async () => {
        const { admin, parent } = await createSchool(backend);
        await parent.patch('/account', { pushEnabled: { news: false } });

        await publishNews(admin);

        expect(await listItems(parent, '/notifications')).toEqual([]);
        expect(await listItems(parent, '/news')).toMatchObject([
            { authorName: 'Gordana Simić', isNew: true },
        ]);
    });
});

describe('class news', () => {
    describeTableAccess(backend, 'news', {
        createRow: async ({ classTeacher, classId }) => ({
            id: (await publishNews(classTeacher, classId)).id,
        }),
        select: ['admin', 'classTeacher', 'teacher', 'parent', 'student', 'otherParent'],
        insert: ['admin', 'classTeacher'],
        update: ['admin', 'classTeacher'],
        delete: ['admin', 'classTeacher'],
    });

    test('alerts the families and the class teacher', async () => {
        const school = await createSchool(backend);
        await publishNews(school.admin, school.classId);
        expect(await listAlertedMembers(school)).toEqual([
            'classTeacher',
            'parent',
            'student',
            'otherParent',
        ]);
    });

    test('is hidden from a student who has moved to another class', async () => {
        const { admin, student, studentId, classId, otherClassId } = await createSchool(backend);
        await admin.patch(`/students/${studentId}`, { classId: otherClassId });

        const { id } = await publishNews(admin, classId);

        expect((await student.get(`/news/${id}`)).status).toBe(404);
    });

    test.each(['classId', 'studentId'])(
        'of other classes is excluded by the %s filter',
        async (filter) => {
            const school = await createSchool(backend);
            for (const classId of [null, school.classId, school.otherClassId])
                await publishNews(school.admin, classId);

            const items = await listItems(school.admin, `/news?${filter}=${school[filter]}`);

            expect(items.map(({ className }) => className)).toEqual(['II-3', null]);
        },
    );
});

describe('reading', () => {
    describeTableAccess(backend, 'news_reads', {
        async createRow({ admin, parent }) {
            const { id } = await publishNews(admin);
            await parent.post('/news-reads', { newsIds: [id] });
            return { news_id: id };
        },
        select: ['parent'],
        // profile_id cannot be written, so each member inserts a row of their own.
        insert: SCHOOL_MEMBERS,
    });

    test('an item stops being new only for its reader', async () => {
        const { admin, parent, student } = await createSchool(backend);

        await parent.post('/news-reads', { newsIds: [(await publishNews(admin)).id] });

        expect(await listItems(parent, '/news')).toMatchObject([{ isNew: false }]);
        expect(await listItems(student, '/news')).toMatchObject([{ isNew: true }]);
    });

    test('reading an item reads its alert', async () => {
        const { admin, parent } = await createSchool(backend);
        await parent.post('/news-reads', { newsIds: [(await publishNews(admin)).id] });
        expect(await listItems(parent, '/notifications')).toMatchObject([{ read: true }]);
    });

    test('an item is not new to its author', async () => {
        const { admin } = await createSchool(backend);
        expect((await publishNews(admin)).isNew).toBe(false);
    });

    test('pages hold every item once when timestamps are equal', async () => {
        const { admin, parent, schoolId } = await createSchool(backend);
        await queryRows(
            `insert into news (school_id, created_by, title, body)
             select $1, $2, item_number, 'Text' from generate_series(1, 25) item_number`,
            [schoolId, admin.staffId],
        );

        const firstPage = (await parent.get('/news')).body;
        const secondPage = (await parent.get(`/news?cursor=${firstPage.next}`)).body;

        const titles = [...firstPage.items, ...secondPage.items].map(({ title }) => title);
        expect([titles.length, new Set(titles).size, secondPage.next]).toEqual([25, 25, null]);
    });
});

describe('correcting', () => {
    test('a corrected title replaces the old one in a read alert', async () => {
        const { admin, parent } = await createSchool(backend);
        const { id } = await publishNews(admin);
        await parent.post('/news-reads', { newsIds: [id] });

        await admin.patch(`/news/${id}`, { title: 'Open evening' });

        expect(await listItems(parent, '/notifications')).toMatchObject([
            { body: 'Ana Kovač · Open evening', read: true },
        ]);
    });

    test('deleting an item removes its alerts', async () => {
        const school = await createSchool(backend);
        await school.admin.delete(`/news/${(await publishNews(school.admin)).id}`);
        expect(await listAlertedMembers(school)).toEqual([]);
    });
});
