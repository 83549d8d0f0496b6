import type { ClockTime, IsoDate, Timestamp } from '../core';

export const ACTIVITY_CATEGORIES = [
    'music',
    'drama',
    'art',
    'sport',
    'science',
    'technology',
    'language',
    'community',
    'other',
] as const;
export type ActivityCategory = (typeof ACTIVITY_CATEGORIES)[number];

export const ACTIVITY_NOTE_KINDS = ['notice', 'event', 'result'] as const;
export type ActivityNoteKind = (typeof ACTIVITY_NOTE_KINDS)[number];

export type ActivityMemberStatus = 'requested' | 'declined' | 'active' | 'finished';

/** `weekday` is 1 for Monday to 7 for Sunday. */
export type ActivityMeeting = { weekday: number; start: ClockTime; end: ClockTime; room: string };

export type Activity = {
    id: string;
    schoolId: string;
    name: string;
    leaderId: string | null;
    /** Null without a leader and for a retired one. */
    leaderName: string | null;
    category: ActivityCategory;
    description: string;
    /** The meeting times as text. Screens word `meetings` instead when there are any. */
    schedule: string;
    meetings: ActivityMeeting[];
    acceptsRequests: boolean;
    archived: boolean;
};

/** The counts are null unless the caller leads the activity or is an admin. */
export type ActivitySummary = Activity & {
    memberCount: number | null;
    requestCount: number | null;
};

export type ActivityMembership = {
    id: string;
    status: ActivityMemberStatus;
    /** Null for a request. */
    startDate: IsoDate | null;
    endDate: IsoDate | null;
};

export type ActivityMember = ActivityMembership & { activityId: string; studentId: string };

/** All that a leader learns about a student. */
export type ActivityStudent = { id: string; fullName: string; className: string };

export type ActivityRosterEntry = ActivityMember & Omit<ActivityStudent, 'id'>;

export type ActivityNote = {
    id: string;
    activityId: string;
    kind: ActivityNoteKind;
    title: string;
    body: string;
    createdAt: Timestamp;
};

/** An activity of the student's school. Both lists are newest first, and empty for a non-member. */
export type StudentActivity = Activity & {
    memberships: ActivityMembership[];
    notes: ActivityNote[];
};
