import { useAccountSync } from '@/hooks/use-account-sync';
import { useMessageDelivery } from '@/hooks/use-message-delivery';
import { usePushNotifications } from '../inbox/use-push-notifications';

/** Work that runs for as long as someone is signed in, whichever screen is open. */
export default function SessionEffects(): null {
    useAccountSync();
    useMessageDelivery();
    usePushNotifications();
    return null;
}
