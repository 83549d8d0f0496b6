import { runInNewContext } from 'node:vm';
import { build, type Plugin } from 'esbuild';

type ScreenTable = Record<string, { path: string; audiences: string[] }>;
type NavigationTable = Record<string, { tabs: { screen: string }[] }>;

// The route tables import their screens and tiles, which cannot be loaded in Node.
const stubComponentsPlugin: Plugin = {
    name: 'stub-components',
    setup({ onResolve, onLoad }) {
        onResolve({ filter: /^\.\.\// }, ({ path }) => ({ path, namespace: 'stub' }));
        onLoad({ filter: /.*/, namespace: 'stub' }, () => ({ contents: 'module.exports = {};' }));
    },
};

async function loadExport<Value>(modulePath: string, name: string): Promise<Value> {
    const { outputFiles } = await build({
        entryPoints: [modulePath],
        bundle: true,
        globalName: 'bundle',
        write: false,
        plugins: [stubComponentsPlugin],
    });
    return runInNewContext(`${outputFiles[0].text}; bundle.${name}`);
}

function fillPathParams(path: string, params: Record<string, string>) {
    return path.replace(/:(\w+)\??/g, (_match, name) => {
        if (!params[name]) throw new Error(`params has no value for "${name}" of ${path}.`);
        return params[name];
    });
}

/** The path of every screen that app/routes registers for `audience`. */
export async function listScreenPaths(audience: string, params = {}) {
    const screens = await loadExport<ScreenTable>('./app/routes/index.ts', 'SCREENS');
    const navigation = await loadExport<NavigationTable>(
        './src/navigation/audienceNavigation.ts',
        'NAVIGATION_BY_AUDIENCE',
    );
    const tabScreens = navigation[audience].tabs.map(({ screen }) => screens[screen]);
    const tabPaths = tabScreens.map(({ path }) => `/${path}`);
    const stackPaths = Object.values(screens)
        .filter((screen) => screen.audiences.includes(audience) && !tabScreens.includes(screen))
        .map(({ path }) => `${tabPaths.at(-1)}/${fillPathParams(path, params)}`);
    return [...stackPaths, ...tabPaths];
}
