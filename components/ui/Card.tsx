import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useColors } from '@/src/theme';
import Touchable from './Touchable';

type Props = ViewProps & { onPress?: () => void; highlighted?: boolean };

export default function Card({ onPress, highlighted, style, ...props }: Props): ReactNode {
    const colors = useColors();
    const cardStyle = [
        styles.card,
        {
            backgroundColor: colors.card,
            borderColor: highlighted ? colors.chartLine : colors.border,
            boxShadow: highlighted
                ? `0 0 0 1px ${colors.chartLine}`
                : `0 4px 12px ${colors.shadow}`,
        },
        style,
    ];
    return onPress ? (
        <Touchable {...props} onPress={onPress} style={cardStyle} />
    ) : (
        <View {...props} style={cardStyle} />
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card, borderWidth: 1 },
});
