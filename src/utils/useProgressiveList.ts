import { useDeferredValue } from 'react';

/** Returns the first `initialCount` items for the first frame, which are those in view, and then all. */
export function useProgressiveList<Item>(items: Item[], initialCount: number): Item[] {
    return items.slice(0, useDeferredValue(Infinity, initialCount));
}
