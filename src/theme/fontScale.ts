import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

export function useSystemFontScale(): number {
    return useWindowDimensions().fontScale;
}

/** Returns `style` unchanged, since a phone applies the font scale itself. */
export function scaleTextStyle(
    style: StyleProp<TextStyle>,
    _maxScale: number,
): StyleProp<TextStyle> {
    return style;
}
