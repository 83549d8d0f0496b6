import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useColors, useIsDark } from '@/src/theme';
import HeroBackground from './HeroBackground';

/** A navy card. Text on it uses the heroText, heroMuted and gold colours. */
export default function HeroCard({ children, style, ...props }: ViewProps): ReactNode {
    const colors = useColors();
    const borderWidth = useIsDark() ? 1 : 0;
    return (
        <View
            {...props}
            style={[
                styles.card,
                { backgroundColor: colors.heroEnd, borderColor: colors.border, borderWidth },
                style,
            ]}
        >
            <HeroBackground />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.sheet, overflow: 'hidden' },
});
