import type { Locator, Page } from '@playwright/test';

/** Screens lower in a stack stay in the document, so text is looked up among visible elements. */
export function findText(scope: Page | Locator, text: string | RegExp) {
    const page = 'page' in scope ? scope.page() : scope;
    const outsideInactiveTabs = page.locator(':not([aria-hidden="true"] *)');
    return scope
        .getByText(text, { exact: true })
        .and(outsideInactiveTabs)
        .filter({ visible: true });
}

/** The last match is the one in the topmost sheet. */
export function findButton(scope: Page | Locator, name: string | RegExp) {
    return scope.getByRole('button', { name, exact: true }).last();
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
    await findButton(scope, name).click();
}

export async function openTab(page: Page, name: string) {
    await page.getByRole('tab', { name }).last().click();
}

export async function fillField(page: Page, label: string, value: string) {
    await page.getByLabel(label, { exact: true }).last().fill(value);
}

/** Picks an option of a SelectField or a SelectChip. */
export async function selectOption(page: Page, label: string, option: string | RegExp) {
    await pressButton(page, new RegExp(`^${label}(:|$)`));
    await page.getByRole('radio', { name: option }).last().click();
}

export async function switchMembership(page: Page, name: string | RegExp) {
    await selectOption(page, 'Switch student or role', name);
}
