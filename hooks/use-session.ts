import {
    isFamilyMembership,
    type Account,
    type FamilyMembership,
    type Membership,
    type StaffMembership,
} from '@zvono/contract';
import { createContext, use } from 'react';

export type SessionValue = { account?: Account | null; membership?: Membership };

/** Provided to each screen by its host, so that it never renders with another membership. */
export const SessionContext = createContext<SessionValue>({});

export function useAccount(): Account {
    const { account } = use(SessionContext);
    if (!account) throw new Error('useAccount requires a signed-in session.');
    return account;
}

export function useMembership(): Membership {
    const { membership } = use(SessionContext);
    if (!membership) throw new Error('useMembership requires an active membership.');
    return membership;
}

export function useActiveStudent(): FamilyMembership {
    const membership = useMembership();
    if (isFamilyMembership(membership)) return membership;
    throw new Error(`useActiveStudent requires a family role, received "${membership.role}".`);
}

export function useActiveStaff(): StaffMembership {
    const membership = useMembership();
    if (!isFamilyMembership(membership)) return membership;
    throw new Error(`useActiveStaff requires a staff role, received "${membership.role}".`);
}
