// Jest loads the app once per test file, so the small suites in areas/ share this one.
import { readdirSync } from 'node:fs';
import path from 'node:path';
// Imported outside describe, so that its afterEach hook applies to every suite.
import './support/renderApp';

jest.mock('expo-web-browser', () => ({
    openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

describe.each(readdirSync(path.join(__dirname, 'areas')))('%s', (fileName) => {
    jest.requireActual(`./areas/${fileName}`);
});
