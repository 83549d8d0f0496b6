import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@zvono/contract';
import * as Notifications from 'expo-notifications';
import { navigationRef } from '@/src/navigation/navigate';
import { createReminderScheduler } from '@/src/services/reminders/reminderScheduler';
import { invalidateResources } from '@/src/state/queryClient';
import { signOut } from '@/src/state/session';
import { buildAccount, TODAY } from './support/accounts';
import { createFakeBackend, renderApp } from './support/renderApp';

jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    AndroidNotificationVisibility: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: async () => ({ granted: true }),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
}));

const DATE = addDays(TODAY, 3);
const REMINDER = {
    id: 'reminder',
    ownerProfileId: 'profile',
    title: 'Pay for the trip',
    description: '',
    start: `${DATE}T10:00:00.000Z`,
    end: null,
    allDay: false,
};

const device = jest.mocked(Notifications);
let scheduledRequests;

beforeEach(() => {
    scheduledRequests = [];
    device.getLastNotificationResponse.mockReturnValue(null);
    device.scheduleNotificationAsync.mockImplementation(async (request) => {
        scheduledRequests.push(request);
        return request.identifier;
    });
    device.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
        scheduledRequests = [];
    });
});

async function renderWithReminder() {
    const backend = createFakeBackend();
    backend.api.setRows('/calendar-events', [REMINDER]);
    await renderApp(backend, 'parent', { reminderScheduler: createReminderScheduler() });
    await waitFor(() => expect(scheduledRequests).toHaveLength(1));
    return backend.api;
}

test('a reminder is scheduled for its start', async () => {
    await renderWithReminder();

    expect(scheduledRequests[0]).toMatchObject({
        content: { title: REMINDER.title },
        trigger: { type: 'date', date: new Date(REMINDER.start) },
    });
});

test('a deleted reminder is cancelled', async () => {
    const api = await renderWithReminder();

    api.setRows('/calendar-events', []);
    await invalidateResources(['calendar-events']);

    await waitFor(() => expect(scheduledRequests).toEqual([]));
});

test('signing out cancels the reminders', async () => {
    await renderWithReminder();

    await signOut();

    expect(scheduledRequests).toEqual([]);
});

test('a tap that launches the app opens the calendar on the reminder’s day', async () => {
    const reminder = { membershipId: buildAccount('parent').memberships[0].id, date: DATE };
    device.getLastNotificationResponse.mockReturnValue({
        notification: { request: { content: { data: { reminder } } } },
    });

    await renderWithReminder();

    expect(await screen.findByText(REMINDER.title)).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { date: DATE } });
});
