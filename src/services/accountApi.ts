import type {
    Account,
    AccountPatch,
    AddCodeInput,
    ChangeEmailInput,
    ChangePasswordInput,
    ClaimEmailInput,
    DeleteAccountInput,
    EmailCodeInput,
    ForgotPasswordInput,
    LinkResult,
    RedeemCodeInput,
    ResetPasswordInput,
    ServerInfo,
    SignInInput,
    SignInResult,
} from '@zvono/contract';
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

export function redeemCode(data: RedeemCodeInput): Promise<SignInResult & LinkResult> {
    return sendRequest({ method: 'POST', url: '/auth/redeem-code', data });
}

export function requestEmailClaim(data: ClaimEmailInput): Promise<void> {
    return sendRequest({ method: 'POST', url: '/auth/claim-email', data });
}

export function requestPasswordReset(data: ForgotPasswordInput): Promise<void> {
    return sendRequest({ method: 'POST', url: '/auth/forgot-password', data });
}

export function resetPassword(data: ResetPasswordInput): Promise<SignInResult> {
    return sendRequest({ method: 'POST', url: '/auth/reset-password', data });
}

export function addCode(data: AddCodeInput): Promise<LinkResult> {
    return sendRequest({ method: 'POST', url: '/account/add-code', data });
}

export function changePassword(data: ChangePasswordInput): Promise<void> {
    return sendRequest({ method: 'POST', url: '/account/change-password', data });
}

export function requestEmailConfirmation(): Promise<void> {
    return sendRequest({ method: 'POST', url: '/account/email-code' });
}

export function requestEmailChange(data: ChangeEmailInput): Promise<void> {
    return sendRequest({ method: 'POST', url: '/account/change-email', data });
}

export function confirmEmail(data: EmailCodeInput): Promise<Account> {
    return sendRequest({ method: 'POST', url: '/account/confirm-email', data });
}

export function deleteAccount(data: DeleteAccountInput): Promise<void> {
    return sendRequest({ method: 'DELETE', url: '/account', data });
}
