import { useDeferredValue, type ReactNode } from 'react';

type Props = { children: ReactNode };

/** Renders `children` after the first frame. For content that a phone shows only after scrolling. */
export default function BelowFold({ children }: Props): ReactNode {
    const isFirstFrameDrawn = useDeferredValue(true, false);
    return isFirstFrameDrawn ? children : null;
}
