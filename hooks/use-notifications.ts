export type UnreadAlertCounts = { total: number; byMembershipId: Record<string, number> };

export function useUnreadAlertCounts(): UnreadAlertCounts {
    return { total: 0, byMembershipId: {} };
}
