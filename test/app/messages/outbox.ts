import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@zvono/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { navigationRef } from '@/src/navigation/navigate';
import { endSession, startSession } from '@/src/state/session';
import { buildAccount } from '../support/accounts';
import { pressButton } from '../support/actions';
import { CONVERSATION_ID, createMessagingBackend } from '../support/messages';
import { navigateTo, TAB_ROLE } from '../support/renderApp';
import { openThread, restartApp, sendText, writeCacheFile } from '../support/thread';

describe('the outbox', () => {
    test('keeps a message through a failed upload and a restart', async () => {
        getDocumentAsync.mockResolvedValue({
            assets: [{ name: 'note.pdf', uri: writeCacheFile('note.pdf', '%PDF') }],
        });
        const backend = await openThread();
        backend.api.setHandler('POST /files', () => {
            throw new Error('Network failure');
        });
        await pressButton('Attach');
        await pressButton('File');
        await screen.findByText('note.pdf');
        await sendText('First');
        await sendText('Second');
        expect(backend.sentFrames).toEqual([]);

        const restartedBackend = createMessagingBackend();
        restartedBackend.api.setHandler('POST /files', () => ({ fileId: 'file-1' }));
        await restartApp(restartedBackend);

        await waitFor(() =>
            expect(restartedBackend.sentFrames).toMatchObject([
                { body: 'First', attachments: [{ fileId: 'file-1' }] },
                { body: 'Second' },
            ]),
        );
    });

    test('repeats an unacknowledged message with the same clientId', async () => {
        const { socketServer, sentFrames } = await openThread();
        socketServer.emitter.prependOnceListener('message.send', socketServer.disconnectClient);

        await sendText('Hello');

        await waitFor(() => expect(sentFrames).toHaveLength(2));
        expect(sentFrames[1]).toEqual(sentFrames[0]);
    });

    test('marks a refused message "Not sent" and goes on with the next', async () => {
        const { refusedBodies } = await openThread();
        refusedBodies.add('First');

        await sendText('First');
        await sendText('Second');

        expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
        expect(screen.getByText('Not sent')).toBeOnTheScreen();
        expect(screen.getByText('Refused by the server.')).toBeOnTheScreen();
    });

    test('sends a refused message again on Retry', async () => {
        const { refusedBodies } = await openThread();
        refusedBodies.add('Hello');
        await sendText('Hello');
        await screen.findByText('Not sent');

        refusedBodies.clear();
        await pressButton('Retry');

        expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    });
});

describe('a message that is unsent when the server ends the session', () => {
    const OTHER_ACCOUNT = { ...buildAccount('parent'), id: randomUUID() };
    let backend;

    async function signIn(account) {
        backend.api.setHandler('GET /account', () => account);
        await startSession({ token: randomUUID(), account }, true);
        await screen.findByRole(TAB_ROLE, { name: 'More' });
        await waitFor(() => expect(navigationRef.isReady()).toBe(true));
        await navigateTo('Thread', { conversationId: CONVERSATION_ID });
        await screen.findByText('Is everything all right?');
    }

    beforeEach(async () => {
        getDocumentAsync.mockResolvedValue({
            assets: [{ name: 'note.pdf', uri: writeCacheFile('note.pdf', '%PDF') }],
        });
        backend = await openThread();
        backend.api.setHandler('POST /files', () => {
            throw new Refusal('not_signed_in');
        });
        await pressButton('Attach');
        await pressButton('File');
        await screen.findByText('note.pdf');
        fireEvent.changeText(screen.getByLabelText('Message'), 'Ana is ill.');
        await pressButton('Send');
        await screen.findByText(/signed out with 1 unsent message/);
        backend.api.setHandler('POST /files', () => ({ fileId: 'file-1' }));
    });

    afterEach(() => AsyncStorage.clear());

    test('is sent with its file by the same account, even after another one signed out', async () => {
        await signIn(OTHER_ACCOUNT);
        await endSession();
        await screen.findByLabelText('Password');

        await signIn(buildAccount('parent'));

        await waitFor(() =>
            expect(backend.sentFrames).toMatchObject([
                { body: 'Ana is ill.', attachments: [{ fileId: 'file-1' }] },
            ]),
        );
    });

    test('is neither shown to nor sent by another account', async () => {
        await signIn(OTHER_ACCOUNT);

        await sendText('Hello');

        await waitFor(() => expect(backend.sentFrames).toMatchObject([{ body: 'Hello' }]));
        expect(screen.queryByText('Ana is ill.')).toBeNull();
    });
});
