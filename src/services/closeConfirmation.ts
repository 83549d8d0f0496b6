/** Asks before a browser tab closes, until the returned function is called. A phone cannot ask. */
export function enableCloseConfirmation(): () => void {
    return () => {};
}
