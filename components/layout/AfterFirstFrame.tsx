import { use, useDeferredValue, type ReactNode } from 'react';
import { PremountedScreenContext } from '@/src/utils/useProgressiveList';

type Props = { children: ReactNode };

/** For content that a screen's first frame would not show, such as what is below the fold on a phone. */
export default function AfterFirstFrame({ children }: Props): ReactNode {
    const isFirstFrame = useDeferredValue(use(PremountedScreenContext), true);
    return isFirstFrame ? null : children;
}
