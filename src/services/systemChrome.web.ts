import type { Language } from '@zvono/contract';

export function applySystemChrome(
    appearance: 'system' | 'light' | 'dark',
    language: Language,
): void {
    document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    document.documentElement.lang = language;
}
