import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import Column from '@/components/layout/Column';
import { applySystemChrome } from '@/src/services/systemChrome';
import { usePreferences } from '@/src/state/preferences';
import { darkColors, DarkModeContext, lightColors } from '@/src/theme';
import { createPaperTheme } from '@/src/theme/libraryThemes';

type Props = { children: ReactNode };

export default function ThemeProvider({ children }: Props): ReactNode {
    const { appearance, language } = usePreferences();
    const systemScheme = useColorScheme();
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
    const colors = isDark ? darkColors : lightColors;

    useEffect(() => applySystemChrome(appearance, language), [appearance, language]);

    return (
        <DarkModeContext value={isDark}>
            <PaperThemeProvider theme={createPaperTheme(colors, isDark)}>
                <StatusBar style={isDark ? 'light' : 'dark'} />
                <Column grow style={{ backgroundColor: colors.page }}>
                    {children}
                </Column>
            </PaperThemeProvider>
        </DarkModeContext>
    );
}
