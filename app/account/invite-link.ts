import { normalizeCode } from '@zvono/contract';
import type { Audience } from '@/src/navigation/types';

const INVITE_PATH = /sign-in\/?\?code=([\w-]+)/;

// The navigator reads the opening address again after a sign-in, when its code may be used up.
const redeemedCodes = new Set<string>();

export function markCodeRedeemed(code: string): void {
    redeemedCodes.add(code);
}

/** The `code` parameter of an address, or an empty string if it is missing or was redeemed here. */
export function getUnredeemedCode(codeParam = ''): string {
    const code = normalizeCode(String(codeParam));
    return redeemedCodes.has(code) ? '' : code;
}

/** Sends a signed-in user from an invite's address to "Add a code". Other paths are unchanged. */
export function redirectInvitePath(path: string, audience: Audience): string {
    const code = getUnredeemedCode(INVITE_PATH.exec(path)?.[1]);
    if (!code || audience === 'guest') return path;
    const screenPath = audience === 'unlinked' ? 'welcome' : 'more/settings';
    return path.replace(INVITE_PATH, `${screenPath}?code=${code}`);
}
