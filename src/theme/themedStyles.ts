import { StyleSheet, type TextStyle } from 'react-native';
import { darkColors, lightColors, type ColorName, type Colors, type Tone } from './colors';
import { useIsDark } from './context';

/**
 * Returns a hook for styles that are registered once per colour scheme. For components that a screen
 * has many of: an inline style is allocated, and on the web converted to CSS, for every element.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    createStyles: (colors: Colors) => Styles,
): () => Styles {
    const lightStyles = StyleSheet.create(createStyles(lightColors));
    const darkStyles = StyleSheet.create(createStyles(darkColors));
    return function useStyles() {
        return useIsDark() ? darkStyles : lightStyles;
    };
}

/** One style for each of `values`, under the same name. */
export function mapStyles<Name extends string, Value, Style>(
    values: Record<Name, Value>,
    createStyle: (value: Value) => Style,
): Record<Name, Style> {
    const entries = Object.entries<Value>(values).map(([name, value]) => [
        name,
        createStyle(value),
    ]);
    return Object.fromEntries(entries);
}

const useTextColors = createThemedStyles(({ tones, ...colors }) =>
    mapStyles(colors, (color) => ({ color })),
);
const useToneTextColors = createThemedStyles(({ tones }) =>
    mapStyles(tones, ({ text }) => ({ color: text })),
);
const useToneBackgrounds = createThemedStyles(({ tones }) =>
    mapStyles(tones, ({ background }) => ({ backgroundColor: background })),
);

/** `tone` overrides `color`. */
export function useTextColorStyle(color: ColorName, tone?: Tone): TextStyle {
    const textColors = useTextColors();
    const toneTextColors = useToneTextColors();
    return tone ? toneTextColors[tone] : textColors[color];
}

export function useToneBackgroundStyle(tone: Tone): { backgroundColor: string } {
    return useToneBackgrounds()[tone];
}
