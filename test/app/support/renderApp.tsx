import { timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure, render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createApp } from '@/app/create-app';
import { preloadScreens } from '@/app/shell/screen-loader';
import { listScreens } from '@/app/shell/screen-registry';
import { navigationRef, openScreen } from '@/src/navigation/navigate';
import { accountStorage } from '@/src/services/accountStorage';
import { endSession } from '@/src/state/session';
import { buildAccount, setSchoolRows } from './accounts';
import { setDefaultHandlers } from './defaults';
import { createFakeApi } from './fakeApi';
import { createFakeSocketServer } from './fakeSocketServer';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const SILENT_PUSH_CHANNEL = {
    register: async () => {},
    unregister: async () => {},
    onNotification: () => () => {},
};

// The first render compiles most of React Native when Jest's cache is empty.
const FIRST_RENDER_TIMEOUT_MS = 120_000;
configure({ asyncUtilTimeout: 30_000 });

// The cache's garbage collection and throttled writes would otherwise keep the worker alive.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearTimeout,
    clearInterval,
});

afterEach(async () => {
    cleanup();
    await endSession();
});

export function createFakeBackend() {
    const api = createFakeApi();
    setSchoolRows(api);
    setDefaultHandlers(api);
    api.setHandler('GET /info', () => ({ ministryName: 'Ministry of Education' }));
    return { api, socketServer: createFakeSocketServer() };
}

/** Renders the whole app, signed in with `role` or, for null, signed out. */
export async function renderApp({ api, socketServer }, role, services = {}) {
    if (role) {
        const account = buildAccount(role);
        api.setHandler('GET /account', () => account);
        api.setHandler('PATCH /account', ({ body }) =>
            Object.assign(account, body, {
                pushEnabled: { ...account.pushEnabled, ...body.pushEnabled },
            }),
        );
        await accountStorage.writeToken('token', true);
        await accountStorage.setItem('session', JSON.stringify({ account, membershipId: null }));
    }
    const App = createApp({
        apiUrl: 'http://localhost',
        httpAdapter: api.httpAdapter,
        openSocket: socketServer.openSocket,
        pushChannel: SILENT_PUSH_CHANNEL,
        ...services,
    });
    // Compiled here, so that no query's timeout has to cover it.
    await preloadScreens(listScreens(role ?? 'parent'));
    render(<App />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true), {
        timeout: FIRST_RENDER_TIMEOUT_MS,
    });
}

export async function navigateTo(screen, params?) {
    await act(async () => openScreen(screen, params));
}

/** Returns a function that opens a screen on an API prepared by `setRows`, and resolves with that API. */
export function createScreenRenderer(setRows) {
    return async (role, screenName, params?) => {
        const backend = createFakeBackend();
        setRows(backend.api);
        await renderApp(backend, role);
        await navigateTo(screenName, params);
        return backend.api;
    };
}
