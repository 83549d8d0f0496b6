import { registerRootComponent } from 'expo';
import { createApp } from '@/app/create-app';
import { getApiUrl } from '@/src/services/apiUrl';
import { startCrashReports } from '@/src/services/crashReports';
import { createPushChannel } from '@/src/services/push/pushChannel';
import { createReminderScheduler } from '@/src/services/reminders/reminderScheduler';
import { restorePreferences } from '@/src/state/preferences';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

registerRootComponent(
    createApp({
        apiUrl: getApiUrl(),
        httpAdapter: 'xhr',
        openSocket: (url) => new WebSocket(url),
        pushChannel: createPushChannel({ restoreLanguage: restorePreferences }),
        reminderScheduler: createReminderScheduler(),
    }),
);
