import type { Backend } from './database';
import { buildGradeBody } from './grades';
import type { TestSchool, TestUser } from './school';

export async function listNotifications(user: TestUser, query = '') {
    return (await user.get(`/notifications?${query}`)).body.items;
}

/** The maths teacher grades Ana. */
export function postGrade(school: TestSchool, value = 5) {
    return school.teacher.post('/grades', buildGradeBody(school, { value }));
}

/** Alerts Ana's family of `alertCount` absences, all with one timestamp. */
export async function fillInbox(
    { database }: Backend,
    { schoolId, studentId, today }: TestSchool,
    alertCount: number,
) {
    await database.queryRows(
        `select create_alerts(array(
            select ($1::uuid, $2::uuid, null, 'absences', 'absence_new', 'absence', gen_random_uuid(),
                jsonb_build_object('subjectName', 'Subject ' || n, 'date', $3::text, 'lessonNo', 1))::alert
            from generate_series(1, $4) n
        ))`,
        [schoolId, studentId, today, alertCount],
    );
}
