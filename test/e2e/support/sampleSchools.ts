import { randomUUID } from 'node:crypto';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type { Audience } from '../../../src/navigation/types';
import { createApiClient } from '../../support/apiClient';
import type { Backend } from '../../support/database';
import { createUser } from '../../support/school';
import { test as base } from './fixtures';
import { listSamplePaths } from './samplePaths';
import { listScreenPaths } from './screenTable';

const password = randomUUID();

/** Its worker fixture gives these tests their own workers, whose databases hold the sample schools. */
export const test = base.extend<object, { sampleSchools: void }>({
    sampleSchools: [
        async ({ backend }, provide) => {
            // The dev workspace is CommonJS, so it is loaded by tsx, as `npm run dev` does.
            const { seedSampleData } = requireTypeScript(
                '../../../dev/sample/seed.ts',
                import.meta.url,
            );
            await seedSampleData(backend.database.url, password);
            await provide();
        },
        { scope: 'worker', auto: true },
    ],
});

async function signInToSampleSchools({ url }: Backend, email: string) {
    const { token } = (await createApiClient(url).post('/auth/sign-in', { email, password })).body;
    return { token, ...createApiClient(url, token) };
}

/** A user of `audience`, or null for a guest, and the paths of all their screens. */
export async function createSampleVisit(backend: Backend, audience: Audience) {
    if (audience === 'guest' || audience === 'unlinked') {
        const user = audience === 'guest' ? null : await createUser(backend, 'Milica Kovač');
        return { user, paths: await listScreenPaths(audience) };
    }
    const user = await signInToSampleSchools(backend, `${audience}@zvono.test`);
    return { user, paths: await listSamplePaths(audience, user, backend.database) };
}
