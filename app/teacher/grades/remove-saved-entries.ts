/** Keeps the entries of `draft` that were added or changed while `saved` was being sent. */
export function removeSavedEntries<Value>(
    draft: Record<string, Value>,
    saved: Record<string, Value>,
): Record<string, Value> {
    return Object.fromEntries(Object.entries(draft).filter(([key, value]) => saved[key] !== value));
}
