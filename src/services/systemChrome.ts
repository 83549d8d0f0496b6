import type { Language } from '@zvono/contract';
import { Appearance } from 'react-native';

/** Makes the pickers, keyboards and scroll bars that the platform draws follow the app's settings. */
export function applySystemChrome(
    appearance: 'system' | 'light' | 'dark',
    _language: Language,
): void {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
