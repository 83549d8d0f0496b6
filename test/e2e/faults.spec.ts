import { runTransaction } from '../../server/src/db/transaction';
import { TERMINATE_SERVER_CONNECTIONS } from '../support/database';
import { addGrades } from '../support/grades';
import { createSchool } from '../support/school';
import { startServerProcess } from '../support/serverProcess';
import { findButton, findText } from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForNetworkIdle } from './support/network';

test('an open screen catches up after the database connections were cut', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const page = await openApp(school.parent, '/grades');
    await expect(findText(page, 'No grades yet')).toBeVisible();
    await addGrades(school, [5, 4]);
    await expect(findButton(page, /^Mathematics/)).toContainText('4.50');

    // The grade commits while no server is listening, so its event is lost.
    const terminatedConnections = await runTransaction(
        backend.database.pool,
        async ({ queryRows }) => {
            await queryRows(
                "insert into grades (subject_id, student_id, value, kind, date) values ($1, $2, 4, 'oral', $3)",
                [school.subjectId, school.studentId, school.today],
            );
            return queryRows(TERMINATE_SERVER_CONNECTIONS);
        },
    );

    expect(terminatedConnections.map(({ query }) => query)).toContain('listen zvono_events');
    await expect(findButton(page, /^Mathematics/)).toContainText('4.33');
});

test('an open screen catches up after its refetch was refused with 503', async ({
    backend,
    openApp,
}) => {
    const school = await createSchool(backend);
    const page = await openApp(school.parent, '/grades');
    await expect(findText(page, 'No grades yet')).toBeVisible();
    await waitForNetworkIdle(page);
    await page.clock.install();
    await page.route('**/student-grades?*', (route) =>
        route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Unavailable' } }),
    );
    await addGrades(school, [5]);
    await expect(findText(page, /Last updated/)).toBeVisible();

    await page.unrouteAll();
    await page.clock.fastForward(15_000);

    await expect(findButton(page, /^Mathematics/)).toContainText('5.00');
});

test('npm start passes SIGTERM on to the built server', async ({ backend }) => {
    const npmPath = process.env.npm_execpath;
    test.skip(!npmPath || process.platform === 'win32', 'Needs npm and POSIX signals.');
    const server = await startServerProcess([npmPath, 'start'], {
        DATABASE_URL: backend.database.url,
    });

    expect(await server.stop('SIGTERM')).toBe(0);
});
