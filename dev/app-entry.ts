import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '@/app/create-app';
import { createReminderScheduler } from '@/src/services/reminders/reminderScheduler';
import { createLocalPushChannel } from './app-services/localPushChannel';

// A phone reaches the API on the computer that serves its bundle.
const apiHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

registerRootComponent(
    createApp({
        apiUrl: `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
        httpAdapter: 'xhr',
        openSocket: (url) => new WebSocket(url),
        pushChannel: createLocalPushChannel(),
        reminderScheduler: createReminderScheduler(),
    }),
);
