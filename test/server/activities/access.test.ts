import { describe } from 'vitest';
import { createActivity } from '../../support/activities';
import { startTestServer } from '../../support/server';
import { describeTableAccess, SCHOOL_MEMBERS } from '../../support/tableAccess';

const backend = await startTestServer();
const { insertRow } = backend.database;

const MANAGERS = ['admin', 'otherTeacher'];
const TEACHERS = ['classTeacher', 'teacher'];
const FAMILY = ['parent', 'student'];

async function createMember(school, status) {
    const activityId = await createActivity(backend, school);
    const id = await insertRow('activity_members', {
        activityId,
        studentId: school.studentId,
        status,
    });
    return { id, activity_id: activityId };
}

describeTableAccess(backend, 'activities', {
    createRow: async (school) => ({ id: await createActivity(backend, school) }),
    select: SCHOOL_MEMBERS,
    insert: MANAGERS,
    update: MANAGERS,
    delete: MANAGERS,
});

describe('a membership', () => {
    const staff = [...MANAGERS, ...TEACHERS];
    describeTableAccess(backend, 'activity_members', {
        createRow: (school) => createMember(school, 'active'),
        select: [...staff, ...FAMILY],
        insert: staff,
        update: staff,
        delete: staff,
    });
});

// No update may leave the status at "requested"; members.test.ts covers the answers.
describe('a request to join', () => {
    describeTableAccess(backend, 'activity_members', {
        createRow: (school) => createMember(school, 'requested'),
        select: [...MANAGERS, ...TEACHERS, ...FAMILY],
        insert: FAMILY,
        delete: [...MANAGERS, ...FAMILY],
    });
});

describeTableAccess(backend, 'activity_notes', {
    async createRow(school) {
        const member = await createMember(school, 'active');
        return {
            id: await insertRow('activity_notes', {
                activityId: member.activity_id,
                title: 'Concert',
            }),
        };
    },
    select: [...MANAGERS, ...FAMILY],
    insert: MANAGERS,
    update: MANAGERS,
    delete: MANAGERS,
});
