export function getApiUrl(): string {
    const url = process.env.EXPO_PUBLIC_API_URL;
    if (!url?.startsWith('https://')) {
        throw new Error('EXPO_PUBLIC_API_URL must be set to an https:// URL at build time.');
    }
    return url.replace(/\/$/, '');
}
