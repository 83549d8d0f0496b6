import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useColors } from '@/src/theme';

const RING_RADII = [62, 96, 132, 170, 210];

type Props = { ringCenter?: { left: DimensionValue; top: DimensionValue } };

/** The navy gradient with rings. Fills its parent, which must clip its overflow. */
export default function HeroBackground({
    ringCenter = { left: '90%', top: 40 },
}: Props): ReactNode {
    const colors = useColors();
    return (
        <LinearGradient
            colors={[colors.heroStart, colors.heroEnd]}
            locations={[0, 0.65]}
            start={{ x: 1, y: 0 }}
            end={{ x: 0.45, y: 0.6 }}
            style={StyleSheet.absoluteFill}
        >
            {RING_RADII.map((radius, index) => (
                <View
                    key={radius}
                    style={[
                        styles.ring,
                        ringCenter,
                        {
                            width: radius * 2,
                            height: radius * 2,
                            margin: -radius,
                            borderRadius: radius,
                            borderColor: colors.gold,
                            opacity: 0.26 - index * 0.05,
                        },
                    ]}
                />
            ))}
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    ring: { position: 'absolute', borderWidth: 1 },
});
