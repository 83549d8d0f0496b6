import type { Backend } from '../../../support/database';
import { createSchool } from '../../../support/school';
import { ACCOUNT_REQUESTS } from './accounts';
import { RECORD_REQUESTS } from './records';
import { sendRequest } from './sendRequest';
import { SETUP_REQUESTS } from './setup';
import type { RouteRequest, School } from './types';

const VALID_REQUESTS = { ...ACCOUNT_REQUESTS, ...SETUP_REQUESTS, ...RECORD_REQUESTS };

async function sendValidRequest(school: School, route: string) {
    const request = await buildValidRequest(school, route);
    const { status, text } = await sendRequest(school.backend.url, route, request);
    if (status >= 300) throw new Error(`${route} responded with ${status}: ${text}`);
    const { id, fileId } = JSON.parse(text || '{}');
    return { ...request, param: id ?? fileId };
}

/**
 * A route without an entry in VALID_REQUESTS gets the request that created its `:id`, or else the
 * common filters.
 */
export async function buildValidRequest(school: School, route: string): Promise<RouteRequest> {
    const { admin, schoolId, yearId, classId, subjectId, studentId, today } = school;
    if (route in VALID_REQUESTS) {
        const createRecord = async (path) => (await sendValidRequest(school, `POST ${path}`)).param;
        return { user: admin, input: {}, ...(await VALID_REQUESTS[route](school, createRecord)) };
    }
    const collectionPath = / (.+)\/:id/.exec(route)?.[1];
    if (collectionPath) return sendValidRequest(school, `POST ${collectionPath}`);
    const ids = { schoolId, yearId, classId, subjectId, studentId };
    return { user: admin, input: { ...ids, date: today, lessonNo: 1, period: 'year' } };
}

/** The school of createSchool, with a timetable and a record of every kind. */
export async function createSchoolWithRecords(backend: Backend): Promise<School> {
    const school = { ...(await createSchool(backend)), backend };
    const recordRoutes = Object.keys(RECORD_REQUESTS).filter((route) => /^(POST|PUT)/.test(route));
    const setupRoutes = [
        'POST /lesson-changes',
        'POST /day-exceptions',
        'PUT /class-shifts/:id',
        'POST /subjects',
        'POST /guardian-contacts',
        'PUT /staff-contacts/:id',
        'POST /invite-codes',
    ];
    for (const route of [...setupRoutes, ...recordRoutes, 'DELETE /grades/:id']) {
        await sendValidRequest(school, route);
    }
    return school;
}
