import createReleaseConfig from '@/app.config';

beforeEach(() => {
    delete process.env.EXPO_PUBLIC_API_URL;
    delete process.env.WEB_BASE_PATH;
});

function createConfig(environment) {
    Object.assign(process.env, environment);
    return createReleaseConfig();
}

test.each(['', 'http://diary.example.org', 'https://'])(
    'a phone build fails when the server address is %j',
    (apiUrl) => {
        expect(() => createConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(/API_URL/);
    },
);

test('a phone build carries the server address without a trailing slash', () => {
    const { extra } = createConfig({ EXPO_PUBLIC_API_URL: 'https://diary.example.org/' });

    expect(extra.apiUrl).toBe('https://diary.example.org');
});

test('the web build needs no server address', () => {
    expect(createConfig({ WEB_BASE_PATH: '/app' }).extra).toBeUndefined();
});
