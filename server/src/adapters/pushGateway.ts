import type { AlertCategory, PushTokenInput } from '@zvono/contract';

const REQUEST_TIMEOUT_MS = 20_000;
const IOS_PLATFORM = 1;
const ANDROID_PLATFORM = 2;
// BadDeviceToken is left out: a gateway set to the wrong APNs environment reports it too.
const UNREGISTERED_ERROR = /Unregistered|NotRegistered|Requested entity was not found/i;

export type PushMessage = PushTokenInput & {
    notificationId: string;
    category: AlertCategory;
    title: string;
};

type GatewayOptions = { url: string; iosTopic: string };
type GatewayResponse = { logs?: { notif_id?: string; error?: string }[] | null };

function buildGatewayNotification(message: PushMessage, index: number, iosTopic: string): object {
    const { notificationId, category, token, title } = message;
    const notification = {
        // The gateway masks tokens in its response, so a failure is matched by this index.
        notif_id: String(index),
        tokens: [token],
        title,
        priority: 'high',
    };
    // expo-notifications exposes only `data.body` of a remote notification.
    const body = { notificationId };
    if (message.platform === 'ios') {
        return {
            ...notification,
            platform: IOS_PLATFORM,
            topic: iosTopic,
            sound: 'default',
            collapse_id: notificationId,
            data: { body },
        };
    }
    // FCM data values are strings, and a `topic` would broadcast to every subscriber.
    return {
        ...notification,
        platform: ANDROID_PLATFORM,
        data: { body: JSON.stringify(body) },
        android: { priority: 'high', notification: { channel_id: category, tag: notificationId } },
    };
}

/** Posts at most 100 messages to a gorush server. Returns the tokens that are no longer registered. */
export async function postToGateway(
    { url, iosTopic }: GatewayOptions,
    messages: PushMessage[],
): Promise<string[]> {
    const response = await fetch(`${url.replace(/\/$/, '')}/api/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
            notifications: messages.map((message, index) =>
                buildGatewayNotification(message, index, iosTopic),
            ),
        }),
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`The push gateway responded with status ${response.status}.`);

    const { logs }: GatewayResponse = JSON.parse(body);
    const unregisteredIds = (logs ?? [])
        .filter((log) => UNREGISTERED_ERROR.test(log.error ?? ''))
        .map((log) => log.notif_id);
    return messages
        .filter((_message, index) => unregisteredIds.includes(String(index)))
        .map(({ token }) => token);
}
