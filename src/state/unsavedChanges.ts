import { create } from 'zustand';
import { enableCloseConfirmation } from '@/src/services/closeConfirmation';

let dirtyScreenCount = 0;

/** `action` is waiting for the user to agree to discard unsaved input. */
export const useDiscardRequest = create<{ action: (() => void) | null }>(() => ({ action: null }));

/** Counts a screen as having unsaved input until the returned function is called. */
export function registerUnsavedChanges(): () => void {
    const disableCloseConfirmation = enableCloseConfirmation();
    dirtyScreenCount += 1;
    return () => {
        disableCloseConfirmation();
        dirtyScreenCount -= 1;
    };
}

/** Runs an action that resets every screen, after asking if any of them has unsaved input. */
export function runAfterDiscard(action: () => void): void {
    if (dirtyScreenCount === 0) action();
    else useDiscardRequest.setState({ action });
}

export function clearDiscardRequest(): void {
    useDiscardRequest.setState({ action: null });
}
