import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTextColorStyle, type ColorName, type IconName, type Tone } from '@/src/theme';
import { getIconGlyph, ICON_FONT_FAMILY } from '@/src/theme/icons';

type Props = { name: IconName; size?: number; color?: ColorName; tone?: Tone };

/** Decorative: the control around it carries the accessible name. */
export default function Icon({ name, size, color = 'text', tone }: Props): ReactNode {
    const colorStyle = useTextColorStyle(color, tone);
    return (
        <Text
            aria-hidden
            selectable={false}
            allowFontScaling={false}
            style={[styles.icon, colorStyle, size !== undefined && { fontSize: size }]}
        >
            {getIconGlyph(name)}
        </Text>
    );
}

const styles = StyleSheet.create({
    icon: { fontFamily: ICON_FONT_FAMILY, fontSize: 20 },
});
