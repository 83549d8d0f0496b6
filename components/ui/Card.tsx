import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/src/theme';
import Touchable from './Touchable';

type Props = ViewProps & { onPress?: () => void; highlighted?: boolean };

export default function Card({ onPress, highlighted, style, ...props }: Props): ReactNode {
    const styles = useStyles();
    const cardStyle = [styles.card, highlighted && styles.highlighted, style];
    return onPress ? (
        <Touchable {...props} onPress={onPress} style={cardStyle} />
    ) : (
        <View {...props} style={cardStyle} />
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
        boxShadow: `0 4px 12px ${colors.shadow}`,
    },
    highlighted: { borderColor: colors.chartLine, boxShadow: `0 0 0 1px ${colors.chartLine}` },
}));
