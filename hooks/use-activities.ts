import type {
    ActivityMember,
    ActivityNote,
    ActivityRosterEntry,
    ActivityStudent,
    ActivitySummary,
    StudentActivity,
} from '@zvono/contract';
import {
    activitiesApi,
    activityMembersApi,
    activityNotesApi,
    fetchActivityCandidates,
    fetchActivityRoster,
    fetchStudentActivities,
} from '@/src/services/activitiesApi';
import type { QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useActiveStudent, useMembership } from './use-session';

const ROSTER_RESOURCES = ['activities', 'activity-members', 'students'];

const studentActivitiesQuery = defineQuery('student-activities', fetchStudentActivities, [
    'activities',
    'activity-members',
    'activity-notes',
]);
const activitiesQuery = defineQuery('activities', activitiesApi.list, [
    'activities',
    'activity-members',
    'staff',
]);
const membersQuery = defineQuery('activity-members', activityMembersApi.list, ROSTER_RESOURCES);
const rosterQuery = defineQuery('activity-roster', fetchActivityRoster, ROSTER_RESOURCES);
const candidatesQuery = defineQuery(
    'activity-candidates',
    fetchActivityCandidates,
    ROSTER_RESOURCES,
);
const notesQuery = defineQuery('activity-notes', activityNotesApi.list, [
    'activities',
    'activity-notes',
]);

/** The school's activities, each with the active student's memberships and the leader's notes. */
export function useStudentActivities(): QueryState<StudentActivity[]> {
    return useApiQuery(studentActivitiesQuery, { studentId: useActiveStudent().studentId });
}

export function useSchoolActivities(): QueryState<ActivitySummary[]> {
    return useApiQuery(activitiesQuery, { schoolId: useMembership().schoolId });
}

export function useClassActivityMembers(classId: string): QueryState<ActivityMember[]> {
    return useApiQuery(membersQuery, { classId });
}

export function useActivityRoster(activityId: string): QueryState<ActivityRosterEntry[]> {
    return useApiQuery(rosterQuery, { activityId });
}

/** The school's students who are not members. */
export function useActivityCandidates(activityId: string): QueryState<ActivityStudent[]> {
    return useApiQuery(candidatesQuery, { activityId });
}

export function useActivityNotes(activityId: string): QueryState<ActivityNote[]> {
    return useApiQuery(notesQuery, { activityId });
}
