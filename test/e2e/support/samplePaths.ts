import type { Conversation, List, Role } from '@zvono/contract';
import type { createApiClient } from '../../support/apiClient';
import { listScreenPaths } from './screenTable';

type Database = { queryRows: (sql: string) => Promise<Record<string, string>[]> };

/** A value for each path parameter, from records that every sample role may open. */
export async function getSamplePathParams(database: Database) {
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

/** The path of every screen of the sample login of `role`, for which `api` is signed in. */
export async function listSamplePaths(
    role: Role,
    api: ReturnType<typeof createApiClient>,
    database: Database,
) {
    const [conversation] = ((await api.get('/conversations')).body as List<Conversation>).items;
    const params = { ...(await getSamplePathParams(database)), conversationId: conversation?.id };
    return listScreenPaths(role, params);
}
