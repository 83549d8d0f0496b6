import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

// react-native-web sizes text in pixels, which ignores the browser's font size setting.
const fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

export function useSystemFontScale(): number {
    return fontScale;
}

export function scaleTextStyle(
    style: StyleProp<TextStyle>,
    maxScale: number,
): StyleProp<TextStyle> {
    const scale = Math.min(fontScale, maxScale);
    if (scale === 1) return style;
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    return [
        style,
        { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
    ];
}
