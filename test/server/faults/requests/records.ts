import { buildFinalGradesBody, buildGradeBody } from '../../../support/grades';
import { buildPdf } from '../../../support/messages';
import type { RequestTable } from './types';

const buildActivityQuery: RequestTable[string] = async (_school, createRecord) => ({
    input: { activityId: await createRecord('/activities') },
});

const buildNotificationRequest: RequestTable[string] = async ({ parent }, createRecord) => {
    await createRecord('/grades');
    const [{ id }] = (await parent.get('/notifications')).body.items;
    return { user: parent, param: id, input: { read: true } };
};

export const RECORD_REQUESTS: RequestTable = {
    'POST /grades': (school) => ({ user: school.teacher, input: buildGradeBody(school) }),
    'POST /grades/batch': ({ teacher, subjectId, studentId, today }) => ({
        user: teacher,
        input: { subjectId, kind: 'oral', date: today, entries: [{ studentId, value: 4 }] },
    }),
    'PUT /final-grades': (school) => ({ input: buildFinalGradesBody(school, 4) }),
    'PUT /grade-views': ({ parent, studentId, subjectId }) => ({
        user: parent,
        input: { studentId, subjectId, seenUntil: new Date().toISOString() },
    }),
    'POST /absences': ({ classTeacher, studentId, subjectId, today }) => ({
        user: classTeacher,
        input: { studentId, subjectId, date: today, lessonNo: 3 },
    }),
    'PATCH /absences/:id': async ({ classTeacher }, createRecord) => ({
        user: classTeacher,
        param: await createRecord('/absences'),
        input: { status: 'excused' },
    }),
    'PATCH /absences': async ({ classTeacher }, createRecord) => ({
        user: classTeacher,
        input: { ids: [await createRecord('/absences')], status: 'excused' },
    }),
    'GET /pending-absence-counts': ({ classTeacher }) => ({
        input: { classTeacherId: classTeacher.staffId },
    }),
    'POST /roll-calls': ({ teacher, studentId, subjectId, today }) => ({
        user: teacher,
        input: { subjectId, date: today, lessonNo: 2, absentStudentIds: [studentId] },
    }),
    'POST /test-announcements': ({ teacher, subjectId, today }) => ({
        user: teacher,
        input: { subjectId, date: today, kind: 'test', topic: 'Vectors' },
    }),
    'POST /conduct-entries': ({ studentId }) => ({
        input: { studentId, kind: 'commendation', value: 'Award', reason: 'Olympiad' },
    }),
    'POST /conduct-entries/batch': ({ studentId }) => ({
        input: { studentIds: [studentId], term: 1, value: 'primjerno' },
    }),
    'POST /reading-items': ({ subjectId }) => ({ input: { subjectId, title: 'Flatland' } }),
    'POST /reading-marks': async ({ student }, createRecord) => ({
        user: student,
        input: { itemId: await createRecord('/reading-items'), read: true },
    }),
    'POST /news': () => ({ input: { title: 'Open day', body: 'On Friday.' } }),
    'POST /news-reads': async ({ parent }, createRecord) => ({
        user: parent,
        input: { newsIds: [await createRecord('/news')] },
    }),
    'PATCH /notifications/:id': buildNotificationRequest,
    'DELETE /notifications/:id': buildNotificationRequest,
    'POST /calendar-events': ({ today }) => ({
        input: { title: 'Concert', start: `${today}T18:00:00+01:00` },
    }),
    'POST /links': () => ({ input: { title: 'Library', url: 'https://library.example.org' } }),
    'PUT /links/order': async (_school, createRecord) => ({
        input: { ids: [await createRecord('/links')] },
    }),
    'POST /activities': ({ teacher }) => ({
        input: {
            name: `Choir ${crypto.randomUUID()}`,
            leaderId: teacher.staffId,
            meetings: [{ weekday: 2, start: '15:00', end: '16:00' }],
        },
    }),
    'GET /activity-roster': buildActivityQuery,
    'GET /activity-candidates': buildActivityQuery,
    'GET /activity-notes': buildActivityQuery,
    'POST /activity-members': async ({ studentId }, createRecord) => ({
        input: { activityId: await createRecord('/activities'), studentId },
    }),
    'PATCH /activity-members/:id': async (_school, createRecord) => ({
        param: await createRecord('/activity-members'),
        input: { status: 'finished' },
    }),
    'POST /activity-members/batch': async ({ studentId }, createRecord) => ({
        input: { activityId: await createRecord('/activities'), studentIds: [studentId] },
    }),
    'POST /activity-notes': async (_school, createRecord) => ({
        input: { activityId: await createRecord('/activities'), title: 'Rehearsal' },
    }),
    'POST /files': ({ parent }) => ({ user: parent, file: buildPdf() }),
    'POST /conversations': ({ parent, studentId, classTeacher }) => ({
        user: parent,
        input: { studentId, participantIds: [classTeacher.staffId], subject: 'School trip' },
    }),
    'GET /messages': async ({ parent }, createRecord) => ({
        user: parent,
        input: { conversationId: await createRecord('/conversations') },
    }),
    'POST /messages': async ({ parent }, createRecord) => ({
        user: parent,
        input: { conversationId: await createRecord('/conversations'), body: 'Hello' },
    }),
    'POST /class-messages': ({ teacher, classId }) => ({
        user: teacher,
        input: { classId, subject: 'School trip', body: 'Hello' },
    }),
    'POST /excuses': ({ parent, studentId, today }) => ({
        user: parent,
        input: { studentId, fromDate: today, toDate: today, subject: 'Excuse', body: 'Ill' },
    }),
};
