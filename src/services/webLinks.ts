import { Refusal, type Link } from '@zvono/contract';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';
import type { Colors } from '@/src/theme';

/** Call it directly from the press handler; a browser blocks a window that is opened later. */
export async function openInAppBrowser(url: string, colors: Colors): Promise<void> {
    try {
        await openBrowserAsync(url, {
            toolbarColor: colors.card,
            controlsColor: colors.accent,
            showTitle: true,
            windowFeatures: { noopener: true, width: 1024, height: 768 },
        });
    } catch {
        throw new Refusal('link_not_opened');
    }
}

export async function copyUrl(url: string): Promise<void> {
    if (!(await setStringAsync(url))) throw new Refusal('link_not_copied');
}

export function isShareAvailable(): boolean {
    return Platform.OS !== 'web' || 'share' in navigator;
}

export async function shareLink({ title, url }: Link): Promise<void> {
    try {
        // Android shares only `message`.
        await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
    } catch (error) {
        const isDismissed = error instanceof Error && error.name === 'AbortError';
        if (!isDismissed) throw error;
    }
}
