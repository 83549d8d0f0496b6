import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';

function listFiles(directory: string, pattern: RegExp) {
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((file) => pattern.test(file))
        .map((file) => join(directory, file));
}

function readFiles(directory: string, pattern: RegExp) {
    return listFiles(directory, pattern).map((path) => readFileSync(path, 'utf8'));
}

/** Metro keeps exported names, so they tell which modules a bundle holds. */
function listBundledExports(sourceDirectory: string) {
    const bundledWords = new Set(readFiles('dist/web', /\.js$/).join().match(/\w+/g));
    return readFiles(sourceDirectory, /\.ts$/)
        .join()
        .match(/(?<=export (?:const|function|async function) )\w+/g)
        .filter((name) => bundledWords.has(name));
}

test('the web bundle holds the production push channel', () => {
    expect(listBundledExports('src/services/push')).toContain('createPushChannel');
});

test('the web bundle holds no module from dev/', () => {
    expect(listBundledExports('dev')).toEqual([]);
});

test('the server bundles are made of server/ and contract/ only', () => {
    const sourceRoots = readFiles('server/dist', /\.js\.map$/)
        .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
        .map((source) => join('server/dist', source).split(/[/\\]/)[0]);

    expect(new Set(sourceRoots)).toEqual(new Set(['server', 'contract']));
});

test('the web build does not hold the complete icon font', () => {
    expect(listFiles('dist/web', /MaterialCommunityIcons/)).toEqual([]);
});
