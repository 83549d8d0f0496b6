import { expect, type Locator, type Page } from '@playwright/test';

function getPage(scope: Page | Locator) {
    return 'page' in scope ? scope.page() : scope;
}

/** Screens lower in a stack stay in the document, so text is looked up among visible elements. */
export function findText(scope: Page | Locator, text: string | RegExp) {
    const outsideInactiveTabs = getPage(scope).locator(':not([aria-hidden="true"] *)');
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
    // A button ignores presses until its previous action has settled.
    const notBusy = getPage(scope).locator(':not([aria-busy="true"])');
    await findButton(scope, name).and(notBusy).click();
}

/** The browser's history follows asynchronously, and would undo a navigation made before it has. */
export async function pressBack(page: Page) {
    await findButton(page, 'Back').waitFor();
    const previousUrl = await page.evaluate<string>('location.href');
    await pressButton(page, 'Back');
    await expect(page).not.toHaveURL(previousUrl);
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
