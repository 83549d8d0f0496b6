import type { ReactNode } from 'react';
import { useAccountSync } from '@/hooks/use-account-sync';
import { useMessageDelivery } from '@/hooks/use-message-delivery';
import { getAppServices } from '@/src/services/appServices';
import { usePushNotifications } from '../inbox/notifications/use-push-notifications';
import ReminderNotifications from '../common/calendar/reminder-notifications';

/** Work that runs for as long as someone is signed in, whichever screen is open. */
export default function SessionEffects(): ReactNode {
    useAccountSync();
    useMessageDelivery();
    usePushNotifications();
    const { reminderScheduler } = getAppServices();
    return reminderScheduler ? <ReminderNotifications scheduler={reminderScheduler} /> : null;
}
