import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.zvono.diary';
const NAVY = '#071C36';
const GOLD = '#E2B94B';

/** `rootDirectory` is the path from the Expo project to this directory. */
export function createExpoConfig(rootDirectory: string): ExpoConfig {
    const branding = `${rootDirectory}/assets/branding`;
    return {
        name: 'Zvono',
        slug: 'zvono',
        version: '1.0.0',
        scheme: 'zvono',
        userInterfaceStyle: 'automatic',
        icon: `${branding}/icon.png`,
        ios: {
            bundleIdentifier: APPLICATION_ID,
            supportsTablet: true,
            config: { usesNonExemptEncryption: false },
        },
        android: {
            package: APPLICATION_ID,
            allowBackup: false,
            adaptiveIcon: {
                foregroundImage: `${branding}/adaptive-icon.png`,
                monochromeImage: `${branding}/adaptive-icon.png`,
                backgroundColor: NAVY,
            },
        },
        web: { output: 'single', favicon: `${branding}/favicon.png`, themeColor: NAVY },
        plugins: [
            [
                'expo-splash-screen',
                { image: `${branding}/splash.png`, imageWidth: 200, backgroundColor: NAVY },
            ],
            ['expo-notifications', { icon: `${branding}/notification-icon.png`, color: GOLD }],
            [
                'expo-image-picker',
                {
                    microphonePermission: false,
                    cameraPermission:
                        'Zvono uses the camera to photograph notes that you send to the school.',
                    photosPermission:
                        'Zvono opens your photos so that you can attach one to a message.',
                },
            ],
            ['expo-secure-store', { faceIDPermission: false }],
            'expo-background-task',
            'expo-localization',
            '@react-native-community/datetimepicker',
        ],
        experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_PATH },
    };
}

export default createExpoConfig('.');
