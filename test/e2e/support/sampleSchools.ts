import { randomUUID } from 'node:crypto';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type { Audience } from '../../../src/navigation/types';
import { createApiClient } from '../../support/apiClient';
import type { Backend } from '../../support/database';
import { createUser } from '../../support/school';
import { test as base } from './fixtures';
import { listScreenPaths } from './screenPaths';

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

/** A value for each path parameter, from records that every sample role may open. */
async function getSamplePathParams({ database }: Backend) {
    const [params] = await database.queryRows(
        `select student.id as "studentId", class.id as "classId", class.year_id as "yearId",
                class.class_teacher_id as "staffId", subject.id as "subjectId",
                roll.date, roll.lesson_no as "lessonNo",
                (select activity_id from activity_members
                 where student_id = student.id and status = 'active' limit 1) as "activityId",
                (select id from news
                 where school_id = student.school_id and class_id is null limit 1) as "newsId"
         from profiles profile
         join students student on student.profile_id = profile.id
         join enrolments enrolment on enrolment.student_id = student.id
         join classes class on class.id = enrolment.class_id
         join subjects subject on (subject.class_id, subject.teacher_id) = (class.id, class.class_teacher_id)
         join roll_calls roll on roll.subject_id = subject.id
         where profile.email = 'student@zvono.test'
         order by roll.date desc limit 1`,
    );
    return params;
}

/** A user of `audience`, or null for a guest, and the paths of all their screens. */
export async function createSampleVisit(backend: Backend, audience: Audience) {
    if (audience === 'guest' || audience === 'unlinked') {
        const user = audience === 'guest' ? null : await createUser(backend, 'Milica Kovač');
        return { user, paths: await listScreenPaths(audience) };
    }
    const user = await signInToSampleSchools(backend, `${audience}@zvono.test`);
    const [conversation] = (await user.get('/conversations')).body.items;
    const params = { ...(await getSamplePathParams(backend)), conversationId: conversation?.id };
    return { user, paths: await listScreenPaths(audience, params) };
}
