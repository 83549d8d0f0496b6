import './support/nativeFormData';
import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@zvono/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { navigationRef } from '@/src/navigation/navigate';
import { useOutbox } from '@/src/state/outbox';
import { endSession, startSession } from '@/src/state/session';
import { buildAccount, TODAY } from './support/accounts';
import { buildMessage, CONVERSATION_ID, createMessagingBackend } from './support/messages';
import { navigateTo, renderApp, TAB_ROLE } from './support/renderApp';
import { pressButton } from './support/actions';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
    getCameraPermissionsAsync: jest.fn(),
    getMediaLibraryPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    getPendingResultAsync: async () => null,
}));

function setPermissions({ camera = 'granted', gallery = 'undetermined' }) {
    const cameraPermission = { status: camera, granted: camera === 'granted' };
    ImagePicker.getCameraPermissionsAsync.mockResolvedValue(cameraPermission);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(cameraPermission);
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: gallery });
}

beforeEach(() => {
    setPermissions({});
});

function writeCacheFile(name, content) {
    const file = new File(Paths.cache, name);
    file.write(content);
    return file.uri;
}

async function sendText(text) {
    fireEvent.changeText(await screen.findByLabelText('Message'), text);
    await pressButton('Send');
    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

async function openThread(backend = createMessagingBackend()) {
    await renderApp(backend, 'parent');
    await navigateTo('Thread', { conversationId: CONVERSATION_ID });
    await screen.findByText('Is everything all right?');
    return backend;
}

/** Keeps only what is stored on the device. */
async function restartApp(backend) {
    cleanup();
    useOutbox.setState({ messages: [] });
    await openThread(backend);
}

describe('attachments', () => {
    test.each([
        ['camera', 'Camera', 'Gallery'],
        ['gallery', 'Gallery', 'Camera'],
    ])('a denied %s permission hides only that picker', async (permission, hidden, offered) => {
        setPermissions({ [permission]: 'denied' });
        await openThread();

        await pressButton('Attach');

        expect(await screen.findByRole('button', { name: offered })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'File' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: hidden })).toBeNull();
    });

    test('declining the camera prompt hides the camera', async () => {
        setPermissions({ camera: 'undetermined' });
        await openThread();
        await pressButton('Attach');
        await screen.findByRole('button', { name: 'Camera' });

        setPermissions({ camera: 'denied' });
        await pressButton('Camera');

        await waitFor(() => expect(screen.queryAllByText('Camera')).toHaveLength(0));
    });

    test('a camera photo is resized, copied out of the cache and uploaded as a file part', async () => {
        const image = {
            width: 3024,
            height: 4032,
            saveAsync: async () => ({ uri: writeCacheFile('small.jpg', 'compressed') }),
        };
        const context = {
            renderAsync: async () => image,
            resize: jest.fn(() => context),
            release() {},
        };
        ImageManipulator.manipulate.mockReturnValue(context);
        ImagePicker.launchCameraAsync.mockResolvedValue({
            assets: [
                {
                    uri: writeCacheFile('large.heic', 'original'),
                    fileName: 'IMG_1.HEIC',
                    mimeType: 'image/heic',
                    width: 0,
                },
            ],
        });
        const { api, sentFrames } = await openThread();
        const fileId = randomUUID();
        let upload;
        api.setHandler('POST /files', ({ body }) => {
            const [part] = body.getAll('file');
            upload = { ...part, content: new File(part.uri).textSync() };
            return { fileId };
        });

        await pressButton('Attach');
        await pressButton('Camera');
        await pressButton('Send');
        await screen.findByText(/· Sent$/);

        expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
        expect(upload).toEqual({
            uri: expect.stringContaining(Paths.document.uri),
            name: 'IMG_1.jpg',
            type: 'image/jpeg',
            content: 'compressed',
        });
        expect(sentFrames).toMatchObject([{ attachments: [{ fileId }] }]);
        await waitFor(() => expect(new File(upload.uri).exists).toBe(false));
    });

    test('a sixth file is left out', async () => {
        const names = [1, 2, 3, 4, 5, 6].map((number) => `${number}.pdf`);
        getDocumentAsync.mockResolvedValue({
            assets: names.map((name) => ({ name, uri: writeCacheFile(name, '%PDF') })),
        });
        await openThread();

        await pressButton('Attach');
        await pressButton('File');

        expect(
            await screen.findByText('A message can have at most 5 attachments.'),
        ).toBeOnTheScreen();
        expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(5);
    });
});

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

describe('a thread', () => {
    test('keeps its draft through a restart', async () => {
        const backend = await openThread();
        fireEvent.changeText(await screen.findByLabelText('Message'), 'Dear teacher');

        await restartApp(backend);

        expect(await screen.findByDisplayValue('Dear teacher')).toBeOnTheScreen();
    });

    test('is refetched when an event reveals a missed message', async () => {
        const { messages, socketServer } = await openThread();
        messages.unshift(buildMessage(3, { body: 'Third' }), buildMessage(2, { body: 'Missed' }));

        socketServer.sendToClient({ type: 'message.new', message: messages[0] });

        expect(await screen.findByText('Missed')).toBeOnTheScreen();
    });

    test('shows "Deleted user" for a message without a sender', async () => {
        const backend = createMessagingBackend();
        backend.messages[0].senderId = null;
        await openThread(backend);
        expect(screen.getByText('Deleted user')).toBeOnTheScreen();
    });
});

test('Messages finds a conversation across scripts', async () => {
    await renderApp(createMessagingBackend(), 'parent');
    await navigateTo('Messages');

    fireEvent.changeText(await screen.findByLabelText('Search'), 'Савић');
    await screen.findByText('Nothing found');
    fireEvent.changeText(screen.getByLabelText('Search'), 'Илић');

    expect(await screen.findByText('Missed lessons')).toBeOnTheScreen();
});

test('New message asks for a recipient and a subject', async () => {
    await renderApp(createMessagingBackend(), 'parent');
    await navigateTo('NewMessage');

    await pressButton('Send');

    expect(await screen.findAllByText('This field is required.')).toHaveLength(2);
});

test('New excuse starts with the lessons of the absence', async () => {
    await renderApp(createMessagingBackend(), 'parent');
    await navigateTo('NewExcuse', { date: TODAY, lessonNos: '5,6' });

    await pressButton('Change the days or lessons');

    expect(await screen.findByLabelText('Lesson 5')).toBeChecked();
    expect(screen.getByLabelText('Lesson 4')).not.toBeChecked();
});

test('New excuse says when there is no class teacher', async () => {
    const backend = createMessagingBackend();
    backend.api.setHandler('GET /contacts', () => ({ items: [] }));
    await renderApp(backend, 'parent');
    await navigateTo('NewExcuse');

    expect(await screen.findByText('No class teacher to write to')).toBeOnTheScreen();
});
