import { runInNewContext } from 'node:vm';
import { expect, type Page } from '@playwright/test';
import { build, type Plugin } from 'esbuild';
import commonTexts from '../../../src/i18n/texts/common';
import { NAVIGATION_BY_AUDIENCE } from '../../../src/navigation/audienceNavigation';
import type { Audience, ScreenDefinition } from '../../../src/navigation/types';

// The route tables import their screens and tiles, which cannot be loaded in Node.
const stubComponentsPlugin: Plugin = {
    name: 'stub-components',
    setup({ onResolve, onLoad }) {
        onResolve({ filter: /^\.\.\// }, ({ path }) => ({ path, namespace: 'stub' }));
        onLoad({ filter: /.*/, namespace: 'stub' }, () => ({ contents: 'module.exports = {};' }));
    },
};

async function loadScreenTable(): Promise<Record<string, ScreenDefinition>> {
    const { outputFiles } = await build({
        entryPoints: ['./app/routes/index.ts'],
        bundle: true,
        globalName: 'routes',
        write: false,
        plugins: [stubComponentsPlugin],
    });
    return runInNewContext(`${outputFiles[0].text}; routes.SCREENS`);
}

function fillPathParams(path: string, params: Record<string, string>) {
    return path.replace(/:(\w+)\??/g, (_match, name) => {
        if (!params[name]) throw new Error(`params has no value for "${name}" of ${path}.`);
        return params[name];
    });
}

/** The path of every screen that app/routes registers for `audience`. */
export async function listScreenPaths(audience: Audience, params = {}) {
    const screens = await loadScreenTable();
    const tabScreens = NAVIGATION_BY_AUDIENCE[audience].tabs.map(({ screen }) => screens[screen]);
    const tabPaths = tabScreens.map(({ path }) => `/${path}`);
    const stackPaths = Object.values(screens)
        .filter((screen) => screen.audiences.includes(audience) && !tabScreens.includes(screen))
        .map(({ path }) => `${tabPaths.at(-1)}/${fillPathParams(path, params)}`);
    return [...stackPaths, ...tabPaths];
}

/** Navigates as the browser's Forward button does, which is much faster than a page load. */
export async function openPath(page: Page, path: string) {
    const heading = page.getByRole('heading').first();
    await heading.waitFor();
    await page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
        return new Promise((resolve) => requestIdleCallback(resolve));
    }, `/app${path}`);
    await heading.waitFor();
    const loadingLabel = new RegExp(`${commonTexts.en.loading}|${commonTexts.sr.loading}`);
    await expect(page.getByRole('progressbar', { name: loadingLabel })).toHaveCount(0);
    await expect(page).toHaveURL(`/app${path}`);
}
