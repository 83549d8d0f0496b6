import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { WIDE_LAYOUT_MIN_WIDTH } from './spacing';

export const DarkModeContext = createContext(false);

export function useIsDark(): boolean {
    return use(DarkModeContext);
}

export function useColors(): Colors {
    return useIsDark() ? darkColors : lightColors;
}

export function useIsWide(): boolean {
    return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
