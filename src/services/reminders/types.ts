import type { ScheduledReminder } from '@zvono/contract';

export type ReminderTarget = Pick<ScheduledReminder, 'membershipId' | 'date'>;

/** Shows private reminders as local notifications, which need no network and no running app. */
export type ReminderScheduler = {
    /** Replaces all scheduled reminders with `reminders`. */
    scheduleReminders: (reminders: ScheduledReminder[]) => Promise<void>;
    /** Also reports the tap that launched the app. Returns the function that removes `handler`. */
    subscribeToTaps: (handler: (target: ReminderTarget) => void) => () => void;
};
