import type { ReactNode } from 'react';
import { SessionContext } from '@/hooks/use-session';
import { useSessionValue } from './session-value';

type Props = { children: ReactNode };

/** For what is outside the screens, which receive the session from ScreenHost. */
export default function SessionProvider({ children }: Props): ReactNode {
    return <SessionContext value={useSessionValue()}>{children}</SessionContext>;
}
