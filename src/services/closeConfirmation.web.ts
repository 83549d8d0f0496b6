function requestConfirmation(event: BeforeUnloadEvent): void {
    event.preventDefault();
}

export function enableCloseConfirmation(): () => void {
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
}
