import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors, type ColorName } from '@/src/theme';

type Props = { count: number; color: ColorName };

/** One dot for each test of a day. */
export default function TestDots({ count, color }: Props): ReactNode {
    const backgroundColor = useColors()[color];
    return (
        <View style={styles.row}>
            {Array.from({ length: count }, (_item, index) => (
                <View key={index} style={[styles.dot, { backgroundColor }]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 12 },
    dot: { width: 6, height: 6, borderRadius: radii.pill },
});
