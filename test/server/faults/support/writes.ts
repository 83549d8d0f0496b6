import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { addDays } from '@zvono/contract';
import pLimit from 'p-limit';
import { createApiClient } from '../../../support/apiClient';
import type { TestDatabase } from '../../../support/database';
import { buildGradeBody } from '../../../support/grades';

const WRITES_PER_RESOURCE = 30;
const CONCURRENT_WRITES = 8;
const RETRY_DELAY_MS = 50;

function buildWrites(school) {
    const { teacher, parent, studentId, subjectId, conversationId, today } = school;
    const dates = Array.from({ length: WRITES_PER_RESOURCE }, (_item, age) => addDays(today, -age));
    return dates.flatMap((date) => [
        { user: teacher, path: '/grades', body: buildGradeBody(school, { date }) },
        { user: teacher, path: '/absences', body: { studentId, subjectId, date, lessonNo: 1 } },
        { user: parent, path: '/messages', body: { conversationId, body: date } },
    ]);
}

/**
 * Saves grades, absences and messages concurrently, and calls `injectFault` after every tenth. Like
 * the app behind a load balancer, it repeats a failed write with the same key on the next server.
 * `failures` holds the status of each failed attempt, or "no response".
 */
export async function runWrites(
    school,
    serverUrls: string[],
    injectFault: (savedCount: number) => unknown,
) {
    const acknowledgedIds: string[] = [];
    const failures = new Set<number | string>();

    async function sendUntilAcknowledged({ user, path, body }, serverIndex: number, key: string) {
        const client = createApiClient(serverUrls[serverIndex % serverUrls.length], user.token);
        const response = await client
            .post(path, body, { 'Idempotency-Key': key })
            .catch(() => undefined);
        if (response?.status === 201) return response.body.id;
        if (response?.status < 500) throw new Error(`POST ${path} failed: ${response.body.code}`);
        failures.add(response?.status ?? 'no response');
        await setTimeout(RETRY_DELAY_MS);
        return sendUntilAcknowledged({ user, path, body }, serverIndex + 1, key);
    }

    const limitConcurrency = pLimit(CONCURRENT_WRITES);
    await Promise.all(
        buildWrites(school).map((write, index) =>
            limitConcurrency(async () => {
                acknowledgedIds.push(await sendUntilAcknowledged(write, index, randomUUID()));
                if (acknowledgedIds.length % 10 === 0) await injectFault(acknowledgedIds.length);
            }),
        ),
    );
    return { acknowledgedIds: acknowledgedIds.sort(), failures: [...failures] };
}

export async function listStoredIds(database: TestDatabase, { studentId, conversationId }) {
    const rows = await database.queryRows(
        `select id from grades where student_id = $1
         union all select id from absences where student_id = $1
         union all select id from messages where conversation_id = $2`,
        [studentId, conversationId],
    );
    return rows.map(({ id }) => id).sort();
}
