import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@zvono/contract';

export function generateCode(): string {
    const pickCharacter = (): string => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
    return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** Opens the sign-in form with `code` filled in. */
export function buildInviteUrl(publicUrl: string, code: string): string {
    return new URL(`/app/sign-in?code=${code}`, publicUrl).href;
}
