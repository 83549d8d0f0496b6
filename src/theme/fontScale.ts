import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** The reader's text size setting; 1 is the default size. */
export function useFontScale(): number {
    return useWindowDimensions().fontScale;
}

/** Returns `style` unchanged, since a phone applies the font scale itself. */
export function scaleTextStyle(
    style: StyleProp<TextStyle>,
    _maxScale: number,
): StyleProp<TextStyle> {
    return style;
}
