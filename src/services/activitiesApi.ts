import type {
    ActivityInput,
    ActivityMember,
    ActivityMemberBatch,
    ActivityMemberFilter,
    ActivityMemberInput,
    ActivityMemberPatch,
    ActivityNote,
    ActivityNoteInput,
    ActivityPatch,
    ActivityRosterEntry,
    ActivityStudent,
    ActivitySummary,
    List,
    StudentActivity,
} from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient, fetchList } from './resourceClient';

type ActivityFilter = { activityId: string };

export const activitiesApi = createResourceClient<
    ActivitySummary,
    ActivityInput,
    { schoolId: string },
    ActivityPatch
>('/activities');

export const activityMembersApi = createResourceClient<
    ActivityMember,
    ActivityMemberInput,
    ActivityMemberFilter,
    ActivityMemberPatch
>('/activity-members');

export const activityNotesApi = createResourceClient<
    ActivityNote,
    ActivityNoteInput,
    ActivityFilter
>('/activity-notes');

export function fetchStudentActivities(
    filter: { studentId: string },
    options?: RequestOptions,
): Promise<StudentActivity[]> {
    return fetchList('/student-activities', filter, options);
}

export function fetchActivityRoster(
    filter: ActivityFilter,
    options?: RequestOptions,
): Promise<ActivityRosterEntry[]> {
    return fetchList('/activity-roster', filter, options);
}

export function fetchActivityCandidates(
    filter: ActivityFilter,
    options?: RequestOptions,
): Promise<ActivityStudent[]> {
    return fetchList('/activity-candidates', filter, options);
}

export function addActivityMembers(
    data: ActivityMemberBatch,
    options?: RequestOptions,
): Promise<List<ActivityMember>> {
    return sendRequest({ ...options, method: 'POST', url: '/activity-members/batch', data });
}
