import { setLanguage } from '@/src/state/preferences';
import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@zvono/contract';
import * as SecureStore from 'expo-secure-store';
import { createFakeBackend, navigateTo, renderApp } from './support/renderApp';

async function revokeSession(backend) {
    backend.api.setHandler('GET /account', () => {
        throw new Refusal('not_signed_in');
    });
    backend.socketServer.sendToClient({ type: 'resync' });
    await screen.findByLabelText('E-mail');
}

afterEach(() => setLanguage('en'));

test('a stored session opens without signing in', async () => {
    await renderApp(createFakeBackend(), 'parent');
    await navigateTo('More');

    expect(await screen.findByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

test('a token that the server rejects is deleted from the secure store', async () => {
    const backend = createFakeBackend();
    await renderApp(backend, 'parent');

    await revokeSession(backend);

    expect(await SecureStore.getItemAsync('zvono.token')).toBeNull();
});

test('the socket authenticates again in a newly chosen language', async () => {
    const backend = createFakeBackend();
    const languages = [];
    backend.socketServer.emitter.on('auth', ({ language }) => languages.push(language));
    await renderApp(backend, 'parent');

    setLanguage('sr-Cyrl');

    await waitFor(() => expect(languages).toEqual(['en', 'sr-Cyrl']));
});
