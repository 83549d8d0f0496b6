import type { FileChooser, Page } from '@playwright/test';
import { pressButton } from './actions';

export async function startDownload(page: Page, buttonName: string) {
    const download = page.waitForEvent('download');
    await pressButton(page, buttonName);
    return download;
}

export async function pickFile(
    page: Page,
    buttonName: string,
    file: Parameters<FileChooser['setFiles']>[0],
) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, buttonName);
    await (await fileChooser).setFiles(file);
}
