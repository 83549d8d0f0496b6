import { useEffect } from 'react';
import { accountStorage } from '@/src/services/accountStorage';
import { enableCloseConfirmation } from '@/src/services/closeConfirmation';
import { startMessageUpdates } from '@/src/state/messageCache';
import { startOutboxDelivery } from '@/src/state/outboxDelivery';
import { useUnsentMessageCount } from './use-outbox';
import { useAccount } from './use-session';

/** Sends the outbox and receives messages for as long as it is mounted. */
export function useMessageDelivery(): void {
    const profileId = useAccount().id;
    const hasUnsentMessages = useUnsentMessageCount() > 0;
    useEffect(() => startMessageUpdates(profileId), [profileId]);
    useEffect(() => startOutboxDelivery(profileId), [profileId]);
    useEffect(() => {
        if (hasUnsentMessages && !accountStorage.isPersistent()) return enableCloseConfirmation();
    }, [hasUnsentMessages]);
}
