import type { ReminderScheduler } from './types';

/** A browser cannot schedule a notification. */
export function createReminderScheduler(): ReminderScheduler | undefined {
    return undefined;
}
