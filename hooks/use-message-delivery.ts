export function useMessageDelivery(): void {}
