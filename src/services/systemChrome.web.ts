import type { Language } from '@zvono/contract';
import { lightColors } from '@/src/theme';

export function applySystemChrome(
    appearance: 'system' | 'light' | 'dark',
    language: Language,
): void {
    document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    document.documentElement.style.setProperty('--focus-ring', lightColors.focusRing);
    document.documentElement.lang = language;
}
