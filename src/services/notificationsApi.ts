import type {
    List,
    NotificationFilter,
    NotificationItem,
    PushStatus,
    PushTokenInput,
    UnreadAlertCount,
} from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { fetchList } from './resourceClient';

export function fetchNotifications(
    params: NotificationFilter & { cursor?: string },
    options?: RequestOptions,
): Promise<List<NotificationItem>> {
    return sendRequest({ ...options, url: '/notifications', params });
}

export function fetchUnreadAlertCounts(options?: RequestOptions): Promise<UnreadAlertCount[]> {
    return fetchList('/unread-notification-counts', {}, options);
}

export function markNotificationRead(id: string): Promise<NotificationItem> {
    return sendRequest({ method: 'PATCH', url: `/notifications/${id}`, data: { read: true } });
}

export function markAllNotificationsRead(): Promise<void> {
    return sendRequest({ method: 'POST', url: '/notifications/read-all' });
}

export function fetchPushStatus(options?: RequestOptions): Promise<PushStatus> {
    return sendRequest({ ...options, url: '/push-status' });
}

export function savePushToken(data: PushTokenInput): Promise<PushStatus> {
    return sendRequest({ method: 'PUT', url: '/push-token', data });
}
