import type { ReactNode } from 'react';
import DiscardDialog from '@/components/layout/DiscardDialog';
import { clearDiscardRequest, useDiscardRequest } from '@/src/state/unsavedChanges';

export default function DiscardRequestDialog(): ReactNode {
    const { action } = useDiscardRequest();
    return action ? <DiscardDialog onDiscard={action} onClose={clearDiscardRequest} /> : null;
}
