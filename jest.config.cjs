const UNCOMPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@sentry',
    '@shopify/flash-list',
    'gifted-charts-core',
    'standard-navigation',
];

module.exports = {
    testTimeout: 240_000,
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/test/app'],
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
        transformIgnorePatterns: [
            `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
            '/node_modules/@react-native/babel-preset/',
            '/node_modules/react-native-(reanimated|worklets)/plugin/',
        ],
    })),
};
