const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const APP_DIRECTORIES = ['./app', './components', './hooks', './src'];

// Imports run one way: app → hooks → state → services → contract ← server.
const IMPORT_ZONES = [
    {
        target: ['./index.ts', ...APP_DIRECTORIES, './contract', './server'],
        from: ['./dev', './test', './bench', './scripts'],
    },
    { target: APP_DIRECTORIES, from: './server' },
    { target: './server', from: APP_DIRECTORIES },
    { target: './contract', from: [...APP_DIRECTORIES, './server'] },
    { target: ['./components', './hooks', './src'], from: './app' },
    { target: ['./components', './src'], from: './hooks' },
    { target: ['./hooks', './src'], from: './components' },
    { target: ['./components', './src/services'], from: './src/state' },
    { target: './components', from: './src/services', except: ['./apiError.ts'] },
];

// Browsers and Jest have these, so only a phone would show the failure.
const MISSING_FROM_HERMES = [
    ...['toSorted', 'toSpliced', 'toReversed'].map((property) => ({ property })),
    ...['Map', 'Object'].map((object) => ({ object, property: 'groupBy' })),
    ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
        (property) => ({ object: 'Intl', property }),
    ),
    { object: 'crypto', property: 'randomUUID' },
    { property: 'tz' },
].map((restriction) => ({ ...restriction, message: 'It is missing or unreliable on Hermes.' }));

module.exports = defineConfig([
    { ignores: ['**/dist', '**/.expo', 'dev/.data', 'test-results', 'playwright-report'] },
    expoConfig,
    {
        rules: {
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
            // The type checker covers these, and they parse every imported package.
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: ['test/**'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['{app,components,hooks,src,contract}/**'],
        rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
    },
    {
        // Expo's list of the assets that may be required lacks WOFF2.
        files: ['src/theme/fontAssets.web.ts'],
        rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.woff2$'] }] },
    },
    { files: ['**/*.config.{js,cjs}'], languageOptions: { globals: globals.node } },
]);
