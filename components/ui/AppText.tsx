import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, useColors, type ColorName, type TextVariant, type Tone } from '@/src/theme';

type Props = TextProps & {
    variant?: TextVariant;
    color?: ColorName;
    /** Overrides `color`. */
    tone?: Tone;
    align?: 'center' | 'right';
};

export default function AppText({
    variant = 'body',
    color = 'text',
    tone,
    align,
    style,
    ...props
}: Props): ReactNode {
    const colors = useColors();
    const textColor = tone ? colors.tones[tone].text : colors[color];
    return (
        <Text
            maxFontSizeMultiplier={2}
            {...props}
            style={[
                typography[variant],
                { color: textColor, textAlign: align, flexShrink: 1 },
                style,
            ]}
        />
    );
}
