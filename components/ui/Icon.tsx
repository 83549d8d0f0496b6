import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTextColorStyle, type ColorName, type IconName, type Tone } from '@/src/theme';
import { getIconGlyph, ICON_FONT_FAMILY } from '@/src/theme/icons';

const ICON_SIZES = [11, 12, 14, 15, 16, 18, 20, 22, 24, 28, 30, 32, 36, 40] as const;

type Props = { name: IconName; size?: (typeof ICON_SIZES)[number]; color?: ColorName; tone?: Tone };

/** Decorative: the control around it carries the accessible name. */
export default function Icon({ name, size = 20, color = 'text', tone }: Props): ReactNode {
    const colorStyle = useTextColorStyle(color, tone);
    return (
        <Text
            aria-hidden
            selectable={false}
            allowFontScaling={false}
            style={[styles.icon, colorStyle, sizeStyles[size]]}
        >
            {getIconGlyph(name)}
        </Text>
    );
}

const styles = StyleSheet.create({
    icon: { fontFamily: ICON_FONT_FAMILY },
});

const sizeStyles = StyleSheet.create(
    Object.fromEntries(ICON_SIZES.map((fontSize) => [fontSize, { fontSize }])),
);
