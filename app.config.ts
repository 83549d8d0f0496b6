import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const NAVY = '#071C36';
const GOLD = '#E2B94B';

const PERMISSION_TEXTS = {
    en: {
        NSCameraUsageDescription:
            'Zvono uses the camera to photograph notes that you send to the school.',
        NSPhotoLibraryUsageDescription:
            'Zvono opens your photos so that you can attach one to a message.',
    },
    sr: {
        NSCameraUsageDescription:
            'Звоно користи камеру да бисте фотографисали документе које шаљете школи.',
        NSPhotoLibraryUsageDescription:
            'Звоно отвара ваше фотографије да бисте их могли приложити уз поруку.',
    },
    'sr-Latn': {
        NSCameraUsageDescription:
            'Zvono koristi kameru da biste fotografisali dokumente koje šaljete školi.',
        NSPhotoLibraryUsageDescription:
            'Zvono otvara vaše fotografije da biste ih mogli priložiti uz poruku.',
    },
};

/** Declared by Expo's template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    // Launcher badges, from the ShortcutBadger library that expo-notifications includes.
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function listPlugins(brandingDirectory: string): ExpoConfig['plugins'] {
    const plugins: ExpoConfig['plugins'] = [
        [
            'expo-splash-screen',
            { image: `${brandingDirectory}/splash.png`, imageWidth: 200, backgroundColor: NAVY },
        ],
        ['expo-notifications', { icon: `${brandingDirectory}/notification-icon.png`, color: GOLD }],
        [
            'expo-image-picker',
            {
                microphonePermission: false,
                cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
                photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        'expo-background-task',
        'expo-localization',
        '@react-native-community/datetimepicker',
    ];
    // The plugin uploads source maps, and fails a native build that has no Sentry account.
    if (process.env.SENTRY_ORG) {
        plugins.push([
            '@sentry/react-native/expo',
            {
                organization: process.env.SENTRY_ORG,
                project: process.env.SENTRY_PROJECT,
                url: process.env.SENTRY_URL,
            },
        ]);
    }
    return plugins;
}

/** `rootDirectory` is the path from the Expo project to this directory. */
export function createExpoConfig(rootDirectory: string): ExpoConfig {
    const brandingDirectory = `${rootDirectory}/assets/branding`;
    const applicationId = process.env.APPLICATION_ID ?? 'org.zvono.diary';
    const buildNumber = process.env.APP_BUILD_NUMBER ?? '1';
    return {
        name: 'Zvono',
        slug: 'zvono',
        version: '1.0.0',
        scheme: 'zvono',
        userInterfaceStyle: 'automatic',
        icon: `${brandingDirectory}/icon.png`,
        locales: Object.fromEntries(
            Object.entries(PERMISSION_TEXTS).map(([locale, ios]) => [locale, { ios }]),
        ),
        ios: {
            bundleIdentifier: applicationId,
            buildNumber: buildNumber,
            supportsTablet: true,
            config: { usesNonExemptEncryption: false },
            infoPlist: { CFBundleAllowMixedLocalizations: true },
        },
        android: {
            package: applicationId,
            versionCode: Number(buildNumber),
            googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
            allowBackup: false,
            blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
            adaptiveIcon: {
                foregroundImage: `${brandingDirectory}/adaptive-icon.png`,
                monochromeImage: `${brandingDirectory}/adaptive-icon.png`,
                backgroundColor: NAVY,
            },
        },
        web: { output: 'single', favicon: `${brandingDirectory}/favicon.png`, themeColor: NAVY },
        plugins: listPlugins(brandingDirectory),
        experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_PATH },
    };
}

/** expo-task-manager declares the "fetch" background mode, but the inbox check uses only "processing". */
function removeFetchMode(config: ExpoConfig): ExpoConfig {
    return withInfoPlist(config, (plistConfig) => {
        plistConfig.modResults.UIBackgroundModes = ['processing'];
        return plistConfig;
    });
}

function readApiUrl(): string {
    const url = process.env.EXPO_PUBLIC_API_URL ?? '';
    if (!url.startsWith('https://') || !URL.canParse(url)) {
        throw new Error(`EXPO_PUBLIC_API_URL must be the server's https:// URL, but is "${url}".`);
    }
    return url.replace(/\/$/, '');
}

/** The web app calls the server that serves it, so only a phone build needs the server's address. */
export default function createReleaseConfig(): ExpoConfig {
    const isWebBuild = process.env.WEB_BASE_PATH !== undefined;
    const config = createExpoConfig('.');
    return isWebBuild ? config : removeFetchMode({ ...config, extra: { apiUrl: readApiUrl() } });
}
