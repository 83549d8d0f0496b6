import { isFamilyMembership, type Membership, type NotificationItem } from '@zvono/contract';
import { openInMembership } from '@/app/shell/open-in-membership';
import { navigateWhenReady, openScreen } from '@/src/navigation/navigate';
import { markNotificationRead } from '@/src/services/notificationsApi';
import { invalidateResources } from '@/src/state/queryClient';
import { getActiveMembership, useSession } from '@/src/state/session';

function openTargetScreen(
    { targetType, targetId, params }: NotificationItem,
    membership: Membership,
): void {
    const isFamily = isFamilyMembership(membership);
    switch (targetType) {
        case 'grade':
        case 'final_grade':
            return openScreen('SubjectGrades', {
                subjectId: String(params.subjectId),
                yearId: String(params.yearId),
            });
        case 'absence':
            return openScreen('Absences');
        case 'conversation':
            return openScreen('Thread', { conversationId: targetId });
        case 'test':
            return openScreen('Tests');
        case 'conduct_entry':
            return openScreen('Conduct');
        case 'news':
            return openScreen('NewsItem', { newsId: targetId });
        case 'timetable_change':
            return openScreen(isFamily ? 'Timetable' : 'TeacherTimetable', {
                date: String(params.date),
            });
        case 'activity':
            return openScreen(isFamily ? 'ActivityDetail' : 'ManageActivity', {
                activityId: String(params.activityId),
            });
        default:
            return openScreen('Notifications');
    }
}

/** Selects the item's membership and opens the screen of its target. */
export function openNotification(item: NotificationItem): void {
    openInMembership(item.membershipId, (membership) => openTargetScreen(item, membership));
}

/** Resolves with undefined when the request fails; the item then stays unread. */
export async function tryMarkRead(notificationId: string): Promise<NotificationItem | undefined> {
    const item = await markNotificationRead(notificationId).catch(() => undefined);
    if (item) void invalidateResources(['notifications']);
    return item;
}

/** A push carries only an id. If its item is removed or cannot be fetched, the inbox opens instead. */
export async function openPushedNotification(notificationId: string): Promise<void> {
    const item = await tryMarkRead(notificationId);
    if (item) return openNotification(item);
    const membership = getActiveMembership(useSession.getState());
    if (membership) navigateWhenReady(membership.id, () => openScreen('Notifications'));
}
