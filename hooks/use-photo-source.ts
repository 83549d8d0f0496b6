import type { Attachment } from '@zvono/contract';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { attachmentStorage } from '@/src/services/attachmentStorage';
import { buildImageSource } from '@/src/services/messagesApi';
import type { QueuedAttachment } from '@/src/state/outbox';

/** The server's copy of a sent photo, or the device's copy of a queued one. */
export function usePhotoSource(photo: Attachment | QueuedAttachment): ImageSource | undefined {
    const storageKey = 'storageKey' in photo ? photo.storageKey : undefined;
    const fileId = storageKey ? undefined : photo.fileId;
    const [localSource, setLocalSource] = useState<ImageSource>();
    // On the web, expo-image fetches the photo again whenever the source object changes.
    const remoteSource = useMemo(() => (fileId ? buildImageSource(fileId) : undefined), [fileId]);

    useEffect(() => {
        if (!storageKey) return;
        // Delivery reports a missing file; here it only leaves the placeholder.
        attachmentStorage.getFileUri(storageKey).then(
            (uri) => setLocalSource({ uri }),
            () => {},
        );
    }, [storageKey]);

    return remoteSource ?? localSource;
}
