const CIPHER = 'AES-GCM';
const KEY_BYTES = 32;
const IV_BYTES = 12;

type Bytes = Uint8Array<ArrayBuffer>;

export function encodeBase64(bytes: Bytes): string {
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(text: string): Bytes {
    return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

export function generateBase64Key(): string {
    return encodeBase64(crypto.getRandomValues(new Uint8Array(KEY_BYTES)));
}

function importKey(base64Key: string): Promise<CryptoKey> {
    return crypto.subtle.importKey('raw', decodeBase64(base64Key), CIPHER, false, [
        'encrypt',
        'decrypt',
    ]);
}

/** Returns the initialisation vector followed by the ciphertext. */
export async function encryptBytes(base64Key: string, plaintext: BufferSource): Promise<Bytes> {
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
    const key = await importKey(base64Key);
    const ciphertext = await crypto.subtle.encrypt({ name: CIPHER, iv }, key, plaintext);
    return new Uint8Array(await new Blob([iv, ciphertext]).arrayBuffer());
}

export async function decryptBytes(base64Key: string, encrypted: Bytes): Promise<ArrayBuffer> {
    const iv = encrypted.subarray(0, IV_BYTES);
    const key = await importKey(base64Key);
    return crypto.subtle.decrypt({ name: CIPHER, iv }, key, encrypted.subarray(IV_BYTES));
}
