// Calls every GET route, also those added later, with the ids of one student's records.
import { Router } from 'express';
import { expect, test } from 'vitest';
import { registerRoutes } from '../../../server/src/routes';
import { createAbsence, createMathsLesson } from '../../support/absences';
import { createActivity } from '../../support/activities';
import { addGrade, buildFinalGradesBody } from '../../support/grades';
import { buildPdf, uploadFile } from '../../support/messages';
import { createParent, createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';

const MARKER = 'Confidential';

const backend = await startTestServer();
const school = await createSchool(backend);
const { admin, teacher, parent, schoolId, yearId, classId, subjectId, studentId, today } = school;
const unlinkedParent = await createParent(backend, studentId, 'Ivan Kovač');

/** Gives Ana a record in every area, with MARKER as its text. */
async function createRecords() {
    const activityId = await createActivity(backend, school, { leaderId: teacher.staffId });
    const attachment = (await uploadFile(parent, buildPdf(), 'note.pdf')).body;
    const gradeId = (await addGrade(school, { note: MARKER })).id;
    await createMathsLesson(backend, school, { studentId, room: MARKER });
    await createAbsence(school);
    const responses = [
        await parent.post('/excuses', {
            studentId,
            subject: MARKER,
            body: MARKER,
            fromDate: today,
            toDate: today,
            attachments: [attachment],
        }),
        await parent.post('/calendar-events', { title: MARKER, start: `${today}T10:00:00Z` }),
        await teacher.patch(`/grades/${gradeId}`, { value: 2 }),
        await teacher.put('/final-grades', buildFinalGradesBody(school, 3)),
        await teacher.post('/conduct-entries', {
            studentId,
            kind: 'measure',
            value: MARKER,
            reason: MARKER,
        }),
        await teacher.post('/activity-members', { activityId, studentId }),
        await teacher.post('/activity-notes', { activityId, title: MARKER }),
        await admin.post('/guardian-contacts', { studentId, fullName: MARKER }),
        await admin.post('/invite-codes', { studentId, role: 'parent' }),
    ];
    expect(responses.filter(({ status }) => status >= 300)).toEqual([]);
    const { conversationId } = responses[0].body;
    return { activityId, gradeId, conversationId, fileId: attachment.fileId };
}

async function revokeAccess() {
    const { items } = (await admin.get(`/guardianships?studentId=${studentId}`)).body;
    const { id } = items.find(
        ({ parentProfileId }) => parentProfileId === unlinkedParent.profileId,
    );
    await admin.delete(`/guardianships/${id}`);
    await admin.patch(`/staff/${teacher.staffId}`, { retired: true });
}

const ids = { schoolId, yearId, classId, subjectId, studentId, ...(await createRecords()) };
await revokeAccess();

function listGetRoutes() {
    const router = Router();
    registerRoutes(router, backend.context);
    return router.stack.flatMap(({ route }) => (route?.methods.get ? [route.path] : []));
}

function listUrls(route) {
    if (route.includes(':')) return Object.values(ids).map((id) => route.replace(/:\w+/, id));
    const filters = [{}, ids, ...Object.entries(ids).map(([name, id]) => ({ [name]: id }))];
    const otherParams = { date: today, lessonNo: '3', period: 'year' };
    return filters.map(
        (filter) => `${route}?${new URLSearchParams({ ...otherParams, ...filter })}`,
    );
}

/** The content of a PDF or a spreadsheet is not inspected, so each one counts. */
function isDisclosure({ headers, body }) {
    if (/pdf|spreadsheet/.test(headers.get('Content-Type'))) return true;
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    return [MARKER, studentId, 'Ana Kovač', parent.fullName, parent.email].some((secret) =>
        text.includes(secret),
    );
}

async function listDisclosingRoutes(user) {
    const routes = [];
    for (const route of listGetRoutes()) {
        for (const url of listUrls(route)) {
            const response = await user.get(url);
            expect(response.status, url).toBeOneOf([200, 403, 404, 422]);
            if (!isDisclosure(response)) continue;
            routes.push(route);
            break;
        }
    }
    return routes;
}

test("the student's own parent finds the records", async () => {
    expect(await listDisclosingRoutes(parent)).toEqual(
        expect.arrayContaining([
            '/student-grades',
            '/absences',
            '/messages',
            '/files/:id',
            '/timetable',
            '/calendar.ics',
        ]),
    );
});

test.each([
    ['the teacher of another class', school.otherTeacher],
    ['a retired teacher', teacher],
    ['an unlinked parent', unlinkedParent],
    ["another school's admin", school.foreignAdmin],
])('%s finds nothing', async (_description, user) => {
    expect(await listDisclosingRoutes(user)).toEqual([]);
});

test("a classmate's parent gets only the PDF of their own /record-books", async () => {
    expect(await listDisclosingRoutes(school.otherParent)).toEqual(['/record-books/pdf']);
});
