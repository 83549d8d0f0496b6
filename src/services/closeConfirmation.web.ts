export function enableCloseConfirmation(): () => void {
    const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
}
