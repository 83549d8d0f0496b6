import { createContext, use, useDeferredValue } from 'react';

/** True in a screen that was mounted ahead of use, until it has been shown. */
export const PremountedScreenContext = createContext(false);

/** True until the calling component has been shown once. */
export function useIsFirstFrame(): boolean {
    return useDeferredValue(use(PremountedScreenContext), true);
}
