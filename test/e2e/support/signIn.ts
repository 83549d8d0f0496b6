import type { Page } from '@playwright/test';
import { fillField, openTab, pressButton } from './actions';

type Credentials = { email: string; password: string };

export async function fillCredentials(page: Page, { email, password }: Credentials) {
    await fillField(page, 'E-mail', email);
    await fillField(page, 'Password', password);
}

export async function redeemCode(
    page: Page,
    code: string,
    credentials: Credentials,
    fullName = '',
) {
    await openTab(page, 'I have a code');
    await fillField(page, 'Invite code', code);
    await fillField(page, 'Your name', fullName);
    await fillCredentials(page, credentials);
    await pressButton(page, 'Join');
}
