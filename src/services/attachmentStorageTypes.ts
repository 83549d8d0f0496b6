/** Keeps the attachments of unsent messages through an app restart. */
export type AttachmentStorage = {
    /** Copies the file at `uri` and returns its storage key. */
    storeFile: (uri: string) => Promise<string>;
    /** Rejects with the attachment_missing refusal when the file does not exist. */
    getFileUri: (storageKey: string) => Promise<string>;
    deleteFile: (storageKey: string) => Promise<void>;
    /** Deletes cached photos and orphaned copies. The files of a suspended outbox stay. */
    deleteTemporaryFiles: () => Promise<void>;
};
