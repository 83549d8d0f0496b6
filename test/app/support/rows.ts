import { randomUUID } from 'node:crypto';
import { IDS, TODAY } from './accounts';

export const NEWS_ITEM = {
    id: 'news',
    className: null,
    title: 'Open day',
    body: 'Come at ten.',
    authorName: 'Gordana Simić',
    createdAt: new Date().toISOString(),
    isNew: true,
};

export const ACTIVITY = {
    id: randomUUID(),
    name: 'Choir',
    leaderId: IDS.staff,
    leaderName: 'Jelena Ilić',
    category: 'music',
    description: 'We sing.',
    schedule: '',
    meetings: [{ weekday: 2, start: '14:00', end: '15:30', room: 'Hall' }],
    acceptsRequests: true,
    archived: false,
};
const MEMBER = {
    id: randomUUID(),
    activityId: ACTIVITY.id,
    studentId: IDS.student,
    status: 'active',
    startDate: TODAY,
    endDate: null,
};
const NOTE = {
    id: randomUUID(),
    activityId: ACTIVITY.id,
    kind: 'event',
    title: 'Concert',
    body: 'Wear white.',
    createdAt: new Date().toISOString(),
};

export function setActivityRows(api) {
    api.setRows('/student-activities', [{ ...ACTIVITY, memberships: [MEMBER], notes: [NOTE] }]);
    api.setRows('/activities', [{ ...ACTIVITY, memberCount: 1, requestCount: 0 }]);
    api.setRows('/activity-members', [MEMBER]);
    api.setRows('/activity-roster', [{ ...MEMBER, fullName: 'Ana Kovač', className: 'II-3' }]);
}
