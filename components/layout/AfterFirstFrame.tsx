import type { ReactNode } from 'react';
import { useIsFirstFrame } from '@/src/utils/useIsFirstFrame';

type Props = { children: ReactNode };

/** For content that a screen's first frame would not show, such as what is below the fold on a phone. */
export default function AfterFirstFrame({ children }: Props): ReactNode {
    return useIsFirstFrame() ? null : children;
}
