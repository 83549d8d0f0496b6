import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { setCredentials } from '@/src/services/credentials';
import { isGatewayActive } from '@/src/services/push/deviceToken';
import { createPushChannel } from '@/src/services/push/pushChannel';
import { claimUnshownAlerts } from '@/src/services/push/unshownAlerts';
import { getSocketStatus } from '@/src/services/socket';
import { signOut } from '@/src/state/session';
import { IDS } from './support/accounts';
import { createFakeBackend, navigateTo, renderApp, TAB_ROLE } from './support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async () => {},
    unregisterTaskAsync: async () => {},
}));
jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    AndroidNotificationVisibility: {},
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    addPushTokenListener: () => ({ remove() {} }),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(async () => {}),
}));

const device = jest.mocked(Notifications);
let backend;
let inbox;

function addInboxItem(id) {
    inbox.unshift({
        id,
        membershipId: IDS.student,
        category: 'absences',
        title: 'New absence',
        body: `Ana Kovač · ${id}`,
        targetType: 'absence',
        targetId: id,
        params: {},
        createdAt: new Date().toISOString(),
        read: false,
    });
}

function announceInboxChange() {
    backend.socketServer.sendToClient({ type: 'changed', resource: 'notifications' });
}

function listShownIds() {
    return device.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);
}

/** Claims are serialised, so this resolves after every earlier inbox check. */
async function waitForInboxChecks() {
    await waitFor(() => expect(getSocketStatus()).toBe('ready'));
    expect(await claimUnshownAlerts()).toEqual([]);
}

async function renderWithPush() {
    await renderApp(backend, 'parent', {
        pushChannel: createPushChannel({ restoreLanguage: async () => {} }),
    });
    await waitForInboxChecks();
}

async function renderWithGateway() {
    backend.api.setHandler('PUT /push-token', () => ({ hasGateway: true }));
    await renderWithPush();
    await waitFor(async () => expect(await isGatewayActive()).toBe(true));
}

beforeEach(() => {
    jest.clearAllMocks();
    AppState.currentState = 'active';
    device.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
    device.getLastNotificationResponse.mockReturnValue(null);
    device.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
    inbox = [];
    backend = createFakeBackend();
    backend.api.setRows('/notifications', inbox);
    backend.api.setHandler('PUT /push-token', () => ({ hasGateway: false }));
});

test('ten old items, one new and two socket drops give one alert', async () => {
    for (let index = 0; index < 10; index += 1) addInboxItem(`old-${index}`);
    await renderWithPush();

    addInboxItem('new');
    announceInboxChange();
    for (let dropCount = 0; dropCount < 2; dropCount += 1) {
        backend.socketServer.disconnectClient();
        await waitForInboxChecks();
    }

    expect(listShownIds()).toEqual(['new']);
});

test('an item that arrives while the socket is down is shown after it reconnects', async () => {
    await renderWithPush();

    backend.socketServer.disconnectClient();
    addInboxItem('missed');

    await waitFor(() => expect(listShownIds()).toEqual(['missed']));
});

describe('with permission denied', () => {
    beforeEach(async () => {
        device.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
        await renderWithPush();
        await navigateTo('Notifications');
    });

    test('a banner opens the system settings', async () => {
        fireEvent.press(await screen.findByRole('button', { name: 'Open system settings' }));
        expect(openSettings).toHaveBeenCalled();
    });

    test('the inbox still fills', async () => {
        await screen.findByText('No notifications yet');
        addInboxItem('new');
        announceInboxChange();

        await screen.findByText('Ana Kovač · new');
        expect(listShownIds()).toEqual([]);
    });
});

test('without a gateway the settings say that alerts can be late', async () => {
    await renderWithPush();
    await navigateTo('Notifications');

    fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Settings' }));

    expect(await screen.findByText(/Alerts can be late/)).toBeOnTheScreen();
});

test.each([
    ['existing', 'Absences'],
    ['removed', 'Notifications'],
])('a cold start from a tap on the %s item opens %s', async (notificationId, heading) => {
    addInboxItem('existing');
    device.getLastNotificationResponse.mockReturnValue({
        notification: { request: { content: { data: { notificationId } } } },
    });

    await renderWithPush();

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(device.clearLastNotificationResponse).toHaveBeenCalled();
});

test('the background check shows a new item once, without the app mounted', async () => {
    await renderWithPush();
    cleanup();
    setCredentials(null);
    AppState.currentState = 'background';
    addInboxItem('new');

    const [, runTask] = jest.mocked(defineTask).mock.lastCall;
    await runTask();
    await runTask();

    expect(listShownIds()).toEqual(['new']);
});

describe('with a gateway', () => {
    beforeEach(renderWithGateway);

    test('the device token is registered', () => {
        const request = backend.api.requests.find(({ path }) => path === '/push-token');
        expect(request.body).toEqual({ platform: Platform.OS, token: 'device-token' });
    });

    test('a remote push in the foreground is replaced by its inbox item', async () => {
        addInboxItem('new');
        const [{ handleNotification }] = device.setNotificationHandler.mock.lastCall;

        const behaviour = await handleNotification({ request: { trigger: { type: 'push' } } });
        announceInboxChange();
        await waitForInboxChecks();

        expect(behaviour.shouldShowBanner).toBe(false);
        expect(listShownIds()).toEqual(['new']);
    });

    test('a socket event in the background adds no second notification', async () => {
        AppState.currentState = 'background';
        addInboxItem('new');
        announceInboxChange();
        await waitForInboxChecks();

        expect(listShownIds()).toEqual([]);
    });

    test('signing out invalidates the token and clears shown notifications', async () => {
        await signOut();

        expect(device.unregisterForNotificationsAsync).toHaveBeenCalled();
        expect(device.dismissAllNotificationsAsync).toHaveBeenCalled();
    });
});
