import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
    configureFonts,
    DefaultTheme as PaperDefaultTheme,
    type MD3Theme,
} from 'react-native-paper';
import type { Colors } from './colors';
import { fonts } from './typography';

/** Builds on DefaultTheme in both modes: importing MD3DarkTheme would bundle all of Paper. */
export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
    return {
        ...PaperDefaultTheme,
        dark: isDark,
        // Each weight is its own family; a fontWeight would make Android fall back to Roboto.
        fonts: configureFonts({
            config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
        }),
        colors: {
            ...PaperDefaultTheme.colors,
            onSurfaceDisabled: colors.muted,
            surfaceDisabled: colors.border,
            primary: colors.selected,
            onPrimary: colors.onSelected,
            background: colors.card,
            surface: colors.card,
            surfaceVariant: colors.well,
            onSurface: colors.text,
            onSurfaceVariant: colors.muted,
            outline: colors.inputBorder,
            outlineVariant: colors.border,
            error: colors.tones.danger.text,
            onError: colors.card,
        },
    };
}

export function createNavigationTheme(colors: Colors, isDark: boolean): NavigationTheme {
    return {
        ...DefaultTheme,
        dark: isDark,
        colors: {
            primary: colors.accent,
            background: colors.page,
            card: colors.card,
            text: colors.text,
            border: colors.border,
            notification: colors.tones.danger.text,
        },
    };
}
