import { screen } from '@testing-library/react-native';
import { Refusal } from '@zvono/contract';
import * as SecureStore from 'expo-secure-store';
import { createFakeBackend, navigateTo, renderApp } from './support/renderApp';

test('a stored session opens without signing in', async () => {
    await renderApp(createFakeBackend(), 'parent');
    await navigateTo('More');

    expect(await screen.findByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

test('a token that the server rejects is deleted from the secure store', async () => {
    const backend = createFakeBackend();
    await renderApp(backend, 'parent');

    backend.api.setHandler('GET /account', () => {
        throw new Refusal('not_signed_in');
    });
    backend.socketServer.sendToClient({ type: 'resync' });
    await screen.findByLabelText('E-mail');

    expect(await SecureStore.getItemAsync('zvono.token')).toBeNull();
});
