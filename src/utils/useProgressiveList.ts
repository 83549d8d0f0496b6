import { useDeferredValue } from 'react';

/** As many single-line rows as a phone shows at once. */
export const ROWS_PER_SCREEN = 12;

/** Returns the first `initialCount` items for the first frame, which are those in view, and then all. */
export function useProgressiveList<Item>(items: Item[], initialCount: number): Item[] {
    // Without an initial value, a short list is not rendered a second time.
    const count = useDeferredValue(
        Infinity,
        items.length > initialCount ? initialCount : undefined,
    );
    return items.slice(0, count);
}
