import { isFamilyMembership } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useCurrentClasses } from '@/hooks/use-school';
import { SessionContext, useAccount } from '@/hooks/use-session';

function SchoolQueries(): null {
    useCurrentClasses();
    return null;
}

/** Keeps each school's years and classes loaded, so that a class screen knows its default class at once. */
export default function StaffPrefetch(): ReactNode {
    const account = useAccount();
    return account.memberships
        .filter((membership) => !isFamilyMembership(membership))
        .map((membership) => (
            <SessionContext key={membership.id} value={{ account, membership }}>
                <SchoolQueries />
            </SessionContext>
        ));
}
