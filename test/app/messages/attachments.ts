import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pressButton } from '../support/actions';
import { openThread, setPermissions, writeCacheFile } from '../support/thread';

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
