import { addDays, formatSchedule, type ActivityMemberStatus } from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import type { Transaction } from '../../server/src/db/transaction';
import {
    GRAMMAR_SCHOOL_ACTIVITIES,
    MUSIC_SCHOOL_ACTIVITIES,
    type ActivityPlan,
    type NotePlan,
} from './activityPlans';
import { runWithMutedAlerts } from './mutedAlerts';
import type { SampleContext, SampleSchool } from './types';

const DAYS_UNTIL_FIRST_MEETING = 14;
const DAYS_UNTIL_LAST_MEETING = 280;
const FIRST_MEMBER_STATUSES: ActivityMemberStatus[] = ['active', 'requested', 'active', 'finished'];

async function insertNote(
    transaction: Transaction,
    activityId: string,
    { kind, title, body, ageInDays }: NotePlan,
): Promise<void> {
    await transaction.queryRows(
        `insert into activity_notes (activity_id, kind, title, body, created_at)
         values ($1, $2, $3, $4, now() - make_interval(days => $5))`,
        [activityId, kind, title, body, ageInDays],
    );
}

/** A finished membership is one of last year. */
function buildMemberValues(
    { classes, previousClass }: SampleSchool,
    status: ActivityMemberStatus,
): Record<string, string> {
    if (status === 'active')
        return { status, startDate: addDays(classes[0].year.startDate, DAYS_UNTIL_FIRST_MEETING) };
    if (status !== 'finished') return { status };
    return {
        status,
        classId: previousClass.id,
        startDate: addDays(previousClass.year.startDate, DAYS_UNTIL_FIRST_MEETING),
        endDate: addDays(previousClass.year.startDate, DAYS_UNTIL_LAST_MEETING),
    };
}

async function insertActivity(
    transaction: Transaction,
    school: SampleSchool,
    plan: ActivityPlan,
    studentIds: string[],
): Promise<void> {
    const { leaderName, meetings, childStatus, notes = [], ...values } = plan;
    const leader = await transaction.queryRow<{ id: string }>(
        'select id from staff where school_id = $1 and full_name = $2',
        [school.id, leaderName],
    );
    const activityId = await insertRow(transaction, 'activities', {
        ...values,
        schoolId: school.id,
        leaderId: leader.id,
        meetings: JSON.stringify(meetings),
        schedule: formatSchedule(meetings, 'sr-Latn'),
    });

    const statusByStudentId = new Map(
        studentIds.map((id, index) => [id, FIRST_MEMBER_STATUSES[index] ?? 'active']),
    );
    if (childStatus) statusByStudentId.set(school.childId, childStatus);
    await runWithMutedAlerts(transaction, async () => {
        for (const [studentId, status] of statusByStudentId) {
            await insertRow(transaction, 'activity_members', {
                activityId,
                studentId,
                ...buildMemberValues(school, status),
            });
        }
        for (const note of notes.filter(({ ageInDays }) => ageInDays > 0)) {
            await insertNote(transaction, activityId, note);
        }
    });
    for (const note of notes.filter(({ ageInDays }) => ageInDays === 0)) {
        await insertNote(transaction, activityId, note);
    }
}

async function insertActivities(
    transaction: Transaction,
    school: SampleSchool,
    plans: ActivityPlan[],
): Promise<void> {
    const otherStudentIds = school.classes
        .flatMap(({ studentIds }) => studentIds)
        .filter((id) => id !== school.childId);
    for (const [planIndex, plan] of plans.entries()) {
        // One share of the students joins no activity.
        const studentIds = otherStudentIds.filter(
            (_id, index) => index % (plans.length + 1) === planIndex,
        );
        await insertActivity(transaction, school, plan, studentIds);
    }
}

export async function seedActivities({
    transaction,
    grammarSchool,
    musicSchool,
}: SampleContext): Promise<void> {
    await insertActivities(transaction, grammarSchool, GRAMMAR_SCHOOL_ACTIVITIES);
    await insertActivities(transaction, musicSchool, MUSIC_SCHOOL_ACTIVITIES);
}
