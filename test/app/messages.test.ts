// Jest loads the app once per test file, so the suites in messages/ share this one and its mocks.
import './support/nativeFormData';
import './messages/attachments';
import './messages/conversations';
import './messages/outbox';
import { setPermissions } from './support/thread';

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

beforeEach(() => {
    setPermissions({});
});
