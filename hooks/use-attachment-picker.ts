import { MAX_ATTACHMENT_COUNT, Refusal } from '@zvono/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { convertToApiError } from '@/src/services/apiError';
import {
    listAttachmentSources,
    pickFiles,
    prepareAttachment,
    recoverPickedFiles,
    type AttachmentSource,
    type PickedAttachment,
} from '@/src/services/attachmentPicker';
import { reportError } from '@/src/services/crashReports';
import type { LocalFile } from '@/src/services/fileTransfer';

export type AttachmentPicker = {
    attachments: PickedAttachment[];
    sources: AttachmentSource[];
    /** Why files of the last pick were left out, one line each. */
    errors: string[];
    isPreparing: boolean;
    addAttachments: (source: AttachmentSource) => Promise<void>;
    removeAttachments: (removed: PickedAttachment[]) => void;
};

function getCountError(): string {
    return convertToApiError(new Refusal('too_many_attachments')).message;
}

/** The attachments of a message that is being written. */
export function useAttachmentPicker(): AttachmentPicker {
    const [attachments, setAttachments] = useState<PickedAttachment[]>([]);
    const [sources, setSources] = useState<AttachmentSource[]>(['files']);
    const [errors, setErrors] = useState<string[]>([]);
    const [isPreparing, setIsPreparing] = useState(false);
    const remainingCount = MAX_ATTACHMENT_COUNT - attachments.length;

    async function addFiles(files: LocalFile[]): Promise<void> {
        if (files.length === 0) return;
        const newErrors = files.length > remainingCount ? [getCountError()] : [];
        setIsPreparing(true);
        for (const file of files.slice(0, remainingCount)) {
            await prepareAttachment(file).then(
                (attachment) => setAttachments((current) => [...current, attachment]),
                (error) => newErrors.push(`${file.name}: ${convertToApiError(error).message}`),
            );
        }
        setErrors(newErrors);
        setIsPreparing(false);
    }

    async function addAttachments(source: AttachmentSource): Promise<void> {
        if (remainingCount === 0) return setErrors([getCountError()]);
        await addFiles(await pickFiles(source, remainingCount));
        setSources(await listAttachmentSources());
    }

    function removeAttachments(removed: PickedAttachment[]): void {
        setAttachments((current) => current.filter((attachment) => !removed.includes(attachment)));
        setErrors([]);
    }

    const addRecoveredFiles = useEffectEvent(addFiles);
    useEffect(() => {
        recoverPickedFiles().then((files) => addRecoveredFiles(files), reportError);
    }, []);

    // A permission can change in the system settings while the app is in the background.
    useEffect(() => {
        const refreshSources = (): void =>
            void listAttachmentSources().then(setSources, reportError);
        refreshSources();
        const subscription = AppState.addEventListener('change', refreshSources);
        return () => subscription.remove();
    }, []);

    return { attachments, sources, errors, isPreparing, addAttachments, removeAttachments };
}
