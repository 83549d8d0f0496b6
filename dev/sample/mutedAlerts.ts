import type { Transaction } from '../../server/src/db/transaction';

export async function runWithMutedAlerts(
    transaction: Transaction,
    callback: () => Promise<void>,
): Promise<void> {
    await transaction.queryRows('select mute_alerts()');
    await callback();
    await transaction.queryRows("set local zvono.alerts_muted = 'off'");
}
