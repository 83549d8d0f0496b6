import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import { createThemedStyles, useColors } from '@/src/theme';

const RING_RADII = [62, 96, 132, 170, 210];

type Props = { ringCenter?: { left: DimensionValue; top: DimensionValue } };

/** The navy gradient with rings. Fills its parent, which must clip its overflow. */
export default function HeroBackground({ ringCenter }: Props): ReactNode {
    const colors = useColors();
    const ringStyles = useRingStyles();
    return (
        <LinearGradient
            colors={[colors.heroStart, colors.heroEnd]}
            locations={[0, 0.65]}
            start={{ x: 1, y: 0 }}
            end={{ x: 0.45, y: 0.6 }}
            style={StyleSheet.absoluteFill}
        >
            {RING_RADII.map((radius) => (
                <View key={radius} style={[ringStyles[radius], ringCenter]} />
            ))}
        </LinearGradient>
    );
}

const useRingStyles = createThemedStyles((colors): Record<string, ViewStyle> =>
    Object.fromEntries(
        RING_RADII.map((radius, index) => [
            radius,
            {
                position: 'absolute',
                left: '90%',
                top: 40,
                width: radius * 2,
                height: radius * 2,
                margin: -radius,
                borderRadius: radius,
                borderWidth: 1,
                borderColor: colors.gold,
                opacity: 0.26 - index * 0.05,
            },
        ]),
    ),
);
