import { useIsFocused } from '@react-navigation/native';
import { Activity, memo, useLayoutEffect, useState, type ReactNode } from 'react';

type Props = { children: ReactNode };

/** Keeps its previous children while `frozen` is true. */
const FreezableContent = memo(
    function FreezableContent({ children }: Props & { frozen: boolean }): ReactNode {
        return children;
    },
    (_previousProps, { frozen }) => frozen,
);

/**
 * Pauses a virtualised list while its screen is covered. A covered screen has `display: none`, so
 * the list would measure every row as 0 high and mount them all.
 */
export default function MeasuredContent({ children }: Props): ReactNode {
    const isFocused = useIsFocused();
    // A paused FlashList throws when its data shrinks. An effect resumes it, so new data waits a render.
    const [hasResumed, setHasResumed] = useState(isFocused);
    // That render must precede the next frame, which would measure the rows that it removes.
    // eslint-disable-next-line react-hooks/set-state-in-effect
    useLayoutEffect(() => setHasResumed(isFocused), [isFocused]);
    return (
        <Activity mode={isFocused ? 'visible' : 'hidden'}>
            <FreezableContent frozen={!isFocused || !hasResumed}>{children}</FreezableContent>
        </Activity>
    );
}
