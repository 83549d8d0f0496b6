import { useDeferredValue, type ReactNode } from 'react';

type Props = { children: ReactNode };

/** For content that a screen's first frame would not show, such as what is below the fold on a phone. */
export default function AfterFirstFrame({ children }: Props): ReactNode {
    const isFirstFrameDrawn = useDeferredValue(true, false);
    return isFirstFrameDrawn ? children : null;
}
