import type { Membership } from '@zvono/contract';
import { navigateWhenReady } from '@/src/navigation/navigate';
import { getActiveMembership, selectMembership, useSession } from '@/src/state/session';
import { runAfterDiscard } from '@/src/state/unsavedChanges';

/** Switches to `membershipId`, then calls `navigate`. Does nothing if the login no longer has it. */
export function openInMembership(
    membershipId: string,
    navigate: (membership: Membership) => void,
): void {
    const session = useSession.getState();
    const membership = session.account?.memberships.find(({ id }) => id === membershipId);
    if (!membership) return;

    const switchAndOpen = (): void => {
        selectMembership(membershipId);
        navigateWhenReady(membershipId, () => navigate(membership));
    };
    if (membership === getActiveMembership(session)) switchAndOpen();
    else runAfterDiscard(switchAndOpen);
}
