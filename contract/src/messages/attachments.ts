import type { Language } from '../core';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_ATTACHMENT_BYTES = 10 * BYTES_PER_MB;
const MAX_IMAGE_EDGE = 1600;
const MAX_FILE_STEM_LENGTH = 100;

/** The accepted types. The first extension of each is the usual one. */
export const ATTACHMENT_EXTENSIONS: Record<string, string[]> = {
    'image/jpeg': ['jpg', 'jpeg'],
    'image/png': ['png'],
    'image/heic': ['heic'],
    'image/heif': ['heif', 'heic'],
    'application/pdf': ['pdf'],
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document': ['docx'],
};

export type Attachment = { fileId: string; name: string; mime: string; size: number };

export function isImageMime(mime: string): boolean {
    return mime.startsWith('image/');
}

function getExtension(fileName: string): string {
    return /\.(\w+)$/.exec(fileName)?.[1] ?? '';
}

/** The accepted type that the extension of `fileName` stands for. */
export function findAttachmentMime(fileName: string): string | undefined {
    const extension = getExtension(fileName).toLowerCase();
    return Object.keys(ATTACHMENT_EXTENSIONS).find((mime) =>
        ATTACHMENT_EXTENSIONS[mime].includes(extension),
    );
}

// Path separators, control characters, text direction overrides and unpaired surrogates.
const UNSAFE_NAME_CHARACTERS = /[/\\\0-\x1f\x7f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

/** A safe version of `fileName` whose extension matches `mime`, an accepted type. */
export function buildAttachmentName(fileName: string, mime: string): string {
    const safeName = fileName.replace(UNSAFE_NAME_CHARACTERS, '-').trim();
    const stem = findAttachmentMime(safeName) ? safeName.replace(/\.\w+$/, '') : safeName;
    const givenExtension = getExtension(safeName);
    const extensions = ATTACHMENT_EXTENSIONS[mime];
    const extension = extensions.includes(givenExtension.toLowerCase())
        ? givenExtension
        : extensions[0];
    return `${[...stem].slice(0, MAX_FILE_STEM_LENGTH).join('') || 'file'}.${extension}`;
}

/** The one side to set so that the long edge is MAX_IMAGE_EDGE; undefined when the image fits. */
export function getImageResize(
    width: number,
    height: number,
): { width: number } | { height: number } | undefined {
    if (Math.max(width, height) <= MAX_IMAGE_EDGE) return undefined;
    return width >= height ? { width: MAX_IMAGE_EDGE } : { height: MAX_IMAGE_EDGE };
}

export function formatFileSize(byteCount: number, language: Language): string {
    if (byteCount < BYTES_PER_MB) return `${Math.ceil(byteCount / BYTES_PER_KB)} KB`;
    const megabytes = String(Math.round((byteCount / BYTES_PER_MB) * 10) / 10);
    return `${language === 'en' ? megabytes : megabytes.replace('.', ',')} MB`;
}
