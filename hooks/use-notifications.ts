import { useMutation } from '@tanstack/react-query';
import {
    sumBy,
    type AlertCategory,
    type Language,
    type NotificationFilter,
    type NotificationItem,
    type PushStatus,
} from '@zvono/contract';
import { useEffect } from 'react';
import { useI18n } from '@/src/i18n/context';
import { updateAccount } from '@/src/services/accountApi';
import {
    fetchNotifications,
    fetchPushStatus,
    fetchUnreadAlertCounts,
    markAllNotificationsRead,
} from '@/src/services/notificationsApi';
import { evictOlderPages } from '@/src/state/queryClient';
import { setAccount } from '@/src/state/session';
import { flattenPages, type PagedQueryState } from '@/src/utils/pagedQuery';
import type { QueryState } from '@/src/utils/queryState';
import { showError } from '@/src/utils/toast';
import { defineQuery, useApiQuery } from './use-api-query';
import { usePagedQuery } from './use-paged-query';
import { useSave, type SaveFunction } from './use-save';
import { useAccount } from './use-session';

const RESOURCE = 'notifications';

type UnreadAlertCounts = { total: number; byMembershipId: Record<string, number> };
type AlertToggle = { isEnabled: boolean; setEnabled: (isEnabled: boolean) => void };

// The server words each item by Accept-Language, so `language` is only part of the cache key.
const inboxQuery = defineQuery(
    RESOURCE,
    ({ language, ...filter }: NotificationFilter & { language: Language }, options) =>
        fetchNotifications(filter, options),
);
const unreadCountsQuery = defineQuery(
    'unread-notification-counts',
    (_params: undefined, options) => fetchUnreadAlertCounts(options),
    [RESOURCE],
);
const pushStatusQuery = defineQuery('push-status', (_params: undefined, options) =>
    fetchPushStatus(options),
);

export function useUnreadAlertCounts(): UnreadAlertCounts {
    const counts = useApiQuery(unreadCountsQuery, undefined).data ?? [];
    return {
        total: sumBy(counts, ({ unreadCount }) => unreadCount),
        byMembershipId: Object.fromEntries(
            counts.map((count) => [count.membershipId, count.unreadCount]),
        ),
    };
}

/** The inbox of every membership, newest first. */
export function useNotifications(
    filter: NotificationFilter = {},
): PagedQueryState<NotificationItem> {
    const { language } = useI18n();
    return flattenPages(usePagedQuery(inboxQuery, { ...filter, language }));
}

/** Evicts all but the first page of each inbox filter on unmount. */
export function useInboxEviction(): void {
    const profileId = useAccount().id;
    useEffect(() => () => evictOlderPages([profileId, RESOURCE]), [profileId]);
}

export function useMarkAllNotificationsRead(): SaveFunction<void, void> {
    return useSave(markAllNotificationsRead, [RESOURCE]);
}

export function usePushStatus(): QueryState<PushStatus> {
    return useApiQuery(pushStatusQuery, undefined);
}

/** Shows a new value at once, and the saved one again if the request fails. */
export function useAlertToggle(category: AlertCategory): AlertToggle {
    const savedValue = useAccount().pushEnabled[category];
    const mutation = useMutation({
        mutationFn: (isEnabled: boolean) =>
            updateAccount({ pushEnabled: { [category]: isEnabled } }),
        onSuccess: (account) => setAccount(account),
        onError: (error) => showError(error),
        // One scope sends quick changes in order, so the last response is the latest account.
        scope: { id: 'alert-toggles' },
    });
    return {
        isEnabled: mutation.isPending ? mutation.variables : savedValue,
        setEnabled: (isEnabled) => mutation.mutate(isEnabled),
    };
}
