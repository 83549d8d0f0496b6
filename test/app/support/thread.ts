import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { useOutbox } from '@/src/state/outbox';
import { pressButton } from './actions';
import { CONVERSATION_ID, createMessagingBackend } from './messages';
import { navigateTo, renderApp } from './renderApp';

export function setPermissions({ camera = 'granted', gallery = 'undetermined' }) {
    const cameraPermission = { status: camera, granted: camera === 'granted' };
    ImagePicker.getCameraPermissionsAsync.mockResolvedValue(cameraPermission);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(cameraPermission);
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: gallery });
}

export function writeCacheFile(name, content) {
    const file = new File(Paths.cache, name);
    file.write(content);
    return file.uri;
}

export async function sendText(text) {
    fireEvent.changeText(await screen.findByLabelText('Message'), text);
    await pressButton('Send');
    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

export async function openThread(backend = createMessagingBackend()) {
    await renderApp(backend, 'parent');
    await navigateTo('Thread', { conversationId: CONVERSATION_ID });
    await screen.findByText('Is everything all right?');
    return backend;
}

/** Keeps only what is stored on the device. */
export async function restartApp(backend) {
    cleanup();
    useOutbox.setState({ messages: [] });
    await openThread(backend);
}
