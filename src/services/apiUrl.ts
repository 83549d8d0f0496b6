import Constants from 'expo-constants';

/** The address that app.config.ts validated when the app was built. */
export function getApiUrl(): string {
    return Constants.expoConfig?.extra?.apiUrl;
}
