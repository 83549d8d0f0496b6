import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors, type ColorName } from '@/src/theme';

type Props = { value: number; max: number; color?: ColorName };

/** A bar of `max` segments for a HeroCard. Decorative: the text beside it gives the value. */
export default function StepMeter({ value, max, color = 'gold' }: Props): ReactNode {
    const colors = useColors();
    return (
        <View style={styles.bar}>
            {Array.from({ length: max }, (_item, index) => (
                <View
                    key={index}
                    style={[
                        styles.segment,
                        { backgroundColor: colors[index < value ? color : 'heroControl'] },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: spacing.xxs },
    segment: { flex: 1, height: 8, borderRadius: radii.pill },
});
