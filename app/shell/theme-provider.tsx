import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import Column from '@/components/layout/Column';
import { applySystemChrome } from '@/src/services/systemChrome';
import { usePreferences } from '@/src/state/preferences';
import {
    darkColors,
    lightColors,
    ThemeContext,
    useSystemFontScale,
    WIDE_LAYOUT_MIN_WIDTH,
} from '@/src/theme';
import { createPaperTheme } from '@/src/theme/libraryThemes';

type Props = { children: ReactNode };

export default function ThemeProvider({ children }: Props): ReactNode {
    const { appearance, language } = usePreferences();
    const systemScheme = useColorScheme();
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
    const colors = isDark ? darkColors : lightColors;
    const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
    const fontScale = useSystemFontScale();

    useEffect(() => applySystemChrome(appearance, language), [appearance, language]);

    return (
        <ThemeContext value={{ isDark, isWide, fontScale }}>
            <PaperThemeProvider theme={createPaperTheme(colors, isDark)}>
                <StatusBar style={isDark ? 'light' : 'dark'} />
                <Column grow style={{ backgroundColor: colors.page }}>
                    {children}
                </Column>
            </PaperThemeProvider>
        </ThemeContext>
    );
}
