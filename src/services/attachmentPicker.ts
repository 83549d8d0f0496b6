import {
    ATTACHMENT_EXTENSIONS,
    buildAttachmentName,
    findAttachmentMime,
    getImageResize,
    isImageMime,
    MAX_ATTACHMENT_BYTES,
    Refusal,
} from '@zvono/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { getFileSize } from './deviceFiles';
import type { LocalFile } from './fileTransfer';

const JPEG_MIME = 'image/jpeg';
const JPEG_QUALITY = 0.8;

export type AttachmentSource = 'camera' | 'gallery' | 'files';
export type PickedAttachment = LocalFile & { size: number };

/** Leaves out a picker only when its permission was denied; one never asked for is still offered. */
export async function listAttachmentSources(): Promise<AttachmentSource[]> {
    const [camera, gallery] = await Promise.all([
        ImagePicker.getCameraPermissionsAsync(),
        ImagePicker.getMediaLibraryPermissionsAsync(),
    ]);
    const sources: AttachmentSource[] = [];
    if (camera.status !== 'denied') sources.push('camera');
    if (gallery.status !== 'denied') sources.push('gallery');
    return [...sources, 'files'];
}

function listPickedImages({ assets }: ImagePicker.ImagePickerResult): LocalFile[] {
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
        uri,
        name: fileName ?? 'photo',
        mime: mimeType || JPEG_MIME,
    }));
}

async function takePhoto(): Promise<LocalFile[]> {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? listPickedImages(await ImagePicker.launchCameraAsync()) : [];
}

async function pickDocuments(): Promise<LocalFile[]> {
    const { assets } = await getDocumentAsync({
        type: Object.keys(ATTACHMENT_EXTENSIONS),
        multiple: true,
        base64: false,
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
        uri,
        name,
        mime: findAttachmentMime(name) ?? mimeType ?? '',
    }));
}

/** Empty when the user cancels. Only the phone's gallery enforces `selectionLimit`. */
export async function pickFiles(
    source: AttachmentSource,
    selectionLimit: number,
): Promise<LocalFile[]> {
    if (source === 'camera') return takePhoto();
    if (source === 'files') return pickDocuments();
    // The system gallery opens without a permission, so none is requested.
    return listPickedImages(
        await ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: true,
            selectionLimit,
        }),
    );
}

/** The photos picked just before Android destroyed the app to free memory for the camera. */
export async function recoverPickedFiles(): Promise<LocalFile[]> {
    const result = Platform.OS === 'android' ? await ImagePicker.getPendingResultAsync() : null;
    return result && 'assets' in result ? listPickedImages(result) : [];
}

/** Encoding the pixels again also drops the photo's location and other metadata. */
async function compressImage({ uri, name }: LocalFile): Promise<LocalFile> {
    const context = ImageManipulator.manipulate(uri);
    try {
        // Pickers can report a width of 0, so the size is read from the decoded image.
        const original = await context.renderAsync();
        const resize = getImageResize(original.width, original.height);
        const image = resize ? await context.resize(resize).renderAsync() : original;
        const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        return { uri: saved.uri, name, mime: JPEG_MIME };
    } catch {
        throw new Refusal('attachment_unreadable');
    } finally {
        context.release();
    }
}

/** Compresses a photo and checks type and size. Rejects with a Refusal. */
export async function prepareAttachment(picked: LocalFile): Promise<PickedAttachment> {
    const { uri, name, mime } = isImageMime(picked.mime) ? await compressImage(picked) : picked;
    if (!(mime in ATTACHMENT_EXTENSIONS)) throw new Refusal('attachment_type_unsupported');
    const size = await getFileSize(uri);
    if (size > MAX_ATTACHMENT_BYTES) throw new Refusal('attachment_too_large');
    return { uri, name: buildAttachmentName(name, mime), mime, size };
}
