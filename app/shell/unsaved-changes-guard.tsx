import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import DiscardDialog from '@/components/layout/DiscardDialog';
import { registerUnsavedChanges } from '@/src/state/unsavedChanges';

type Props = { hasChanges: boolean };

/** Asks before the screen that renders it is closed with unsaved input. */
export default function UnsavedChangesGuard({ hasChanges }: Props): ReactNode {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction>();
    usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
    useEffect(() => (hasChanges ? registerUnsavedChanges() : undefined), [hasChanges]);
    return blockedAction ? (
        <DiscardDialog
            onDiscard={() => navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(undefined)}
        />
    ) : null;
}
