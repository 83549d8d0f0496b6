import type { NotificationItem } from '@zvono/contract';
import { accountStorage } from '../accountStorage';
import { getToken } from '../credentials';
import { fetchNotifications } from '../notificationsApi';

const STORAGE_KEY = 'claimedAlerts';
const MAX_STORED_IDS = 200;
// A transaction can commit an item that is older than one already seen.
const LATE_COMMIT_MARGIN_MS = 120_000;

type ClaimedAlerts = { ids: string[]; newestTimeMs: number };

let previousClaim: Promise<unknown> = Promise.resolve();

async function claimNewestPage(): Promise<NotificationItem[]> {
    const token = getToken();
    if (!token) return [];
    const { items } = await fetchNotifications({});
    const stored = await accountStorage.getItem(STORAGE_KEY);
    // The account signed out while the request was in progress.
    if (token !== getToken()) return [];

    const claimed: ClaimedAlerts = stored ? JSON.parse(stored) : { ids: [], newestTimeMs: 0 };
    const newItems = items.filter(
        ({ id, createdAt }) =>
            !claimed.ids.includes(id) &&
            Date.parse(createdAt) > claimed.newestTimeMs - LATE_COMMIT_MARGIN_MS,
    );
    const updated: ClaimedAlerts = {
        ids: [...new Set([...items.map(({ id }) => id), ...claimed.ids])].slice(0, MAX_STORED_IDS),
        newestTimeMs: Math.max(
            claimed.newestTimeMs,
            ...items.map(({ createdAt }) => Date.parse(createdAt)),
        ),
    };
    await accountStorage.setItem(STORAGE_KEY, JSON.stringify(updated));
    // What the inbox held at sign-in is not new.
    return stored ? newItems.filter((item) => !item.read).reverse() : [];
}

/** The unread items that this device has not shown, oldest first. Each is returned only once. */
export function claimUnshownAlerts(): Promise<NotificationItem[]> {
    const claim = previousClaim.then(claimNewestPage, claimNewestPage);
    previousClaim = claim;
    return claim;
}
