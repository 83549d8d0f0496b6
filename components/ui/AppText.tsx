import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
    MAX_FONT_SCALE,
    scaleTextStyle,
    typography,
    useTextColorStyle,
    type ColorName,
    type TextVariant,
    type Tone,
} from '@/src/theme';

type Props = Omit<TextProps, 'allowFontScaling'> & {
    variant?: TextVariant;
    color?: ColorName;
    /** Overrides `color`. */
    tone?: Tone;
    align?: 'center' | 'right';
    maxFontSizeMultiplier?: number;
};

export default function AppText({
    variant = 'body',
    color = 'text',
    tone,
    align,
    maxFontSizeMultiplier = MAX_FONT_SCALE,
    style,
    ...props
}: Props): ReactNode {
    const colorStyle = useTextColorStyle(color, tone);
    return (
        <Text
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            {...props}
            style={scaleTextStyle(
                [variantStyles[variant], styles.text, colorStyle, align && styles[align], style],
                maxFontSizeMultiplier,
            )}
        />
    );
}

// Registered styles compile to CSS classes on the web; plain objects are converted on every render.
const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
    text: { flexShrink: 1, minWidth: 0 },
    center: { textAlign: 'center' },
    right: { textAlign: 'right' },
});
