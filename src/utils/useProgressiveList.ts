import { createContext, use, useDeferredValue } from 'react';

/** True in a screen that was mounted ahead of use, until it has been shown. */
export const PremountedScreenContext = createContext(false);

/** As many single-line rows as a phone shows at once. */
export const ROWS_PER_SCREEN = 12;

/** Returns the first `initialCount` items for the first frame, which are those in view, and then all. */
export function useProgressiveList<Item>(items: Item[], initialCount: number): Item[] {
    // A short list is never truncated, so it is not rendered a second time.
    const isLong = items.length > initialCount;
    const isTruncated = useDeferredValue(use(PremountedScreenContext) && isLong, isLong);
    return isTruncated ? items.slice(0, initialCount) : items;
}
