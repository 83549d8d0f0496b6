import { parseInput } from '@zvono/contract';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import * as z from 'zod';
import { createSchool, createUser } from '../../support/school';
import { startTestServer } from '../../support/server';
import { buildValidRequest, createSchoolWithRecords } from './requests';
import { sendRequest } from './requests/sendRequest';
import { listEdgeIds, listMutations } from './support/arbitraries';
import { checkProperty, expectSuccessOrRefusal } from './support/properties';
import { listRoutes } from './support/routes';

// A spy that changes no behaviour: it shows which schema each route parses its input with.
vi.mock('@zvono/contract', async (importOriginal) => {
    const contract = await importOriginal();
    return { ...contract, parseInput: vi.fn(contract.parseInput) };
});

const RUNS_PER_FIELD = 5;
const OTHER_ROLES = ['admin', 'classTeacher', 'otherTeacher', 'parent', 'student', 'foreignAdmin'];
// Their input holds a password or a code, which gives access to whoever sends it.
const CREDENTIAL_ROUTE = /\/auth\/|\/add-code/;

const backend = await startTestServer({ SESSION_REQUESTS_PER_SECOND: '10000' });
const routes = listRoutes(backend.context);
const readOnlySchool = await createSchoolWithRecords(backend);

async function getInputSchema(route, validRequest) {
    parseInput.mockClear();
    const user = await createUser(backend, 'No School');
    const input = CREDENTIAL_ROUTE.test(route) ? {} : validRequest.input;
    const response = await sendRequest(backend.url, route, { ...validRequest, user, input });
    expectSuccessOrRefusal(response);
    const schema = parseInput.mock.calls[0]?.[0] ?? z.object({});
    return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

function expectNoSchoolData(response, request, school) {
    const requestText = JSON.stringify([request.param, request.input]).toLowerCase();
    const { schoolId, yearId, classId, subjectId, studentId, teacher, parent } = school;
    const ids = [
        schoolId,
        yearId,
        classId,
        subjectId,
        studentId,
        teacher.staffId,
        parent.profileId,
    ];
    const secrets = [...ids.filter((id) => !requestText.includes(id)), 'Kovač', 'Riverside'];
    expect(secrets.filter((secret) => response.text.includes(secret))).toEqual([]);
}

test.each(routes)('%s handles input that is valid except for one field', async (route) => {
    const isRead = route.startsWith('GET');
    const school = isRead ? readOnlySchool : { ...(await createSchool(backend)), backend };
    const validRequest = await buildValidRequest(school, route);
    const ids = listEdgeIds(school);
    const inputs = listMutations(
        await getInputSchema(route, validRequest),
        validRequest.input,
        ids,
    );
    const mutations = inputs.map((input) => fc.record({ input }));
    if (validRequest.param) mutations.push(fc.record({ param: fc.constantFrom(...ids) }));
    let successCount = 0;

    async function checkRequest(changes) {
        const request = { ...validRequest, ...changes };
        const response = await sendRequest(backend.url, route, request);
        expectSuccessOrRefusal(response);
        if (request.user === school.foreignAdmin && !CREDENTIAL_ROUTE.test(route)) {
            expectNoSchoolData(response, request, school);
        }
        if (response.status < 300) successCount += 1;
    }

    await checkRequest({ user: school.foreignAdmin });
    // Two in three requests come from the user who may send them.
    const roles = fc.oneof(
        { arbitrary: fc.constant(null), weight: 2 },
        fc.constantFrom(...OTHER_ROLES),
    );
    const runs = fc.tuple(...mutations.map((changes) => fc.record({ changes, role: roles })));
    await checkProperty(runs, RUNS_PER_FIELD, async (requests) => {
        for (const { changes, role } of requests) {
            await checkRequest({ ...changes, user: school[role] ?? validRequest.user });
        }
    });
    await backend.database.queryRows('delete from attempt_counters');
    await checkRequest({});

    expect(successCount, `${route} needs a valid request in ./requests`).toBeGreaterThan(0);
});
