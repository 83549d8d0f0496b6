import type { Account, AccountPatch, ServerInfo, SignInInput, SignInResult } from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';

export function fetchServerInfo(options?: RequestOptions): Promise<ServerInfo> {
    return sendRequest({ ...options, url: '/info' });
}

export function createSession(data: SignInInput): Promise<SignInResult> {
    return sendRequest({ method: 'POST', url: '/auth/sign-in', data });
}

export function deleteSession(): Promise<void> {
    return sendRequest({ method: 'POST', url: '/auth/sign-out' });
}

export function fetchAccount(options?: RequestOptions): Promise<Account> {
    return sendRequest({ ...options, url: '/account' });
}

export function updateAccount(data: AccountPatch): Promise<Account> {
    return sendRequest({ method: 'PATCH', url: '/account', data });
}
