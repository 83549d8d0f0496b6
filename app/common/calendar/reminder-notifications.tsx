import { listUpcomingReminders } from '@zvono/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { openInMembership } from '@/app/shell/open-in-membership';
import { useFamilyCalendars } from '@/hooks/use-calendar';
import { openScreen } from '@/src/navigation/navigate';
import { getAppServices } from '@/src/services/appServices';
import type { ReminderScheduler, ReminderTarget } from '@/src/services/reminders/types';
import { addSessionCleanup } from '@/src/state/session';

// Not on unmount: Android unmounts a closed app, whose reminders must stay scheduled.
addSessionCleanup(() => getAppServices().reminderScheduler?.scheduleReminders([]));

function openReminder({ membershipId, date }: ReminderTarget): void {
    openInMembership(membershipId, () => openScreen('Calendar', { date }));
}

type Props = { scheduler: ReminderScheduler };

/** Keeps the device's scheduled notifications equal to the login's upcoming reminders. */
export default function ReminderNotifications({ scheduler }: Props): null {
    const calendars = useFamilyCalendars();

    useEffect(() => scheduler.subscribeToTaps(openReminder), [scheduler]);

    useEffect(() => {
        if (!calendars) return;
        const syncReminders = (): void =>
            void scheduler.scheduleReminders(listUpcomingReminders(calendars, new Date()));
        syncReminders();
        // The notification permission may have been granted while the app was inactive.
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') syncReminders();
        });
        return () => subscription.remove();
    }, [scheduler, calendars]);

    return null;
}
