import { showAlertToast } from '@/src/services/push/alertToast';
import { createInboxChannel } from '@/src/services/push/inboxChannel';
import type { PushChannel } from '@/src/services/push/types';

/** Shows new inbox items as toasts while the app is open. It needs no permission and no token. */
export function createLocalPushChannel(): PushChannel {
    return createInboxChannel(showAlertToast);
}
