import { expect, test } from 'vitest';
import { createEmptySchool, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { describeTableAccess, SCHOOL_MEMBERS } from '../../support/tableAccess';

const backend = await startTestServer();
const { insertRow, queryRows } = backend.database;

const LINK = { title: 'Library', url: 'https://library.example.org/' };
const READERS_BY_AUDIENCE = {
    everyone: SCHOOL_MEMBERS,
    parents: ['admin', 'parent', 'otherParent'],
    students: ['admin', 'student'],
    staff: ['admin', 'classTeacher', 'teacher', 'otherTeacher', 'formerTeacher'],
};

for (const [audience, readers] of Object.entries(READERS_BY_AUDIENCE)) {
    describeTableAccess(backend, 'links', {
        createRow: async ({ schoolId }) => ({
            id: await insertRow('links', { ...LINK, schoolId, audience }),
        }),
        select: readers,
        insert: ['admin'],
        update: ['admin'],
        delete: ['admin'],
    });
}

describeTableAccess(backend, 'link_favourites', {
    async createRow({ schoolId, parent }) {
        const linkId = await insertRow('links', { ...LINK, schoolId, audience: 'parents' });
        await parent.put(`/links/${linkId}/favourite`);
        return { profile_id: parent.profileId, link_id: linkId };
    },
    select: ['parent'],
    // An insert always creates the caller's own row.
    insert: READERS_BY_AUDIENCE.parents,
    delete: ['parent'],
});

test('an address without a scheme is saved as https', async () => {
    const { admin } = await createEmptySchool(backend);
    const { status, body } = await admin.post('/links', { ...LINK, url: 'www.example.org' });
    expect([status, body.url]).toEqual([201, 'https://www.example.org/']);
});

test('an address with another scheme is refused with the reason', async () => {
    const { admin } = await createEmptySchool(backend);
    const { status, body } = await admin.post('/links', { ...LINK, url: 'ftp://example.org' });
    expect(status).toBe(422);
    expect(body).toMatchObject({
        field: 'url',
        message: expect.stringContaining('http:// or https://'),
    });
});

test('links keep the saved order, and a new link comes last', async () => {
    const { admin } = await createEmptySchool(backend);
    const { body: first } = await admin.post('/links', LINK);
    const { body: second } = await admin.post('/links', LINK);
    await admin.put('/links/order', { ids: [second.id, first.id] });
    const { body: third } = await admin.post('/links', LINK);

    expect((await admin.get('/links')).body.items).toEqual([second, first, third]);
});

test.each([
    ['teacher', 403],
    ['foreignAdmin', 404],
])('the %s cannot order links', async (actor, expectedStatus) => {
    const school = await createSchool(backend);
    const { body: link } = await school.admin.post('/links', LINK);
    expect((await school[actor].put('/links/order', { ids: [link.id] })).status).toBe(
        expectedStatus,
    );
});

test('a favourite belongs to one login', async () => {
    const { admin, parent, student } = await createSchool(backend);
    const { body: link } = await admin.post('/links', LINK);
    await parent.put(`/links/${link.id}/favourite`);
    await student.put(`/links/${link.id}/favourite`);

    await student.delete(`/links/${link.id}/favourite`);

    expect((await parent.get('/links')).body.items).toMatchObject([{ favourite: true }]);
    expect((await student.get('/links')).body.items).toMatchObject([{ favourite: false }]);
});

test('a favourite does not block deleting its link', async () => {
    const { admin } = await createEmptySchool(backend);
    const { body: link } = await admin.post('/links', LINK);
    await admin.put(`/links/${link.id}/favourite`);
    expect((await admin.delete(`/links/${link.id}`)).status).toBe(204);
});

test('a school cannot have more than 200 links', async () => {
    const { admin, schoolId } = await createEmptySchool(backend);
    await queryRows(
        'insert into links (school_id, title, url) select $1, $2, $3 from generate_series(1, 200)',
        [schoolId, LINK.title, LINK.url],
    );
    expect((await admin.post('/links', LINK)).body.code).toBe('list_full');
});

test('of ten links added at once to a list with room for one, one is saved', async () => {
    const { admin, schoolId } = await createEmptySchool(backend);
    await queryRows(
        'insert into links (school_id, title, url) select $1, $2, $3 from generate_series(1, 199)',
        [schoolId, LINK.title, LINK.url],
    );
    await Promise.all(Array.from({ length: 10 }, () => admin.post('/links', LINK)));
    expect((await admin.get('/links')).body.items).toHaveLength(200);
});
