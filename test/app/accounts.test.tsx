import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@zvono/contract';
import * as SecureStore from 'expo-secure-store';
import { DeviceEventEmitter, Platform } from 'react-native';
import { buildAccount, IDS } from './support/accounts';
import { createFakeBackend, navigateTo, renderApp, TAB_ROLE } from './support/renderApp';
import { pressButton } from './support/actions';

async function signIn() {
    fireEvent.changeText(await screen.findByLabelText('E-mail'), 'user@example.org');
    fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
    await pressButton('Sign in');
}

function createBackendWithInvitees() {
    const backend = createFakeBackend();
    backend.api.setRows('/invitees', [
        { id: IDS.student, kind: 'student', fullName: 'Ana Kovač', invitees: [] },
    ]);
    return backend;
}

test('sign-in names the ministry and does not offer "Keep me signed in"', async () => {
    await renderApp(createFakeBackend(), null);

    expect(await screen.findByText('Ministry of Education')).toBeOnTheScreen();
    expect(screen.queryByText('Keep me signed in')).toBeNull();
});

test('signing in puts the token in the secure store', async () => {
    const backend = createFakeBackend();
    backend.api.setHandler('POST /auth/sign-in', () => ({
        token: 'new token',
        account: buildAccount('parent'),
    }));
    backend.api.setHandler('GET /account', () => buildAccount('parent'));
    await renderApp(backend, null);

    await signIn();

    await screen.findByRole(TAB_ROLE, { name: 'More' });
    expect(await SecureStore.getItemAsync('zvono.token')).toBe('new token');
});

test("a refused sign-in shows the server's message", async () => {
    const backend = createFakeBackend();
    backend.api.setHandler('POST /auth/sign-in', () => {
        throw new Refusal('invalid_credentials');
    });
    await renderApp(backend, null);

    await signIn();

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
});

test('signing out deletes the token', async () => {
    await renderApp(createFakeBackend(), 'parent');
    await navigateTo('Settings');

    await pressButton('Sign out');

    await waitFor(async () => expect(await SecureStore.getItemAsync('zvono.token')).toBeNull());
});

test('Settings leads to the privacy notes', async () => {
    await renderApp(createFakeBackend(), 'parent');
    await navigateTo('Settings');

    await pressButton(/About and privacy/);

    expect(await screen.findByText('No ads, no tracking')).toBeOnTheScreen();
});

test('a login that loses its last link is asked for a code', async () => {
    const backend = createFakeBackend();
    await renderApp(backend, 'parent');

    backend.api.setHandler('GET /account', () => ({ ...buildAccount('parent'), memberships: [] }));
    backend.socketServer.sendToClient({ type: 'changed', resource: 'access' });

    expect(await screen.findByText('No school linked')).toBeOnTheScreen();
});

test("an admin is shown a guardian's new code", async () => {
    const backend = createBackendWithInvitees();
    backend.api.setHandler('POST /invite-codes', () => ({ code: 'ACDE2345' }));
    await renderApp(backend, 'admin');
    await navigateTo('ClassInvites');

    await pressButton(/Ana Kovač/);
    await pressButton(/Parent or guardian/);
    await pressButton('Show a new code');

    expect(await screen.findByText('ACDE-2345')).toBeOnTheScreen();
});

test('a class teacher sees who has joined but cannot invite', async () => {
    await renderApp(createBackendWithInvitees(), 'teacher');
    await navigateTo('ClassInvites');

    expect(await screen.findByText('Not invited: 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Invite everyone|Ana Kovač/ })).toBeNull();
});

test("the new year's preview names a student who failed a subject as undecided", async () => {
    const backend = createFakeBackend();
    const student = {
        id: IDS.student,
        fullName: 'Ana Kovač',
        surname: 'Kovač',
        classId: IDS.class,
        hasFailingGrade: true,
    };
    backend.api.setRows('/rollover-sources', [
        { yearId: IDS.year, isClosed: false, students: [student] },
    ]);
    await renderApp(backend, 'admin');
    await navigateTo('NewYear');

    await pressButton('Preview');

    expect(await screen.findByText('Ana Kovač (II-3)')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    test('the back button returns from the password reset to the sign-in form', async () => {
        await renderApp(createFakeBackend(), null);
        await pressButton('Forgot your password?');
        await screen.findByText('Set a new password');

        act(() => DeviceEventEmitter.emit('hardwareBackPress'));

        expect(await screen.findByText('Forgot your password?')).toBeOnTheScreen();
    });
}
