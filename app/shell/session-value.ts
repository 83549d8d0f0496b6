import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { SessionValue } from '@/hooks/use-session';
import { getActiveMembership, useSession } from '@/src/state/session';

export function useSessionValue(): SessionValue {
    return useSession(
        useShallow((session) => ({
            account: session.account,
            membership: getActiveMembership(session),
        })),
    );
}

/** A hidden route receives a change in a deferred render, so that the visible one is drawn first. */
export function useRouteSessionValue(): SessionValue {
    const session = useSessionValue();
    const deferredSession = useDeferredValue(session);
    return useIsFocused() ? session : deferredSession;
}
