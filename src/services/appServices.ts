import type { AxiosAdapter } from 'axios';
import type { PushChannel } from './push/types';
import type { ReminderScheduler } from './reminders/types';

export type SocketTransport = Pick<
    WebSocket,
    'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'
>;

/** What an entry point supplies to createApp. */
export type AppServices = {
    apiUrl: string;
    httpAdapter: AxiosAdapter | 'xhr';
    openSocket: (url: string) => SocketTransport;
    pushChannel: PushChannel;
    /** Absent in a browser. */
    reminderScheduler?: ReminderScheduler;
};

let appServices: AppServices;

export function setAppServices(services: AppServices): void {
    appServices = services;
}

export function getAppServices(): AppServices {
    return appServices;
}
