import { useIsFocused } from '@react-navigation/native';
import { Activity, memo, useDeferredValue, type ReactNode } from 'react';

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
    const hasResumed = useDeferredValue(isFocused);
    return (
        <Activity mode={isFocused ? 'visible' : 'hidden'}>
            <FreezableContent frozen={!isFocused || !hasResumed}>{children}</FreezableContent>
        </Activity>
    );
}
