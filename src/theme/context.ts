import { createContext, use } from 'react';
import { darkColors, lightColors, type Colors } from './colors';

/** One provider subscribes to the window, instead of each row that reads these values. */
export const ThemeContext = createContext({ isDark: false, isWide: false, fontScale: 1 });

export function useIsDark(): boolean {
    return use(ThemeContext).isDark;
}

export function useColors(): Colors {
    return useIsDark() ? darkColors : lightColors;
}

export function useIsWide(): boolean {
    return use(ThemeContext).isWide;
}

/** The reader's text size setting; 1 is the default size. */
export function useFontScale(): number {
    return use(ThemeContext).fontScale;
}
